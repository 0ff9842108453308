import type { Decision } from '@/features/domain/calibration';
import { addDays, dateOf, type Day } from '@/utils/days';

const RECENT = 20;

export const PERIODS = [
  { value: 'all', label: 'All time' },
  { value: 'year', label: 'Last year' },
  { value: 'recent', label: `Last ${RECENT}` },
] as const;

export type Period = (typeof PERIODS)[number]['value'];

/** `decisions` come earliest first. Each belongs to the day that it was checked in. */
export function decisionsIn(period: Period, decisions: Decision[], today: Day): Decision[] {
  if (period === 'all') return decisions;
  if (period === 'recent') return decisions.slice(-RECENT);
  const start = dateOf(addDays(today, -365)).toISOString();
  return decisions.filter(({ resolvedAt }) => resolvedAt >= start);
}
