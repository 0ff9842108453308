import { reportFailure } from './failures';

/** Whether the screen shows a change before its write has finished. */
export type Showing = 'atOnce' | 'onceSaved';

/** A value that is written whole on each change, and that falls back when its write fails. */
export class SavedValue<T> {
  /** What the next change builds on. It runs ahead of storage while a write is under way. */
  latest: T;
  private saved: T;
  private lastWrite = Promise.resolve(true);

  constructor(
    initial: T,
    private readonly write: (value: T) => Promise<void>,
    private readonly show: (value: T) => void,
  ) {
    this.latest = this.saved = initial;
    show(initial);
  }

  get isSaved(): boolean {
    return this.latest === this.saved;
  }

  /** Resolves to whether the change reached storage. */
  set(next: T, showing: Showing): Promise<boolean> {
    if (next === this.latest) return this.isSaved ? Promise.resolve(true) : this.lastWrite;
    this.latest = next;
    if (showing === 'atOnce') this.show(next);
    const write: Promise<boolean> = this.write(next).then(
      () => {
        this.saved = next;
        if (showing === 'onceSaved' && this.lastWrite === write) this.show(next);
        return true;
      },
      (error: unknown) => {
        // A later write carries this change too, so its fate decides.
        if (this.lastWrite !== write) return this.lastWrite;
        this.latest = this.saved;
        this.show(this.saved);
        reportFailure(error);
        return false;
      },
    );
    return (this.lastWrite = write);
  }
}
