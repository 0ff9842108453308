import { splitClauses } from '@/features/drafting/pipeline/clauses';
import { EVIDENCE, HYPOTHESES } from '@/features/drafting/pipeline/limits';
import type { DraftBoard } from '@/features/drafting/pipeline/types';
import { TEXT_RULES, textProblem, type TextRule } from '@/features/domain/limits';
import type { RatingValue } from '@/features/domain/ratings';
import { foldText } from '@/utils/text';

import type { Case } from './cases';

export interface Result {
  case: Case;
  draft?: DraftBoard;
  seconds: number;
  tokens: number;
  /** For the case's fixed hypotheses and evidence. */
  fixedRatings?: DraftBoard['ratings'];
}

const SIGNS: Partial<Record<RatingValue, string>> = {
  strongFor: '+',
  for: '+',
  against: '-',
  strongAgainst: '-',
};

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

/** Within the limits, counting a repeated line once. */
export function isValid(draft: DraftBoard | undefined): draft is DraftBoard {
  if (!draft) return false;
  const evidence = draft.evidence.map(({ title }) => title);
  return (
    isValidList(draft.hypotheses, TEXT_RULES.hypothesisTitle, HYPOTHESES) &&
    isValidList(evidence, TEXT_RULES.evidenceTitle, EVIDENCE)
  );
}

function isFull(draft: DraftBoard | undefined): boolean {
  if (!isValid(draft) || new Set(draft.hypotheses.map(comparable)).size < 3) return false;
  const cells = draft.ratings.flat();
  return cells.filter(Boolean).length >= 0.9 * cells.length;
}

function ownWords({ case: { text }, draft }: Result): boolean[] {
  const statements = splitClauses(text).filter(({ isStatement }) => isStatement);
  if (!draft || statements.length < EVIDENCE.min) return [];
  return draft.evidence.map(({ title }) => comparable(text).includes(comparable(title)));
}

function clearCutCells(result: Result): { wanted: string; given?: string }[] {
  return (result.case.clearCut?.signs ?? [])
    .flatMap((signs, row) =>
      [...signs].map((wanted, column) => {
        const value = result.fixedRatings?.[row]?.[column];
        return { wanted, given: value ? SIGNS[value] : undefined };
      }),
    )
    .filter(({ wanted }) => wanted !== '.');
}

function share(flags: boolean[]): string {
  const count = flags.filter(Boolean).length;
  return flags.length
    ? `${Math.round((100 * count) / flags.length)}% (${count}/${flags.length})`
    : '–';
}

const mean = (values: number[]): number => values.reduce((a, b) => a + b, 0) / values.length;

export function summarise(results: Result[]): Record<string, string> {
  const cells = results.flatMap(clearCutCells);
  const isFor = cells.map(({ wanted }) => wanted === '+');
  const commonest = isFor.filter(Boolean).length * 2 >= cells.length;
  const tokens = results.map((each) => each.tokens);
  const seconds = results.map((each) => each.seconds);
  return {
    'valid boards': share(results.map(({ draft }) => isValid(draft))),
    '3+ hypotheses, 90% rated': share(results.map(({ draft }) => isFull(draft))),
    "evidence in the user's words": share(results.flatMap(ownWords)),
    'clear-cut ratings, right sign': share(cells.map(({ wanted, given }) => wanted === given)),
    'clear-cut ratings, wrong sign': share(
      cells.map(({ wanted, given }) => !!given && wanted !== given),
    ),
    'always the commonest sign': share(isFor.map((each) => each === commonest)),
    'tokens, mean / most': `${Math.round(mean(tokens))} / ${Math.max(...tokens)}`,
    'seconds, mean / most': `${mean(seconds).toFixed(1)} / ${Math.max(...seconds).toFixed(1)}`,
  };
}
