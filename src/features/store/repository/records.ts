import type { z } from 'zod';

import { Refusal } from '@/features/domain/refusal';

import type { Change, KeyValueStore } from '../storage/keyValue';
import { decode, encode, type Fault } from './format';
import { QUARANTINE } from './keys';

export interface Trouble {
  /** Where the record's untouched text is now. */
  key: string;
  fault: Fault;
}

/** The key that a quarantined record had, and when it was moved. Nothing for one still in place. */
export function originOf({ key }: Trouble): { key: string; movedAt: number } | undefined {
  if (!key.startsWith(QUARANTINE)) return undefined;
  const [time, ...rest] = key.slice(QUARANTINE.length).split(':');
  return { key: rest.join(':'), movedAt: Number(time) };
}

/** Checked reads and versioned writes. What can't be read is reported and never written over. */
export class Records {
  private found: Trouble[];

  constructor(
    readonly store: KeyValueStore,
    keys: string[],
    private readonly onTroubles: (troubles: Trouble[]) => void,
  ) {
    this.found = keys
      .filter((key) => key.startsWith(QUARANTINE))
      .map((key) => ({ key, fault: 'unreadable' }));
    onTroubles(this.found);
  }

  /** `belongs` says whether a sound value is the one that this key should hold. */
  async read<T>(
    key: string,
    schema: z.ZodType<T>,
    belongs?: (value: T) => boolean,
  ): Promise<T | undefined> {
    const text = await this.store.get(key);
    if (text === undefined || this.isTroubled(key)) return undefined;
    const { value, fault } = decode(text, schema, belongs);
    if (fault) this.report([...this.found, { key, fault }]);
    if (fault === 'unreadable') await this.quarantine(key, text);
    return value;
  }

  /** `first` is written before the record, in the same call. */
  async write(key: string, value: unknown, first: Change[] = []): Promise<void> {
    if (this.isTroubled(key)) {
      throw new Refusal(
        "Not saved: it would replace data that this version of the app can't read.",
      );
    }
    await this.store.write([...first, [key, encode(value)]]);
  }

  /** Takes with it any damaged form of the record that was quarantined. */
  async delete(key: string): Promise<void> {
    const forms = this.found.filter((each) => originOf(each)?.key === key).map((each) => each.key);
    await this.store.write([...forms, key].map((each): Change => [each, null]));
    if (forms.length > 0) this.report(this.found.filter((each) => !forms.includes(each.key)));
  }

  private async quarantine(key: string, text: string): Promise<void> {
    const place = `${QUARANTINE}${Date.now()}:${key}`;
    try {
      await this.store.write([[place, text]]);
      await (this.store.drop?.(key) ?? this.store.write([[key, null]]));
    } catch {
      // It stays where it is, guarded from writes, and the next launch tries again.
      return;
    }
    this.report(this.found.map((each) => (each.key === key ? { ...each, key: place } : each)));
  }

  private isTroubled(key: string): boolean {
    return this.found.some((trouble) => trouble.key === key);
  }

  private report(troubles: Trouble[]): void {
    this.found = troubles;
    this.onTroubles(troubles);
  }
}
