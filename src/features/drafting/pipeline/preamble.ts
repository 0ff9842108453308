import type { Message } from '../engines/engine';
import type { Clause } from './clauses';
import { ASK, exchange, INSTRUCTIONS, LEADS, type Kind } from './prompts';

interface Example {
  /** Words that give the example away. */
  subject: RegExp;
  note: string[];
  title: string;
  kind: Kind;
  rivals: string[];
  /** Clause numbers, or else things to check. */
  evidence: string | string[];
  verdicts: [claim: string, fact: string, verdict: string][];
}

// Their subjects are uncommon, so that an echo of one can be told from a real answer.
const EXAMPLES: Example[] = [
  {
    note: ['choir attendance is way down since we moved to mondays'],
    subject: /choir|singer|conductor/i,
    title: 'Why is choir attendance down?',
    kind: 'causes',
    rivals: [
      'Mondays do not suit the singers',
      'the choir music has become too hard',
      'the singers dislike the conductor',
      'another choir has drawn them away',
    ],
    evidence: ['the choir fees went up', 'other choirs are growing', 'singers asked for Fridays'],
    verdicts: [],
  },
  {
    note: [
      'Tell me a joke',
      'I love caring for people',
      'A nursing course takes three years',
      'My shop job is dull',
      'I have no savings',
      'The hospital is hiring',
      'Should I retrain?',
    ],
    subject: /nurs|retrain|shop job|care work/i,
    title: 'Should I retrain as a nurse?',
    kind: 'options',
    rivals: [
      'retrain as a nurse now',
      'stay in the shop job',
      'wait a year before retraining',
      'try part-time care work first',
    ],
    evidence: '2 3 4 5 6',
    verdicts: [
      ['It is best to retrain now', 'I have no savings', 'weakens'],
      ['It is best to retrain now', 'I love caring for people', 'supports'],
    ],
  },
  {
    note: [
      'My antique clock keeps stopping',
      'The clock was oiled last week',
      'It stands on a sloping floor',
      'The clock is made of oak',
      'The pendulum wobbles',
      'I wind it on Sundays',
    ],
    subject: /\bclock|pendulum/i,
    title: 'Why does the clock stop?',
    kind: 'causes',
    rivals: [
      'the clock needs oil',
      'the clock is not level',
      'the pendulum spring is bent',
      'someone stops the clock at night',
    ],
    evidence: '2 3 4 5 6',
    verdicts: [
      ['The clock needs oil', 'The clock was oiled last week', 'refutes'],
      ['The pendulum is bent', 'The clock is made of oak', 'neutral'],
      ['The clock is not level', 'It stands on a sloping floor', 'supports'],
    ],
  },
];

const led = (lead: string, lines: string[]): string => lines.map((line) => lead + line).join('\n');

function workedExample({ note, title, kind, rivals, evidence, verdicts }: Example): Message[] {
  return [
    ...exchange(ASK.title(note), LEADS.title + title),
    ...exchange(ASK.rivals(title, kind), led(LEADS[kind], rivals)),
    ...(typeof evidence === 'string'
      ? exchange(ASK.facts, evidence)
      : exchange(ASK.checks(title), led(LEADS.check, evidence))),
    ...verdicts.flatMap(([claim, fact, verdict]) => exchange(ASK.verdicts(claim, [fact]), verdict)),
  ];
}

/** Opens every question unchanged, so that llama.cpp reads it once, while the user types. */
export const PREAMBLE: readonly Message[] = [
  { role: 'system', content: INSTRUCTIONS },
  ...EXAMPLES.flatMap(workedExample),
];

/** A small model sometimes carries on about an example's subject instead of the user's. */
export function echoesAnExample(line: string, clauses: Clause[]): boolean {
  return EXAMPLES.some(
    ({ subject }) => subject.test(line) && !clauses.some(({ text }) => subject.test(text)),
  );
}
