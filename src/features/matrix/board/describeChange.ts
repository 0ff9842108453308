import { isActive } from '@/features/domain/board';
import { ratingAt } from '@/features/domain/ratings';
import type { Board, Evidence, Hypothesis } from '@/features/domain/schema';
import { describeRating } from '@/features/vocabulary/describeRating';
import type { Words } from '@/features/vocabulary/words';
import { listOf, plural, quoted } from '@/utils/text';

const LONGEST_NAME = 40;

type Item = Hypothesis | Evidence;

function nameOf({ title }: { title: string }): string {
  const letters = Array.from(title);
  const cut = letters.length > LONGEST_NAME;
  return quoted(cut ? `${letters.slice(0, LONGEST_NAME).join('').trimEnd()}…` : title);
}

function missingFrom(others: Item[], items: Item[]): Item[] {
  const ids = new Set(others.map(({ id }) => id));
  return items.filter(({ id }) => !ids.has(id));
}

/** What `b` has that `a` lacks: "“Rain”", or "2 hypotheses and 14 pieces of evidence". */
function extras(a: Board, b: Board, words: Words): string {
  const named = (items: Item[], one: string, many: string): string[] => {
    if (!items[0]) return [];
    return [items.length === 1 ? nameOf(items[0]) : plural(items.length, one, many)];
  };
  return listOf([
    ...named(missingFrom(a.hypotheses, b.hypotheses), words.hypothesis, words.hypotheses),
    ...named(missingFrom(a.evidence, b.evidence), words.piece, words.pieces),
  ]);
}

function same(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

function evidenceChange(before: Evidence, after: Evidence): string | undefined {
  const name = nameOf(after);
  if (before.setAside !== after.setAside) {
    return after.setAside ? `setting ${name} aside` : `counting ${name} again`;
  }
  const links = after.falsifiesHypothesisIds.length - before.falsifiesHypothesisIds.length;
  if (links !== 0) return `${links > 0 ? 'linking' : 'unlinking'} ${name} as a falsifier`;
  return same(before, after) ? undefined : `editing ${name}`;
}

function hypothesisChange(before: Hypothesis, after: Hypothesis): string | undefined {
  const name = nameOf(after);
  if (before.status !== after.status) {
    return isActive(after) ? `reinstating ${name}` : `ruling out ${name}`;
  }
  if (before.title !== after.title || before.notes !== after.notes) return `editing ${name}`;
  return before.falsifier === after.falsifier ? undefined : `changing the falsifier of ${name}`;
}

function cellChange(before: Board, after: Board): string | undefined {
  const changes = after.hypotheses.flatMap((row, index) => {
    const earlier = before.hypotheses[index];
    if (!earlier || earlier === row) return [];
    return after.evidence.flatMap((item, column) => {
      const rerated = earlier.ratings[column] !== row.ratings[column];
      const noted = earlier.ratingNotes?.[item.id] !== row.ratingNotes?.[item.id];
      return rerated || noted ? { row, item, rerated, rating: ratingAt(row.ratings, column) } : [];
    });
  });
  if (!changes[0]) return undefined;
  if (changes.length > 1) return `changing ${plural(changes.length, 'rating')}`;
  const { row, item, rerated, rating } = changes[0];
  const cell = `${nameOf(item)} on ${nameOf(row)}`;
  if (!rerated) return `the note for ${cell}`;
  return rating ? `rating ${cell} ${describeRating(rating)}` : `clearing ${cell}`;
}

function firstChange<T>(
  before: T[],
  after: T[],
  change: (before: T, after: T) => string | undefined,
): string | undefined {
  return after.map((each, index) => change(before[index] ?? each, each)).find(Boolean);
}

/** Names the edit that led from one board to the next: "deleting “The gutter”". */
export function describeChange(before: Board, after: Board, words: Words): string {
  const [added, deleted] = [extras(before, after, words), extras(after, before, words)];
  if (added) return `adding ${added}`;
  if (deleted) return `deleting ${deleted}`;
  const change =
    firstChange(before.evidence, after.evidence, evidenceChange) ??
    firstChange(before.hypotheses, after.hypotheses, hypothesisChange) ??
    cellChange(before, after);
  if (change) return change;
  if (before.title !== after.title) return 'renaming the board';
  if (before.question !== after.question) return 'changing the question';
  if (before.kind !== after.kind) return 'changing what the board is for';
  if (before.exampleId !== after.exampleId) return 'dismissing “What to notice”';
  return 'changing the priors';
}
