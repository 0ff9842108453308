import { MAX_BOARDS } from '@/features/journal/limits';
import type { Board } from '@/features/journal/schema';
import { templateSchema, type Template } from '@/features/journal/template';
import { putBoards, readBoards } from '@/features/store/boards';
import { BOARD } from '@/features/store/repository/keys';
import { updateSettings } from '@/features/store/settings';
import { useJournalState } from '@/features/store/state';
import { changeTemplates } from '@/features/store/templates';
import { formatCount, plural } from '@/utils/text';

import { flatten } from './format/flatten';
import { BadBackup } from './format/problems';
import type { Backup } from './format/records';

/** A backup's boards or templates, sorted by what the device already has. */
export interface Comparison<Item> {
  added: Item[];
  same: number;
  differing: { device: Item; backup: Item }[];
}

export interface ImportPlan {
  exportedAt: string;
  boards: Comparison<Board>;
  templates: Comparison<Template>;
  /** Boards whose place is held by a record that this version must not overwrite. */
  blocked: number;
  /** Only an empty journal takes a backup's settings. */
  settings?: Backup['settings'];
}

/** Which copy stays where the two differ. */
export type Preference = 'device' | 'backup';

function compare<Item extends { id: string }>(
  incoming: Item[],
  existing: Item[],
  contentOf: (item: Item) => unknown,
): Comparison<Item> {
  const byId = new Map(existing.map((item) => [item.id, item]));
  const result: Comparison<Item> = { added: [], same: 0, differing: [] };
  for (const backup of incoming) {
    const device = byId.get(backup.id);
    if (!device) result.added.push(backup);
    // Both have been through the same schema, so their keys are in the same order.
    else if (JSON.stringify(contentOf(device)) === JSON.stringify(contentOf(backup))) result.same++;
    else result.differing.push({ device, backup });
  }
  return result;
}

/** Works out what importing would change, without changing anything. */
export async function planImport(
  backup: Backup,
  onProgress?: (fraction: number) => void,
): Promise<ImportPlan> {
  const stored = new Set(useJournalState.getState().summaries.map(({ id }) => id));
  const shared = backup.boards.map(({ id }) => id).filter((id) => stored.has(id));
  const existing = await readBoards(shared, onProgress);

  const { summaries, templates, troubles } = useJournalState.getState();
  const guarded = new Set(troubles.map(({ key }) => key));
  const writable = backup.boards.filter(({ id }) => !guarded.has(BOARD + id));
  const boards = compare(writable, existing, flatten);
  const excess = summaries.length + boards.added.length - MAX_BOARDS;
  if (excess > 0) {
    throw new BadBackup(
      `A journal holds at most ${formatCount(MAX_BOARDS)} boards. Delete ${plural(excess, 'board')} to make room for this backup.`,
    );
  }
  return {
    exportedAt: backup.exportedAt,
    boards,
    templates: compare(backup.templates, templates, (each) => templateSchema.parse(each)),
    blocked: backup.boards.length - writable.length,
    settings: summaries.length + templates.length === 0 ? backup.settings : undefined,
  };
}

function replacements<Item>({ differing }: Comparison<Item>, prefer: Preference): Item[] {
  return prefer === 'backup' ? differing.map(({ backup }) => backup) : [];
}

/** Resolves to whether all of it was saved. After a failure, importing again finishes the job. */
export async function applyImport(
  { boards, templates, settings }: ImportPlan,
  prefer: Preference,
  onProgress?: (fraction: number) => void,
): Promise<boolean> {
  // Settings go first: on a second try the journal is no longer empty.
  if (settings && !(await updateSettings(settings))) return false;

  const replaced = new Map(replacements(templates, prefer).map((each) => [each.id, each]));
  const merge = (all: Template[]): Template[] => [
    ...all.map((each) => replaced.get(each.id) ?? each),
    ...templates.added,
  ];
  if (replaced.size + templates.added.length > 0 && !(await changeTemplates(merge))) return false;

  return putBoards([...boards.added, ...replacements(boards, prefer)], onProgress);
}
