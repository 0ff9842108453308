import type { BoardStatus } from '@/features/domain/board';
import type { RatingValue } from '@/features/domain/ratings';
import type { Outcome } from '@/features/domain/schema';

export const RATING_LABELS: Record<RatingValue, string> = {
  strongAgainst: 'Strongly against',
  against: 'Against',
  neutral: 'Neutral',
  for: 'For',
  strongFor: 'Strongly for',
  na: 'Not applicable',
};

export const STATUS_LABELS: Record<BoardStatus, string> = {
  open: 'Open',
  concluded: 'Concluded',
  resolved: 'Resolved',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  right: 'Right',
  wrong: 'Wrong',
  unclear: 'Unclear',
};
