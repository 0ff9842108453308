import {
  FORMAT,
  LIST_NAMES,
  MAX_FILE_BYTES,
  VERSION,
  type BackupHeader,
  type ListName,
  type Lists,
} from './records';

const SEPARATOR = ',\n';

function utf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** `part` counts from 1, and is absent when everything fits in one file. */
type OnFile = (text: string, part: number | undefined) => Promise<void>;

/** Writes backup files, a record to a line, and starts another before one passes the limit. */
export class BackupWriter {
  private lines = new Map<ListName, string[]>();
  private bytes = 0;
  private filesWritten = 0;
  private readonly room: number;

  constructor(
    private readonly header: BackupHeader,
    private readonly onFile: OnFile,
    maxBytes: number = MAX_FILE_BYTES,
  ) {
    this.room = maxBytes - utf8Length(this.text());
  }

  /** The records of one call stay together, so that every file is complete in itself. */
  async add(records: Lists): Promise<void> {
    const blocks = LIST_NAMES.flatMap((list) => {
      const block = records[list]?.map((record) => JSON.stringify(record)).join(SEPARATOR);
      return block ? { list, block } : [];
    });
    const bytes = blocks.reduce((sum, { block }) => sum + utf8Length(block) + SEPARATOR.length, 0);
    if (this.bytes > 0 && this.bytes + bytes > this.room) await this.writeFile(false);
    for (const { list, block } of blocks) {
      const lines = this.lines.get(list) ?? [];
      lines.push(block);
      this.lines.set(list, lines);
    }
    this.bytes += bytes;
  }

  /** Writes the last file, and resolves to how many there were. */
  async finish(): Promise<number> {
    await this.writeFile(this.filesWritten === 0);
    return this.filesWritten;
  }

  private async writeFile(isOnlyFile: boolean): Promise<void> {
    const text = this.text();
    this.lines = new Map();
    this.bytes = 0;
    this.filesWritten += 1;
    await this.onFile(text, isOnlyFile ? undefined : this.filesWritten);
  }

  private text(): string {
    const fields = Object.entries({ format: FORMAT, version: VERSION, ...this.header }).map(
      ([name, value]) => `"${name}": ${JSON.stringify(value)}`,
    );
    const lists = LIST_NAMES.map(
      (list) => `"${list}": [\n${this.lines.get(list)?.join(SEPARATOR) ?? ''}\n]`,
    );
    return `{\n${[...fields, ...lists].join(SEPARATOR)}\n}\n`;
  }
}
