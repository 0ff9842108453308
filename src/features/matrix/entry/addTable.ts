import type { NewId } from '@/features/domain/board';
import { addEvidence, evidenceRoomProblem } from '@/features/domain/evidence';
import { addHypotheses, hypothesisRoomProblem } from '@/features/domain/hypotheses';
import { TEXT_RULES, textProblem, type TextRule } from '@/features/domain/limits';
import { packRating } from '@/features/domain/ratings';
import { refuseIf } from '@/features/domain/refusal';
import type { Board } from '@/features/domain/schema';
import { cleanText } from '@/utils/text';

import { readRating } from './readRating';
import type { Table } from './readTable';

/** For a table that has its hypotheses down the side. */
export function swapped({ across, down, ratings, leftOut }: Table): Table {
  return {
    across: down,
    down: across,
    ratings: across.map((_, column) => ratings.map((row) => row[column])),
    leftOut,
  };
}

/** For each title, the id of the item on the board that has it, whatever the case. */
export function idsOnBoard(
  titles: string[],
  items: { id: string; title: string }[],
): (string | undefined)[] {
  const key = (title: string): string => cleanText(title).toLowerCase();
  const free = items.map(({ id, title }) => ({ id, key: key(title) }));
  return titles.map(key).map((wanted) => {
    const at = free.findIndex((item) => item.key === wanted);
    return at < 0 ? undefined : free.splice(at, 1)[0]?.id;
  });
}

/** Why a table with its hypotheses across the top can't be added. It is taken whole or not at all. */
export function tableProblem(board: Board, { across, down }: Table): string | undefined {
  if (across.length === 0 || down.length === 0) return 'Nothing in this table can be added.';
  if (across.every(readRating) || down.every(readRating)) {
    return 'This table has ratings where its titles should be. Copy it again with its headings.';
  }
  const lacking = idsOnBoard(across, board.hypotheses).filter((id) => !id).length;
  const noRows = hypothesisRoomProblem(board, lacking);
  if (noRows) return `${noRows} This table adds ${lacking}.`;
  const noColumns = evidenceRoomProblem(board, down.length);
  if (noColumns) return `${noColumns} This table adds ${down.length}.`;
  return (
    titlesProblem('{Hypothesis}', TEXT_RULES.hypothesisTitle, across) ??
    titlesProblem('{Evidence}', TEXT_RULES.evidenceTitle, down)
  );
}

/** Names the first title that breaks the rule, by its number. */
export function titlesProblem(noun: string, rule: TextRule, titles: string[]): string | undefined {
  const faulty = titles.findIndex((title) => textProblem(rule, title));
  if (faulty < 0) return undefined;
  return `${noun} ${faulty + 1}: ${textProblem(rule, titles[faulty] ?? '')}`;
}

/** Adds the hypotheses that the board lacks, all of the evidence, and the ratings. */
export function addTable(board: Board, table: Table, newId: NewId): Board {
  refuseIf(tableProblem(board, table));
  const known = idsOnBoard(table.across, board.hypotheses);
  const lacking = table.across.filter((_, at) => !known[at]).map((title) => ({ title }));
  const withRows = addHypotheses(board, lacking, newId);
  const ids = idsOnBoard(table.across, withRows.hypotheses);
  const grown = addEvidence(
    withRows,
    table.down.map((title) => ({ title })),
    newId,
  );
  return {
    ...grown,
    hypotheses: grown.hypotheses.map((hypothesis) => {
      const at = ids.indexOf(hypothesis.id);
      const codes = table.ratings.map((row) => {
        const value = row[at];
        return packRating(value && { value, suggested: false });
      });
      const before = hypothesis.ratings.slice(0, board.evidence.length);
      return { ...hypothesis, ratings: before + codes.join('') };
    }),
  };
}
