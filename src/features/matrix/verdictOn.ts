import type { Board } from '@/features/domain/schema';
import { kindWords } from '@/features/vocabulary/kindWords';

/** What the conclusion says of a hypothesis: that it was chosen, or that it turned out true. */
export function verdictOn({ conclusion, kind }: Board, id: string): string | undefined {
  const { concluded, theTruth, itDid, itDidNot } = kindWords(kind);
  if (conclusion?.trueHypothesis === id) return theTruth;
  if (conclusion?.hypothesisId !== id) return undefined;
  const outcome = { right: itDid, wrong: itDidNot, unclear: undefined };
  return [concluded, conclusion.outcome && outcome[conclusion.outcome]].filter(Boolean).join(' · ');
}
