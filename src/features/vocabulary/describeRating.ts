import type { Rating } from '@/features/domain/ratings';

import { RATING_LABELS } from './labels';

export function describeRating(rating: Rating | undefined): string {
  if (!rating) return 'Unrated';
  return RATING_LABELS[rating.value] + (rating.suggested ? ', suggested' : '');
}
