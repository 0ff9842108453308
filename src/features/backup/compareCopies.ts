import { hypothesisOf, isActive } from '@/features/domain/board';
import type { Board, Conclusion, Evidence, Hypothesis } from '@/features/domain/schema';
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

function ofBoth<Item, Part>(
  { device, backup }: Copies<Item>,
  part: (item: Item) => Part,
): Copies<Part> {
  return { device: part(device), backup: part(backup) };
}

/** A state that takes an item out of the ranking, and so is more than a detail. */
interface Mark<Item> {
  name: string;
  isOn: (item: Item) => boolean;
}

const RULED_OUT: Mark<Hypothesis> = { name: 'ruled out', isOn: (row) => !isActive(row) };
const SET_ASIDE: Mark<Evidence> = { name: 'set aside', isOn: ({ setAside }) => Boolean(setAside) };

function listDifferences<Item extends { title: string }>(
  label: string,
  lists: Copies<Item[]>,
  keyOf: (item: Item) => string,
  mark?: Mark<Item>,
): Line[] {
  const { device, backup } = ofBoth(
    lists,
    (all) => new Map(all.map((item) => [keyOf(item), item])),
  );
  const onlyHere = lists.device.filter((item) => !backup.has(keyOf(item)));
  const onlyThere = lists.backup.filter((item) => !device.has(keyOf(item)));
  const inBackup = (item: Item): Item => backup.get(keyOf(item)) ?? item;
  const edited = lists.device.filter((item) => !isSameData(item, inBackup(item)));
  const how = (item: Item): string =>
    mark && mark.isOn(item) !== mark.isOn(inBackup(item))
      ? `${mark.name} only ${mark.isOn(item) ? 'here' : 'in the backup'}`
      : 'with other details';
  const named = (which: string, items: Item[]): Line =>
    items.length > 0 &&
    `${label} ${which}: ${firstFew(items.map(({ title }) => shortQuote(title)))}`;
  return [
    named('only here', onlyHere),
    named('only in the backup', onlyThere),
    ...[...new Set(edited.map(how))].map((way) =>
      named(
        way,
        edited.filter((item) => how(item) === way),
      ),
    ),
  ];
}

function countDifferingCells(copies: Copies<Board>): number {
  const { device, backup } = ofBoth(
    copies,
    (board) =>
      new Map(flatten(board).ratings?.map((cell) => [cell.hypothesisId + cell.evidenceId, cell])),
  );
  const cells = new Set([...device.keys(), ...backup.keys()]);
  return [...cells].filter((cell) => !isSameData(device.get(cell), backup.get(cell))).length;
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

function describeConclusion(board: Board): string | undefined {
  if (!board.conclusion) return undefined;
  const { hypothesisId, confidence } = board.conclusion;
  return `${shortQuote(hypothesisOf(board, hypothesisId).title)} at ${confidence}%`;
}

function recordDifferences(copies: Copies<Board>): Line[] {
  const line = (
    label: string,
    gistOf: (board: Board) => string | undefined,
    detailOf: (board: Board) => unknown = gistOf,
  ): Line => {
    if (isSameData(detailOf(copies.device), detailOf(copies.backup))) return false;
    const { device = 'none', backup = 'none' } = ofBoth(copies, gistOf);
    return `${label}: ${device === backup ? 'the details differ' : `${device} here, ${backup} in the backup`}`;
  };
  const bothConcluded = Boolean(copies.device.conclusion && copies.backup.conclusion);
  return [
    line('Conclusion', describeConclusion, ({ conclusion }) => callOf(conclusion)),
    line(
      'Check-in',
      ({ conclusion }) => conclusion?.outcome && OUTCOME_LABELS[conclusion.outcome],
      ({ conclusion }) => checkInOf(conclusion),
    ),
    bothConcluded &&
      line('Check-in date', ({ conclusion }) => conclusion && formatDay(conclusion.checkInDate)),
    line(
      'Earlier calls',
      ({ earlierCalls }) => earlierCalls?.length.toString(),
      ({ earlierCalls }) => earlierCalls ?? [],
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
  const unrated = ({ ratingNotes, ...row }: Hypothesis): Hypothesis => ({ ...row, ratings: '' });
  const hypotheses = ofBoth(copies, (board) => board.hypotheses.map(unrated));
  const evidence = ofBoth(copies, (board) => board.evidence);
  const cells = countDifferingCells(copies);
  return orElse([
    device.title !== backup.title && `Title in the backup: ${quoted(backup.title)}`,
    device.question !== backup.question && 'The question differs',
    device.description !== backup.description && 'The description differs',
    device.kind !== backup.kind && `A choice only ${device.kind ? 'here' : 'in the backup'}`,
    ...listDifferences(words.Hypotheses, hypotheses, ({ id }) => id, RULED_OUT),
    ...listDifferences(words.AllEvidence, evidence, ({ id }) => id, SET_ASIDE),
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
    const isLost = (call: Conclusion): boolean =>
      !kept.some((each) => isSameData(each, callOf(call)));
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
