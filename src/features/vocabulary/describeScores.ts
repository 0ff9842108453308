import type { Scores } from '@/features/journal/scores';

export function describeScores({ refutation, support }: Scores): string {
  return `Refutation ${refutation} · Support ${support}`;
}
