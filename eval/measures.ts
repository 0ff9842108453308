import { TEXT_RULES, textProblem, type TextRule } from '@/features/domain/limits';
import type { RatingValue } from '@/features/domain/ratings';
import { LABELS } from '@/features/drafting/pipeline/examples';
import { EVIDENCE, HYPOTHESES } from '@/features/drafting/pipeline/limits';
import { splitSentences } from '@/features/drafting/pipeline/sentences';
import { foldText } from '@/utils/text';

import type { Case } from './cases';
import type { Board } from './method';

export interface Result {
  case: Case;
  board?: Board;
  /** Until the review opens; for a given board, until it is rated. */
  seconds: number;
  tokens: number;
}

const POINTS: Partial<Record<RatingValue, number>> = {
  strongFor: 2,
  for: 1,
  against: -1,
  strongAgainst: -2,
};
const points = (value: RatingValue | null | undefined): number => (value && POINTS[value]) ?? 0;
const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

export const isGiven = ({ hypotheses, evidence }: Case): boolean => !!hypotheses && !!evidence;

const comparable = (text: string): string =>
  foldText(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

function isValidList(
  titles: string[],
  rule: TextRule,
  count: { min: number; max: number },
): boolean {
  const distinct = new Set(titles.map(comparable)).size;
  const fits = titles.every((title) => !textProblem(rule, title));
  return fits && distinct >= count.min && titles.length <= count.max;
}

/** A draft must be within the limits, counting a repeated line once. */
export function isValid({ case: each, board }: Result): boolean {
  if (!board || isGiven(each)) return !!board;
  return (
    isValidList(board.hypotheses, TEXT_RULES.hypothesisTitle, HYPOTHESES) &&
    isValidList(board.evidence, TEXT_RULES.evidenceTitle, EVIDENCE)
  );
}

function wholeOrUnrated({ case: { text = '' }, board }: Result): boolean[] {
  const whole = splitSentences(text).map(({ title }) => comparable(title));
  return (board?.evidence ?? []).map(
    (title, column) =>
      whole.includes(comparable(title)) ||
      (title.startsWith(LABELS.check) && !board?.ratings.some((row) => row[column])),
  );
}

function labelledCells({ case: { signs = [] }, board }: Result): { label: string; sign: number }[] {
  return signs.flatMap((labels, row) =>
    [...labels].map((label, column) => ({
      label,
      sign: Math.sign(points(board?.ratings[row]?.[column])),
    })),
  );
}

function truthLeads({ case: { truth }, board }: Result): boolean[] {
  if (truth === undefined) return [];
  const scores = (board?.ratings ?? []).map((row) => ({
    refutation: sum(row.map((value) => Math.max(0, -points(value)))),
    support: sum(row.map((value) => Math.max(0, points(value)))),
  }));
  const [best] = scores.splice(truth, 1);
  if (!best) return [false];
  return [
    scores.every(
      (rival) => (rival.refutation - best.refutation || best.support - rival.support) > 0,
    ),
  ];
}

function share(flags: boolean[]): string | undefined {
  const count = flags.filter(Boolean).length;
  if (flags.length === 0) return undefined;
  return `${Math.round((100 * count) / flags.length)}% (${count}/${flags.length})`;
}

function meanAndMost(values: number[]): string | undefined {
  if (values.length === 0) return undefined;
  return `${(sum(values) / values.length).toFixed(1)} / ${Math.max(...values).toFixed(1)}`;
}

/** Each measure, or nothing where no case bears on it. */
export function summarise(results: Result[]): Record<string, string | undefined> {
  const drafts = results.filter((result) => !isGiven(result.case));
  const given = results.filter((result) => isGiven(result.case));
  const cells = given.flatMap(labelledCells);
  const signed = (labels: string): boolean[] =>
    cells.filter(({ label }) => labels.includes(label)).map(({ sign }) => sign !== 0);
  const suggested = cells.filter(({ label, sign }) => '+-'.includes(label) && sign !== 0);
  return {
    'suggestions on clear cells with the right sign': share(
      suggested.map(({ label, sign }) => sign > 0 === (label === '+')),
    ),
    'clear cells with a suggestion': share(signed('+-')),
    "irrelevant facts' cells with a sign": share(signed('0')),
    'open cells with a sign': share(signed('.')),
    'true hypothesis alone in first place': share(given.flatMap(truthLeads)),
    'seconds to rate, mean / most': meanAndMost(given.map(({ seconds }) => seconds)),
    'valid drafts': share(drafts.map(isValid)),
    'evidence whole, or an unrated check': share(drafts.flatMap(wholeOrUnrated)),
    'tokens a draft, mean / most': meanAndMost(drafts.map(({ tokens }) => tokens)),
    'seconds to the review, mean / most': meanAndMost(drafts.map(({ seconds }) => seconds)),
  };
}
