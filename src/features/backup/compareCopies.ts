import { hypothesisOf } from '@/features/domain/board';
import type { Board, Conclusion, Hypothesis } from '@/features/domain/schema';
import type { Template } from '@/features/domain/template';
import { OUTCOME_LABELS } from '@/features/vocabulary/labels';
import type { Words } from '@/features/vocabulary/words';
import { formatDay } from '@/utils/days';
import { isSameData } from '@/utils/sameData';
import { plural, quoted } from '@/utils/text';

import { flatten } from './format/flatten';
import { shortQuote } from './format/problems';
import type { Copies } from './importPlan';
import { firstFew } from './importWords';

type Line = string | false;

const isLine = (line: Line): line is string => line !== false;

function sides(label: string, here: string = 'none', there: string = 'none'): Line {
  return here !== there && `${label}: ${here} here, ${there} in the backup`;
}

function listDifferences<Item extends { title: string }>(
  label: string,
  { device, backup }: Copies<Item[]>,
  keyOf: (item: Item) => string,
): Line[] {
  const [here, there] = [device, backup].map((all) => new Map(all.map((x) => [keyOf(x), x])));
  const named = (which: string, items: Item[]): Line =>
    items.length > 0 && `${label} ${which}: ${firstFew(items.map((x) => shortQuote(x.title)))}`;
  return [
    named(
      'only here',
      device.filter((item) => !there?.has(keyOf(item))),
    ),
    named(
      'only in the backup',
      backup.filter((item) => !here?.has(keyOf(item))),
    ),
    named(
      'with other details',
      device.filter((x) => !isSameData(x, there?.get(keyOf(x)) ?? x)),
    ),
  ];
}

function countDifferingCells({ device, backup }: Copies<Board>): number {
  const [here, there] = [device, backup].map(
    (board) => new Map(flatten(board).ratings?.map((x) => [x.hypothesisId + x.evidenceId, x])),
  );
  const cells = new Set([...(here?.keys() ?? []), ...(there?.keys() ?? [])]);
  return [...cells].filter((cell) => !isSameData(here?.get(cell), there?.get(cell))).length;
}

/** What was stated on concluding, which no later edit changes. */
function callOf(call: Conclusion | undefined): unknown {
  if (!call) return undefined;
  const { hypothesisId, confidence, preMortem, rightIf, reason, concludedAt } = call;
  return { hypothesisId, confidence, preMortem, rightIf, reason, concludedAt };
}

function checkInOf(conclusion: Conclusion | undefined): unknown {
  if (!conclusion?.outcome) return undefined;
  const { outcome, outcomeNote, falsifierAppeared, trueHypothesis } = conclusion;
  return { outcome, outcomeNote, falsifierAppeared, trueHypothesis };
}

function recordDifferences({ device, backup }: Copies<Board>): Line[] {
  const differ = (label: string, detailOf: (board: Board) => unknown, show: Show): Line =>
    !isSameData(detailOf(device), detailOf(backup)) &&
    (sides(label, show(device), show(backup)) || `${label}: the details differ`);
  type Show = (board: Board) => string | undefined;
  const conclusion: Show = (board) =>
    board.conclusion &&
    `${shortQuote(hypothesisOf(board, board.conclusion.hypothesisId).title)} at ${board.conclusion.confidence}%`;
  return [
    differ('Conclusion', (board) => callOf(board.conclusion), conclusion),
    differ(
      'Check-in',
      (board) => checkInOf(board.conclusion),
      (board) => board.conclusion?.outcome && OUTCOME_LABELS[board.conclusion.outcome],
    ),
    device.conclusion && backup.conclusion
      ? sides(
          'Check-in date',
          formatDay(device.conclusion.checkInDate),
          formatDay(backup.conclusion.checkInDate),
        )
      : false,
    differ(
      'Earlier calls',
      (board) => board.earlierCalls ?? [],
      (board) => board.earlierCalls?.length.toString(),
    ),
  ];
}

function orElse(lines: Line[]): string[] {
  const found = lines.filter(isLine);
  return found.length > 0 ? found : ['Only the order, dates or other small details differ'];
}

/** What differs between two copies of a board, a line for each kind of thing. */
export function boardDifferences(copies: Copies<Board>, words: Words): string[] {
  const { device, backup } = copies;
  const both = <T>(part: (board: Board) => T): Copies<T> => ({
    device: part(device),
    backup: part(backup),
  });
  const unrated = ({ ratings, ratingNotes, ...row }: Hypothesis): typeof row => row;
  const cells = countDifferingCells(copies);
  return orElse([
    device.title !== backup.title && `Title in the backup: ${quoted(backup.title)}`,
    device.question !== backup.question && 'The question differs',
    device.description !== backup.description && 'The description differs',
    device.kind !== backup.kind && `A choice only ${device.kind ? 'here' : 'in the backup'}`,
    ...listDifferences(
      words.Hypotheses,
      both((x) => x.hypotheses.map(unrated)),
      (x) => x.id,
    ),
    ...listDifferences(
      words.AllEvidence,
      both((x) => x.evidence),
      (x) => x.id,
    ),
    cells > 0 && plural(cells, 'rating differs', 'ratings differ'),
    ...recordDifferences(copies),
  ]);
}

export function templateDifferences({ device, backup }: Copies<Template>, words: Words): string[] {
  const hypotheses = { device: device.hypotheses, backup: backup.hypotheses };
  return orElse([
    device.name !== backup.name && `Name in the backup: ${quoted(backup.name)}`,
    ...listDifferences(words.Hypotheses, hypotheses, ({ title }) => title),
  ]);
}

/** How many of each thing on the record using the backup's copies would erase. */
export function lossesIn(replaced: Copies<Board>[]): string[] {
  let [checkIns, conclusions, earlierCalls] = [0, 0, 0];
  for (const { device, backup } of replaced) {
    // A conclusion that the backup holds as an earlier call was reopened, not lost.
    const kept = [backup.conclusion, ...(backup.earlierCalls ?? [])].map(callOf);
    const isLost = (call: Conclusion): boolean => !kept.some((x) => isSameData(x, callOf(call)));
    const checkIn = checkInOf(device.conclusion);
    if (checkIn && !isSameData(checkIn, checkInOf(backup.conclusion))) checkIns++;
    if (device.conclusion && isLost(device.conclusion)) conclusions++;
    earlierCalls += (device.earlierCalls ?? []).filter(
      (call) => !backup.earlierCalls?.some((each) => isSameData(each, call)),
    ).length;
  }
  return [
    checkIns > 0 && plural(checkIns, 'check-in'),
    conclusions > 0 && plural(conclusions, 'conclusion'),
    earlierCalls > 0 && plural(earlierCalls, 'earlier call'),
  ].filter(isLine);
}
