import type { Scores } from '@/features/domain/scores';

export function describeScores({ refutation, support }: Scores): string {
  return `Refutation ${refutation} · Support ${support}`;
}
