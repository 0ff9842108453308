import type { BoardSummary } from './summary';

/** A stated confidence, from 0 to 100, and whether the conclusion turned out true. */
export interface Call {
  confidence: number;
  hit: boolean;
}

export interface Decision extends Call {
  board: BoardSummary;
  resolvedAt: string;
}

/** Boards resolved as Right or Wrong, the earliest resolved first. Unclear is never scored. */
export function scoredDecisions(summaries: BoardSummary[]): Decision[] {
  const decisions: Decision[] = [];
  for (const board of summaries) {
    if (!board.forecast?.resolvedAt || board.forecast.outcome === 'unclear') continue;
    const { confidence, outcome, resolvedAt } = board.forecast;
    decisions.push({ board, confidence, hit: outcome === 'right', resolvedAt });
  }
  // Summaries come latest first, so once reversed they are nearly in order and sort quickly.
  return decisions
    .reverse()
    .sort((a, b) => Number(a.resolvedAt > b.resolvedAt) - Number(a.resolvedAt < b.resolvedAt));
}

export interface Totals {
  count: number;
  hits: number;
  /** Both in percent, unrounded. */
  meanConfidence: number;
  hitRate: number;
}

/** For one call or more. */
export function totalsOf(calls: Call[]): Totals {
  let hits = 0;
  let confidence = 0;
  for (const call of calls) {
    if (call.hit) hits++;
    confidence += call.confidence;
  }
  const count = calls.length;
  return { count, hits, meanConfidence: confidence / count, hitRate: (100 * hits) / count };
}

/** The calls that share one stated confidence. */
export interface Level extends Pick<Totals, 'count' | 'hits'> {
  confidence: number;
}

/** The confidences that were used, from the lowest up. */
export function byConfidence(calls: Call[]): Level[] {
  const levels = new Map<number, Level>();
  for (const { confidence, hit } of calls) {
    const level = levels.get(confidence) ?? { confidence, count: 0, hits: 0 };
    level.count++;
    if (hit) level.hits++;
    levels.set(confidence, level);
  }
  return [...levels.values()].sort((a, b) => a.confidence - b.confidence);
}

const LAST_BUCKET = 9;

export function bucketOf(confidence: number): number {
  return Math.min(LAST_BUCKET, Math.floor(confidence / 10));
}

/** "80–89%". */
export function bucketLabel(index: number): string {
  return `${index * 10}–${index === LAST_BUCKET ? 100 : index * 10 + 9}%`;
}

export interface Bucket<Item extends Call = Call> extends Totals {
  index: number;
  calls: Item[];
}

/** The buckets that hold a call, from the lowest confidence up. */
export function bucketsOf<Item extends Call>(calls: Item[]): Bucket<Item>[] {
  const groups = Array.from({ length: LAST_BUCKET + 1 }, (): Item[] => []);
  for (const call of calls) groups[bucketOf(call.confidence)]?.push(call);
  return groups.flatMap((group, index) =>
    group.length > 0 ? { index, calls: group, ...totalsOf(group) } : [],
  );
}

const Z_95 = 1.96;

/** Wilson's 95% interval for the true hit rate, in percent. It stays wide at 0 or all hits. */
export function hitRateInterval({ hits, count }: Pick<Totals, 'hits' | 'count'>): {
  low: number;
  high: number;
} {
  const z2 = Z_95 ** 2;
  const centre = hits + z2 / 2;
  const reach = Z_95 * Math.sqrt((hits * (count - hits)) / count + z2 / 4);
  const percent = (value: number): number =>
    Math.min(100, Math.max(0, (100 * value) / (count + z2)));
  return { low: percent(centre - reach), high: percent(centre + reach) };
}
