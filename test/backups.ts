import type { SourceFile } from '@/features/backup/format/fileText';
import type { ListName } from '@/features/backup/format/records';

import fixture from './fixtures/backup-v2.json';

type Fields = Record<string, unknown>;
export type EditableBackup = Fields & Record<ListName, Fields[]>;

/** The version 2 fixture as text, after an optional edit. */
export function backupText(edit: (backup: EditableBackup) => unknown = () => undefined): string {
  const backup = JSON.parse(JSON.stringify(fixture));
  edit(backup);
  return JSON.stringify(backup, null, 2);
}

export function textFile(content: string | Buffer): SourceFile {
  const bytes = Buffer.from(content);
  return { size: bytes.length, read: async () => new Uint8Array(bytes) };
}

/** A backup's data, without the one field that differs between two exports of it. */
export function contentOf(text: string): Fields {
  return { ...JSON.parse(text), exportedAt: undefined };
}
