import { totalsOf, type Call } from '@/features/domain/calibration';
import { isDue } from '@/features/domain/checkInDates';
import type { BoardSummary } from '@/features/domain/summary';
import { FEWEST_FOR_VERDICT, verdictOf } from '@/features/domain/verdict';
import type { Day } from '@/utils/days';
import { formatCount, percent, plural } from '@/utils/text';

export function headline(calls: Call[]): string {
  const { count, hits, meanConfidence, hitRate } = totalsOf(calls);
  const sure = `You were ${percent(meanConfidence)} sure`;
  if (count === 1) return `${sure}, and it turned out ${hits ? 'true' : 'false'}.`;
  return `${sure} on average and right ${percent(hitRate)} of the time.`;
}

/**
 * How much to read into the headline. Only the whole record is judged: a window that slides would
 * give chance a fresh try at every check-in.
 */
export function verdictSentence(calls: Call[], wholeRecord: boolean): string {
  const decisions = plural(calls.length, 'decision');
  if (!wholeRecord) {
    return `Over ${decisions}. Only All time gets a verdict.`;
  }
  const verdict = verdictOf(calls);
  if (verdict === 'tooEarly') {
    return `It is too early to tell: a pattern takes ${FEWEST_FOR_VERDICT} decisions.`;
  }
  const folded = calls.some(({ confidence }) => confidence < 50)
    ? ' Under 50% counts as being sure of the opposite.'
    : '';
  if (verdict === 'couldBeChance') {
    const { meanConfidence, hitRate } = totalsOf(calls);
    return percent(meanConfidence) === percent(hitRate)
      ? `Over ${decisions}, no gap stands out from chance so far.`
      : `Over ${decisions}, chance could still explain that gap.${folded}`;
  }
  return `Over ${decisions}, you have been ${verdict}, by more than chance would explain.${folded}`;
}

/** The forecasts that the score does not hold, since leaving out awkward ones flatters it. */
export function leftOut(summaries: BoardSummary[], today: Day): string | undefined {
  const counts = { unclear: 0, overdue: 0, postponed: 0 };
  for (const { forecast } of summaries) {
    if (forecast?.outcome === 'unclear') counts.unclear++;
    else if (isDue(forecast, today)) counts.overdue++;
    else if (forecast?.postponed && !forecast.outcome) counts.postponed++;
  }
  const parts = Object.entries(counts).flatMap(([kind, count]) =>
    count > 0 ? `${formatCount(count)} ${kind}` : [],
  );
  return parts.length > 0 ? `Not scored: ${parts.join(', ')}.` : undefined;
}
