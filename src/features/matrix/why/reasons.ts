import { isActive } from '@/features/domain/board';
import { falsifierState } from '@/features/domain/falsifiers';
import { firstBy, firstPlaced, rankRows } from '@/features/domain/rank';
import { ratingAt } from '@/features/domain/ratings';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { tallyOf } from '@/features/domain/scores';
import { standingOf } from '@/features/domain/standing';
import { namedFirst } from '@/features/domain/whatIf';
import { describeFalsifier } from '@/features/vocabulary/describeFalsifier';
import { describeFirst } from '@/features/vocabulary/describeWhatIf';
import type { Words } from '@/features/vocabulary/words';
import { listOf, quoted } from '@/utils/text';

import {
  columnsFavouring,
  countedColumns,
  decidingRow,
  isNonDiagnostic,
  leadDependencies,
  pointsAt,
  unratedColumns,
  type Dependency,
} from './lead';
import {
  aboutEvidence,
  aboutRating,
  caseAgainst,
  tileAt,
  type Reason,
  type ReasonGroup,
} from './reason';

/** Everything that "Why?" shows. The case against whoever is first comes before the case for. */
export function reasonsFor(board: Board, words: Words): ReasonGroup[] {
  const active = rankRows(board)
    .map(({ hypothesis }) => hypothesis)
    .filter(isActive);
  const level = firstPlaced(board);
  const first = active.filter((row) => level.includes(row));
  const standing = standingOf(board);
  const nameOf = (row: Hypothesis): string =>
    standing.state === 'leader' && row === standing.leader ? 'the leader' : quoted(row.title);
  const [top, second] = active;
  const contested = first.length > 0 && top && second;

  return [
    ...orOneLine(first.map((row) => caseAgainst(board, row, nameOf(row)))),
    ...(first.length > 2 ? [differences(board, first)] : []),
    ...(contested && first.length <= 2
      ? [doesBetter(board, second, top), doesBetter(board, top, second)]
      : []),
    ...(contested && namedFirst(standing).length > 0 ? [dependencies(board, first, words)] : []),
    {
      title: `Non-diagnostic ${words.allEvidence}`,
      note: `Worth the same to every ${words.hypothesis}, so no help in choosing.`,
      reasons: countedColumns(board)
        .filter((column) => isNonDiagnostic(board, column))
        .map((column) => aboutEvidence(board, column)),
    },
    ...first.map((row) => ({
      title: `Unrated for ${nameOf(row)}`,
      note: 'An unrated cell refutes nothing, so gaps can flatter it.',
      reasons: unratedColumns(board, row).map((column) => aboutRating(board, row, column)),
    })),
    { title: 'Falsifiers', reasons: active.map((row) => aboutFalsifier(board, row)) },
  ];
}

/** Early on most rows tie, with nothing against any of them. */
function orOneLine(groups: ReasonGroup[]): ReasonGroup[] {
  if (groups.length < 2 || groups.some(({ reasons }) => reasons.length > 0)) return groups;
  const whenEmpty = 'Nothing counts against them so far.';
  return [{ title: 'Against those in first place', whenEmpty, reasons: [], whole: true }];
}

function doesBetter(board: Board, row: Hypothesis, other: Hypothesis): ReasonGroup {
  return {
    title: `Where ${quoted(row.title)} does better`,
    note: `Its rating is on the left, and that of ${quoted(other.title)} on the right.`,
    whenEmpty: `Nothing favours it over ${quoted(other.title)}.`,
    reasons: columnsFavouring(board, row, other).map((column) => ({
      label: aboutEvidence(board, column).label,
      tiles: [tileAt(board, row, column), tileAt(board, other, column)],
      leadsTo: tileAt(board, decidingRow(column, row, other), column).leadsTo,
    })),
  };
}

/** A tie of three or more has too many pairs to compare, so each column says whom it favours. */
function differences(board: Board, first: Hypothesis[]): ReasonGroup {
  return {
    title: 'Where those in first place differ',
    whenEmpty: 'Nothing tells them apart.',
    reasons: countedColumns(board).flatMap((column) => {
      const best = firstBy(first, (row) => pointsAt(row, column));
      const rest = first.filter((row) => !best.includes(row));
      if (!best[0] || !rest[0]) return [];
      return {
        label: aboutEvidence(board, column).label,
        detail: `Favours ${namesOf(best)} over ${namesOf(rest)}.`,
        leadsTo: tileAt(board, decidingRow(column, best[0], rest[0]), column).leadsTo,
      };
    }),
  };
}

function namesOf(rows: Hypothesis[]): string {
  const names = rows.map(({ title }) => quoted(title));
  return listOf(names.length > 3 ? [...names.slice(0, 2), `${names.length - 2} others`] : names);
}

function dependencies(board: Board, first: Hypothesis[], words: Words): ReasonGroup {
  return {
    title: `What the ${first.length > 1 ? 'tie' : 'lead'} depends on`,
    note: 'Check these first: if one is mistaken, first place changes.',
    whenEmpty: `Leave out any one ${words.piece} and first place stays the same.`,
    reasons: leadDependencies(board).map((dependency) => {
      const tile = tileAt(board, dependency.deciding, dependency.column);
      return {
        label: aboutEvidence(board, dependency.column).label,
        detail: `Without it, ${outcomeOf(board, dependency)}.`,
        leadsTo: tile.leadsTo,
      };
    }),
  };
}

/** A row would only come first, not lead, if that could rest on suggestions or on no rating. */
function outcomeOf(board: Board, { first, column }: Dependency): string {
  const ratedElsewhere = (each: Hypothesis): boolean =>
    tallyOf(board, each).rated > (ratingAt(each.ratings, column) ? 1 : 0);
  if (!board.hypotheses.filter(isActive).some(ratedElsewhere)) return 'nothing would be rated';
  const [row, tied] = first;
  if (!row || tied) return describeFirst(first);
  const guessed = board.hypotheses.some(
    (each) => isActive(each) && tallyOf(board, each).suggested > 0,
  );
  return ratedElsewhere(row) && !guessed
    ? describeFirst(first)
    : `${quoted(row.title)} would be first`;
}

function aboutFalsifier(board: Board, hypothesis: Hypothesis): Reason {
  const { id, title, falsifier } = hypothesis;
  return {
    label: title,
    detail:
      describeFalsifier(falsifierState(board, hypothesis)) + (falsifier ? `: ${falsifier}` : ''),
    leadsTo: { on: 'hypothesis', id, kind: 'falsifier' },
  };
}
