import type { Evidence } from '@/features/domain/schema';
import { formatDay, type Day } from '@/utils/days';
import { embedded } from '@/utils/text';

/** "Billing export · 9 Jul", either half of it, or nothing. */
export function describeSource({ source, observedAt }: Evidence, today: Day): string {
  return [source && embedded(source), observedAt && formatDay(observedAt, today)]
    .filter(Boolean)
    .join(' · ');
}
