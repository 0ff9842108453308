import { byConfidence, totalsOf, type Call } from '@/features/domain/calibration';
import { FEWEST_FOR_VERDICT, SURE, verdictOf, type Fault } from '@/features/domain/verdict';
import { formatCount, percent, plural } from '@/utils/text';

export interface VerdictText {
  kind: Fault | 'none';
  headline: string;
  /** The figures behind the headline. */
  detail: string;
}

const HEADLINES: Record<Fault, string> = {
  sureCalls: 'Your surest calls miss too often.',
  tooHopeful: 'You are too hopeful.',
  tooDoubtful: 'You are too doubtful.',
  overconfident: 'You are overconfident.',
  underconfident: 'You are underconfident.',
};

/** The calls at one end of the scale, from `edge` outward. */
interface End {
  edge: number;
  /** How many more went the way that they leaned than their confidences promised. */
  surplus: number;
}

/** Each way to cut off the calls above 50% (`side` 1) or below it (-1), the narrowest first. */
function endsOf(calls: Call[], side: 1 | -1): End[] {
  let surplus = 0;
  return byConfidence(calls)
    .filter(({ confidence }) => side * (confidence - 50) > 0)
    .sort((a, b) => side * (b.confidence - a.confidence))
    .map(({ confidence, count, hits }) => {
      surplus += side * (hits - (count * confidence) / 100);
      return { edge: confidence, surplus };
    });
}

/** An end with less than this share of the other's gap is noise beside it. */
const WORTH_QUOTING = 0.25;

/** Where the fault shows. Averaging both ends together would let their errors cancel. */
function faultyEnds(calls: Call[], fault: Fault): End[] {
  const gap = ({ surplus }: End): number => (fault === 'underconfident' ? surplus : -surplus);
  const ends = ([1, -1] as const).flatMap((side) => {
    const cuts = endsOf(calls, side);
    if (fault !== 'sureCalls') return cuts.sort((a, b) => gap(b) - gap(a)).slice(0, 1);
    const sure = cuts.filter(({ edge }) => Math.abs(edge - 50) >= SURE - 50).slice(-1);
    return sure.map(({ surplus }) => ({ edge: side > 0 ? SURE : 100 - SURE, surplus }));
  });
  const widest = Math.max(...ends.map(gap));
  return ends.filter((end) => gap(end) >= WORTH_QUOTING * widest);
}

function describeEnd(calls: Call[], edge: number, fault: Fault, cameTrue: string): string {
  const high = edge > 50;
  const beyond = calls.filter(({ confidence }) => (high ? confidence >= edge : confidence <= edge));
  const { count, hits, meanConfidence, hitRate } = totalsOf(beyond);
  const range = `At ${edge}% or ${high ? 'more' : 'less'}`;
  const result = high
    ? `you were right ${plural(hits, 'time')} in ${formatCount(count)}`
    : `${formatCount(hits)} of ${formatCount(count)} ${cameTrue}`;
  if (fault === 'sureCalls') return `${range}, ${result}.`;
  const said =
    meanConfidence === edge ? `At ${edge}%` : `${range} (${percent(meanConfidence)} on average)`;
  return `${said}, ${result}: that is ${percent(hitRate)}.`;
}

function describeAll(calls: Call[], cameTrue: string): string {
  const { count, hits, meanConfidence, hitRate } = totalsOf(calls);
  const sure = `You were ${percent(meanConfidence)} sure`;
  const result = `${formatCount(hits)} of ${formatCount(count)} ${cameTrue}`;
  if (count === 1) return `${sure}, and ${result}.`;
  return `${sure} on average, and ${result}: that is ${percent(hitRate)}.`;
}

/** For one call or more. `cameTrue` is what a call does when it is Right. */
export function verdictText(calls: Call[], cameTrue: string): VerdictText {
  const { fault } = verdictOf(calls);
  if (fault) {
    const figures =
      fault === 'tooHopeful' || fault === 'tooDoubtful'
        ? [describeAll(calls, cameTrue)]
        : faultyEnds(calls, fault).map(({ edge }) => describeEnd(calls, edge, fault, cameTrue));
    const detail = `${figures.join(' ')} Chance is a poor explanation.`;
    return { kind: fault, headline: HEADLINES[fault], detail };
  }
  const soFar = describeAll(calls, cameTrue);
  return calls.length < FEWEST_FOR_VERDICT
    ? {
        kind: 'none',
        headline: 'It is too early to tell.',
        detail: `${soFar} A pattern takes at least ${FEWEST_FOR_VERDICT} decisions.`,
      }
    : { kind: 'none', headline: 'No pattern stands out yet in your confidence.', detail: soFar };
}
