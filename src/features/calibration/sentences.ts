import {
  hitRateInterval,
  totalsOf,
  type Bucket,
  type Call,
  type Decision,
} from '@/features/domain/calibration';
import { isDue, isOverdue } from '@/features/domain/checkInDates';
import { firstCalls } from '@/features/domain/lessons';
import type { BoardSummary } from '@/features/domain/summary';
import { kindWords } from '@/features/vocabulary/kindWords';
import type { Day } from '@/utils/days';
import { formatCount, percent, plural } from '@/utils/text';

/** What these decisions did when they were Right. */
export function cameTrueIn(decisions: Decision[]): string {
  const choices = decisions.filter(({ board }) => board.kind === 'choice').length;
  const [found, chose] = [kindWords(undefined).cameTrue, kindWords('choice').cameTrue];
  if (choices === 0) return found;
  return choices === decisions.length ? chose : `${found} or ${chose}`;
}

export function describeBucket(bucket: Bucket<Decision>): string {
  const { low, high } = hitRateInterval(bucket);
  return (
    `${formatCount(bucket.hits)} of ${formatCount(bucket.count)} ${cameTrueIn(bucket.calls)}, at ` +
    `${percent(bucket.meanConfidence)} sure on average. The real rate here is likely ` +
    `${Math.round(low)}–${percent(high)}.`
  );
}

/** What the score of first calls is made of. */
export function describeFirstCalls(decisions: Decision[]): string {
  const revised = decisions.filter(({ board }) => board.forecast?.firstCall);
  const unsettled = revised.length - firstCalls(revised).length;
  const reopened = `You reopened ${formatCount(revised.length)} of ${plural(decisions.length, 'scored decision')}.`;
  if (unsettled === 0) return reopened;
  return `${reopened} ${plural(unsettled, 'first call was', 'first calls were')} never settled, and left out.`;
}

/** The calls that the score does not hold, since leaving out awkward ones flatters it. */
export function leftOut(summaries: BoardSummary[], today: Day): string | undefined {
  const counts = { unclear: 0, 'due today': 0, overdue: 0, postponed: 0, withdrawn: 0 };
  for (const { forecast, reopened } of summaries) {
    if (forecast?.outcome === 'unclear') counts.unclear++;
    else if (isDue(forecast, today)) counts[isOverdue(forecast, today) ? 'overdue' : 'due today']++;
    else if (forecast?.postponed && !forecast.outcome) counts.postponed++;
    else if (reopened && !forecast) counts.withdrawn++;
  }
  const parts = Object.entries(counts).flatMap(([kind, count]) =>
    count > 0 ? `${formatCount(count)} ${kind}` : [],
  );
  return parts.length > 0 ? `Not scored: ${parts.join(', ')}.` : undefined;
}

/** What to hold each count against: long shots that fail are no fault. */
export function followingConfidence(followed: Call[], overrode: Call[]): string | undefined {
  const [first, second] = Object.entries({ followed, overrode })
    .filter(([, calls]) => calls.length > 0)
    .map(([verb, calls]) => `${percent(totalsOf(calls).meanConfidence)} sure when you ${verb} it`);
  return first && `On average you were ${first}${second ? `, and ${second}` : ''}.`;
}

const FEWEST_TO_COMPARE = 5;

/** One way is said to be ahead only when their 95% intervals don't meet. */
export function followingMoral(followed: Call[], overrode: Call[]): string {
  if (Math.min(followed.length, overrode.length) < FEWEST_TO_COMPARE) {
    return `Too few to compare: that takes at least ${FEWEST_TO_COMPARE} of each.`;
  }
  const following = { verb: 'followed', ...totalsOf(followed) };
  const overriding = { verb: 'overrode', ...totalsOf(overrode) };
  const [ahead, behind] =
    following.hitRate > overriding.hitRate ? [following, overriding] : [overriding, following];
  if (hitRateInterval(ahead).low <= hitRateInterval(behind).high) {
    return 'Neither way is clearly ahead yet.';
  }
  // Long shots are meant to fail more often, so a gap that was foreseen is no habit.
  const foreseen = ahead.meanConfidence - behind.meanConfidence;
  return foreseen > (ahead.hitRate - behind.hitRate) / 2
    ? 'Your own confidence foresaw most of this gap.'
    : `You have been right more often when you ${ahead.verb} it.`;
}
