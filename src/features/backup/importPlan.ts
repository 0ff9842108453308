import { MAX_BOARDS } from '@/features/domain/limits';
import { branched } from '@/features/domain/revisions';
import type { Board } from '@/features/domain/schema';
import type { Template } from '@/features/domain/template';
import { putBoards, readBoards } from '@/features/store/boards';
import { BOARD } from '@/features/store/repository/keys';
import { updateSettings } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { putTemplates } from '@/features/store/templates';
import type { OnProgress } from '@/utils/batches';
import { newId } from '@/utils/ids';
import { isSameData } from '@/utils/sameData';
import { formatCount, plural } from '@/utils/text';

import { flatten } from './format/flatten';
import { BadBackup } from './format/problems';
import type { Backup } from './format/records';

export interface Copies<Item> {
  device: Item;
  backup: Item;
}

/** A backup's boards or templates, sorted by what the device already has. */
export interface Comparison<Item> {
  added: Item[];
  same: number;
  differing: Copies<Item>[];
}

export interface ImportPlan extends Pick<Backup, 'exportedAt' | 'ignored'> {
  /** A file is known by its content, since it may be renamed between two tries. */
  file: { id: string; name: string };
  boards: Comparison<Board>;
  templates: Comparison<Template>;
  /** Boards whose place is held by a record that this version must not overwrite. */
  blocked: number;
  /** Only an empty journal takes a backup's settings. */
  settings?: Backup['settings'];
}

/** Of the backup's boards and templates that differ, those chosen to replace the device's. */
export type Replacing = ReadonlySet<Board | Template>;

/** A board without what can change while everything that the person wrote stays the same. */
function contentOf(board: Board): unknown {
  const bayesMode = Boolean(board.conclusion) && board.bayesMode;
  return flatten({ ...board, bayesMode, updatedAt: '', revision: undefined, branches: undefined });
}

function compare<Item extends { id: string }>(
  incoming: Item[],
  existing: Item[],
  comparedPart: (item: Item) => unknown,
): Comparison<Item> {
  const byId = new Map(existing.map((item) => [item.id, item]));
  const result: Comparison<Item> = { added: [], same: 0, differing: [] };
  for (const backup of incoming) {
    const device = byId.get(backup.id);
    if (!device) result.added.push(backup);
    else if (isSameData(comparedPart(device), comparedPart(backup))) result.same++;
    else result.differing.push({ device, backup });
  }
  return result;
}

/** Works out what importing would change, without changing anything. */
export async function planImport(
  backup: Backup,
  name: string,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const stored = new Set(useJournalState.getState().summaries.map(({ id }) => id));
  const shared = backup.boards.map(({ id }) => id).filter((id) => stored.has(id));
  const existing = await readBoards(shared, onProgress);

  const { summaries, templates, troubles } = useJournalState.getState();
  const guarded = new Set(troubles.map(({ key }) => key));
  const writable = backup.boards.filter(({ id }) => !guarded.has(BOARD + id));
  const boards = compare(writable, existing, contentOf);
  const excess = summaries.length + boards.added.length - MAX_BOARDS;
  if (excess > 0) {
    throw new BadBackup(
      `A journal holds at most ${formatCount(MAX_BOARDS)} boards. Delete ${plural(excess, 'board')} to make room for this backup.`,
    );
  }
  return {
    exportedAt: backup.exportedAt,
    // The parts of a split export share their time, and no board.
    file: { id: backup.exportedAt + (backup.boards[0]?.id ?? ''), name },
    ignored: backup.ignored,
    boards,
    templates: compare(backup.templates, templates, (each) => each),
    blocked: backup.boards.length - writable.length,
    settings: summaries.length + templates.length === 0 ? backup.settings : undefined,
  };
}

export function differingCopies({ boards, templates }: ImportPlan): Replacing {
  return new Set([...boards.differing, ...templates.differing].map(({ backup }) => backup));
}

export function replacements<Item extends Board | Template>(
  { differing }: Comparison<Item>,
  replacing: Replacing,
): Copies<Item>[] {
  return differing.filter(({ backup }) => replacing.has(backup));
}

function incoming<Item extends Board | Template>(
  comparison: Comparison<Item>,
  replacing: Replacing,
): Item[] {
  return [...comparison.added, ...replacements(comparison, replacing).map(({ backup }) => backup)];
}

/** Resolves to whether all of it was saved. After a failure, importing again finishes the job. */
export async function applyImport(
  { file, boards, templates, settings }: ImportPlan,
  replacing: Replacing,
  onProgress?: OnProgress,
): Promise<boolean> {
  const { unfinishedImports = [] } = useJournalState.getState().settings;
  const others = unfinishedImports.filter(({ id }) => id !== file.id);
  const newTemplates = incoming(templates, replacing);
  const newBoards = incoming(boards, replacing).map((board) => branched(board, newId));
  const saved =
    // Settings go first: on a second try the journal is no longer empty.
    (await updateSettings({ ...settings, unfinishedImports: [...others, file] })) &&
    (newTemplates.length === 0 || (await putTemplates(newTemplates))) &&
    (await putBoards(newBoards, onProgress));
  if (saved) await updateSettings({ unfinishedImports: others });
  return saved;
}
