import { plural } from '@/utils/text';

/** A percentage as a frequency: 70 is "7 times in 10", 75 "3 times in 4", 95 "19 times in 20". */
export function asFrequency(percent: number): string {
  const outOf = [10, 4, 20].find((total) => (percent * total) % 100 === 0) ?? 100;
  return `${plural((percent * outOf) / 100, 'time')} in ${outOf}`;
}
