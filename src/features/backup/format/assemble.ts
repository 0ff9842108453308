import { statusOf } from '@/features/domain/board';
import { reminderIdOf } from '@/features/domain/conclusion';
import { MAX_EARLIER_CALLS, MAX_EVIDENCE, MAX_HYPOTHESES } from '@/features/domain/limits';
import { packRating, UNRATED } from '@/features/domain/ratings';
import {
  boardSchema,
  type Board,
  type Conclusion,
  type Hypothesis,
} from '@/features/domain/schema';

import { badRecord, causeOf, checked, duplicate, type Entry } from './problems';
import type { ListName, RecordOf } from './records';

/** A board's own record, and those that name it. */
export interface BoardEntries {
  board: Entry<'boards'>;
  record: RecordOf<'boards'>;
  hypotheses: Entry<'hypotheses'>[];
  evidence: Entry<'evidence'>[];
  ratings: Entry<'ratings'>[];
  conclusions: Entry<'conclusions'>[];
  earlierCalls: Entry<'earlierCalls'>[];
}

type ListWithIds = Exclude<ListName, 'ratings' | 'conclusions' | 'earlierCalls'>;

export function checkedUnique<List extends ListWithIds>(entries: Entry<List>[]): RecordOf<List>[] {
  const ids = new Set<string>();
  return entries.map((entry) => {
    const record = checked(entry);
    if (ids.has(record.id)) throw duplicate(entry);
    ids.add(record.id);
    return record;
  });
}

function refuseBeyond(entries: Entry[], most: number): void {
  const extra = entries[most];
  if (extra) throw badRecord(extra, `A board holds at most ${most} of these.`);
}

function ratedHypotheses(entries: BoardEntries, evidenceIds: string[]): Hypothesis[] {
  const columns = new Map(evidenceIds.map((id, column) => [id, column]));
  const rows = new Map(
    checkedUnique(entries.hypotheses).map((record) => {
      const notes: Record<string, string> = {};
      return [record.id, { record, notes, cells: evidenceIds.map(() => UNRATED) }];
    }),
  );
  for (const entry of entries.ratings) {
    const { hypothesisId, evidenceId, value, note, suggested = false } = checked(entry);
    const row = rows.get(hypothesisId);
    const column = columns.get(evidenceId);
    if (!row) throw badRecord(entry, '"hypothesisId" matches nothing on its board.');
    if (column === undefined) throw badRecord(entry, '"evidenceId" matches nothing on its board.');
    if (row.cells[column] !== UNRATED) throw badRecord(entry, 'Its cell is rated twice.');
    row.cells[column] = packRating({ value, suggested });
    if (note) row.notes[evidenceId] = note;
  }
  return Array.from(rows.values(), ({ record, notes, cells }) => ({
    ...record,
    ratings: cells.join(''),
    ratingNotes: Object.keys(notes).length > 0 ? notes : undefined,
  })).sort((a, b) => a.order - b.order);
}

function conclusionFrom([entry, second]: Entry<'conclusions'>[]): Conclusion | undefined {
  if (second) throw badRecord(second, 'Its board already has a conclusion.');
  if (!entry) return undefined;
  const { boardId, ...conclusion } = checked(entry);
  return { ...conclusion, reminderId: conclusion.outcome ? undefined : reminderIdOf(boardId) };
}

const STATUS_CAUSES = {
  open: 'it has no conclusion',
  concluded: 'it has a conclusion with no outcome',
  resolved: 'it has a conclusion with an outcome',
};

/** Checks one board's records, alone and against each other, and nests them. */
export function assemble(entries: BoardEntries): Board {
  const { status, ...fields } = entries.record;
  refuseBeyond(entries.hypotheses, MAX_HYPOTHESES);
  refuseBeyond(entries.evidence, MAX_EVIDENCE);
  refuseBeyond(entries.earlierCalls, MAX_EARLIER_CALLS);
  const evidence = checkedUnique(entries.evidence);
  const nested = {
    ...fields,
    evidence,
    hypotheses: ratedHypotheses(
      entries,
      evidence.map(({ id }) => id),
    ),
    conclusion: conclusionFrom(entries.conclusions),
    earlierCalls: entries.earlierCalls.length > 0 ? entries.earlierCalls.map(checked) : undefined,
  };
  const { data: board, error } = boardSchema.safeParse(nested);
  if (error) throw badRecord(entries.board, causeOf(error, nested));
  if (statusOf(board) !== status) {
    throw badRecord(entries.board, `"status" is ${status}, but ${STATUS_CAUSES[statusOf(board)]}.`);
  }
  return board;
}
