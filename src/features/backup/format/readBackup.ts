import { MAX_BOARDS } from '@/features/domain/limits';
import type { Board } from '@/features/domain/schema';
import { inBatches, type OnProgress } from '@/utils/batches';
import { formatCount } from '@/utils/text';

import { assemble, checkedUnique, type BoardEntries } from './assemble';
import { NOT_A_BACKUP, readJson, type SourceFile } from './fileText';
import { ignoredFields } from './ignoredFields';
import { BadBackup, badRecord, causeOf, checked, duplicate, fieldOf, type Entry } from './problems';
import {
  fileSchema,
  FORMAT,
  VERSION,
  type Backup,
  type BackupFile,
  type ListName,
} from './records';

function checkedFile(json: unknown): BackupFile {
  if (fieldOf(json, 'format') !== FORMAT) throw new BadBackup(NOT_A_BACKUP);
  const version = fieldOf(json, 'version');
  if (typeof version === 'number' && version > VERSION) {
    throw new BadBackup('This backup comes from a newer version of the app. Update the app first.');
  }
  const { data: file, error } = fileSchema.safeParse(json);
  if (error) throw new BadBackup(`In the file, ${causeOf(error, json)}`);
  if (file.boards.length > MAX_BOARDS) {
    throw new BadBackup(`The file has more than ${formatCount(MAX_BOARDS)} boards.`);
  }
  return file;
}

function entriesOf<List extends ListName>(file: BackupFile, list: List): Entry<List>[] {
  return (file[list] ?? []).map((raw, index) => ({ list, index, raw }));
}

function boardsOf(file: BackupFile, onProgress?: OnProgress): Promise<Board[]> {
  const groups = new Map<unknown, BoardEntries>();
  for (const board of entriesOf(file, 'boards')) {
    const record = checked(board);
    if (groups.has(record.id)) throw duplicate(board);
    groups.set(record.id, {
      board,
      record,
      hypotheses: [],
      evidence: [],
      ratings: [],
      conclusions: [],
      earlierCalls: [],
    });
  }
  const groupOf = (entry: Entry): BoardEntries => {
    const group = groups.get(fieldOf(entry.raw, 'boardId'));
    if (group) return group;
    // A missing or malformed field is the likelier cause, so it is named first.
    checked(entry);
    throw badRecord(entry, '"boardId" matches no board in the file.');
  };
  for (const entry of entriesOf(file, 'hypotheses')) groupOf(entry).hypotheses.push(entry);
  for (const entry of entriesOf(file, 'evidence')) groupOf(entry).evidence.push(entry);
  for (const entry of entriesOf(file, 'ratings')) groupOf(entry).ratings.push(entry);
  for (const entry of entriesOf(file, 'conclusions')) groupOf(entry).conclusions.push(entry);
  for (const entry of entriesOf(file, 'earlierCalls')) groupOf(entry).earlierCalls.push(entry);
  return inBatches([...groups.values()], async (group) => assemble(group), onProgress);
}

/** Checks a whole file and gives its contents, or throws a `BadBackup`. It writes nothing. */
export async function readBackup(source: SourceFile, onProgress?: OnProgress): Promise<Backup> {
  const json = await readJson(source);
  const file = checkedFile(json);
  return {
    exportedAt: file.exportedAt,
    settings: file.settings,
    templates: checkedUnique(entriesOf(file, 'templates')),
    boards: await boardsOf(file, onProgress),
    ignored: ignoredFields(json),
  };
}
