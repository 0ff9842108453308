import type { DraftKind } from './contract';

interface Example {
  /** Words that give the example away. */
  subject: RegExp;
  note: string;
  title: string;
  kind: DraftKind;
  topics: string[];
  hypotheses: string[];
  checks?: string[];
  /** Sentences of the note, and whether each is a fact. */
  sorted?: [string, boolean][];
}

// Their subjects are uncommon, so that an echo of one can be told from a real answer.
const EXAMPLES: Example[] = [
  {
    subject: /choir|singer|conductor/i,
    note: 'choir attendance is way down since we moved to mondays',
    title: 'Why is choir attendance down?',
    kind: 'question',
    topics: ['Mondays', 'music', 'conductor', 'competition'],
    hypotheses: [
      'Mondays do not suit the singers',
      'The music has become too hard',
      'The singers dislike the conductor',
      'Another choir has drawn them away',
    ],
    checks: ['Have the missing singers joined another choir?', 'Did anyone ask for another day?'],
  },
  {
    subject: /canoe|kayak/i,
    note: "I can't decide whether to repair my canoe or buy a kayak. The repair would cost 400. I only paddle twice a year. Storage is free.",
    title: 'Should I repair my canoe or buy a kayak?',
    kind: 'choice',
    topics: ['repair', 'buy', 'rent', 'give up'],
    hypotheses: [
      'Repair the canoe',
      'Buy a kayak',
      'Rent a boat for each trip',
      'Give up paddling',
    ],
    sorted: [
      ["I can't decide whether to repair my canoe or buy a kayak", false],
      ['Storage is free', true],
    ],
  },
  {
    subject: /\bclock|pendulum|mainspring/i,
    note: 'My antique clock keeps stopping. It was oiled last week. A marble rolls off its shelf. The children play near it. I need to know what to fix.',
    title: 'Why does my clock keep stopping?',
    kind: 'question',
    topics: ['oil', 'tilt', 'children', 'wear'],
    hypotheses: [
      'The clock needs oil',
      'The clock is not level',
      'The children knock the pendulum',
      'The mainspring is worn out',
    ],
    sorted: [
      ['It was oiled last week', true],
      ['I need to know what to fix', false],
    ],
  },
];

/** The lines of a worked example. A draft is written under the same labels. */
export const LABELS = {
  note: 'Note:',
  title: 'Question:',
  question: 'Causes:',
  choice: 'Options:',
  check: 'To check:',
  sorted: (sentence: string): string => `"${sentence}" is`,
};

function written({ note, title, kind, topics, hypotheses, checks, sorted }: Example): string {
  return [
    `${LABELS.note} ${note}`,
    `${LABELS.title} ${title}`,
    `${LABELS[kind]} ${topics.join(', ')}`,
    ...hypotheses.map((line, index) => `${index + 1}. ${line}`),
    ...(checks ?? []).map((line) => `${LABELS.check} ${line}`),
    ...(sorted ?? []).map(
      ([sentence, isFact]) => `${LABELS.sorted(sentence)} ${isFact ? 'a fact' : 'the question'}`,
    ),
  ].join('\n');
}

/** Opens every draft unchanged, so that llama.cpp reads it once, while the person types. */
export const OPENING = [
  "Each note gets four rival answers, in the note's language: those that it names or hints at, then one that it missed. No two are alike, and none repeats a fact.",
  ...EXAMPLES.map(written),
  '',
].join('\n\n');

/** A small model sometimes carries on about an example's subject instead of the person's. */
export function echoesAnExample(line: string, description: string): boolean {
  return EXAMPLES.some(({ subject }) => subject.test(line) && !subject.test(description));
}
