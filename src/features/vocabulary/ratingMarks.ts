import type { RatingValue } from '@/features/domain/ratings';

/** How each rating is drawn: its glyph, and its step on the theme's scale. */
export const RATING_MARKS = {
  strongAgainst: { glyph: '−−', step: 'strongNegative' },
  against: { glyph: '−', step: 'negative' },
  neutral: { glyph: '0', step: 'neutral' },
  for: { glyph: '+', step: 'positive' },
  strongFor: { glyph: '++', step: 'strongPositive' },
  na: { glyph: 'n/a', step: 'neutral' },
} as const satisfies Record<RatingValue, { glyph: string; step: string }>;
