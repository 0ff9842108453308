import { byConfidence, type Call } from './calibration';

export const FEWEST_FOR_VERDICT = 10;
/** By Ville's inequality, a calibrated person has at most a 1 in 20 chance of ever reaching it. */
const EVIDENCE_FOR_VERDICT = 20;
/** A call is a sure one from this confidence up, and from 100 less it down. */
export const SURE = 90;

export type Fault = 'overconfident' | 'underconfident' | 'tooHopeful' | 'tooDoubtful' | 'sureCalls';

/** The true chance of a call whose stated chance is `p`, were a fault real. */
type Alternative = (p: number) => number;

const logit = (p: number): number => Math.log(p / (1 - p));
const chance = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

function scaled(factor: number): Alternative {
  return (p) => chance(factor * logit(p));
}

function shifted(shift: number): Alternative {
  return (p) => chance(logit(p) + shift);
}

function whenSure(q: number): Alternative {
  return (p) => (p >= SURE / 100 ? q : p <= (100 - SURE) / 100 ? 1 - q : p);
}

const ALTERNATIVES: [Fault, Alternative[]][] = [
  ['overconfident', [0, 0.25, 0.5].map(scaled)],
  ['underconfident', [2, 3].map(scaled)],
  ['tooHopeful', [-0.75, -1.5, -2.5].map(shifted)],
  ['tooDoubtful', [0.75, 1.5, 2.5].map(shifted)],
  ['sureCalls', [0.3, 0.5, 0.7].map(whenSure)],
];

/** How much likelier the alternative makes one outcome than the stated confidence does, as a log. */
function logRatio(alternative: Alternative, { confidence, hit }: Call): number {
  const p = Math.min(99, Math.max(1, confidence)) / 100;
  // Someone who said 0 or 100 could not have been any surer.
  const [least, most] = [confidence === 0 ? p : 0, confidence === 100 ? p : 1];
  const q = Math.min(most, Math.max(least, alternative(p)));
  return Math.log(hit ? q / p : (1 - q) / (1 - p));
}

/** The log of the mean of numbers given as logs. A long record's ratios would overflow. */
function logMean(numbers: { log: number }[]): number {
  const largest = numbers.reduce((most, { log }) => Math.max(most, log), -Infinity);
  const sum = numbers.reduce((total, { log }) => total + Math.exp(log - largest), 0);
  return largest + Math.log(sum / numbers.length);
}

export interface Verdict {
  /** How many times better the faults explain the outcomes than the stated confidences do. */
  evidence: number;
  /** The one that explains them best, once there is evidence enough. */
  fault?: Fault;
}

/** Hears calls one at a time, and can be asked for its verdict after any of them. */
export class Judge {
  private heard = 0;
  private readonly faults = ALTERNATIVES.map(([fault, alternatives]) => ({
    fault,
    scores: alternatives.map((alternative) => ({ alternative, log: 0 })),
  }));

  hear(call: Call, times = 1): void {
    this.heard += times;
    for (const { scores } of this.faults) {
      for (const score of scores) score.log += times * logRatio(score.alternative, call);
    }
  }

  verdict(): Verdict {
    const ratios = this.faults.map(({ fault, scores }) => ({ fault, log: logMean(scores) }));
    const evidence = Math.exp(logMean(ratios));
    if (this.heard < FEWEST_FOR_VERDICT || evidence < EVIDENCE_FOR_VERDICT) return { evidence };
    return { evidence, fault: ratios.reduce((a, b) => (b.log > a.log ? b : a)).fault };
  }
}

export function verdictOf(calls: Call[]): Verdict {
  const judge = new Judge();
  // Equal calls weigh the same, so a long record costs little more than a short one.
  for (const { confidence, count, hits } of byConfidence(calls)) {
    judge.hear({ confidence, hit: true }, hits);
    judge.hear({ confidence, hit: false }, count - hits);
  }
  return judge.verdict();
}
