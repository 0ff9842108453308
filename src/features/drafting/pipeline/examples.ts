import type { DraftKind } from './contract';
import type { Rivals } from './writer';

interface Example extends Rivals {
  /** Words that give the example away. */
  subject: RegExp;
  note: string;
  checks?: string[];
  /** Sentences of the note, and what each is. */
  sorted?: [string, 'a fact' | 'the question' | 'only a guess'][];
}

// Their subjects are uncommon, so that an echo of one can be told from a real answer.
const EXAMPLES: Example[] = [
  {
    subject: /\bcoro\b|cantante|choir/i,
    note: 'viene poca gente al coro desde que ensayamos los lunes',
    title: '¿Por qué viene poca gente al coro?',
    kind: 'question',
    hypotheses: [
      'Los lunes no convienen a los cantantes',
      'La música es demasiado difícil',
      'El director del coro cae mal',
      'Se han ido a otro coro',
    ],
  },
  {
    subject: /canoe|kayak|paddl/i,
    note: 'I need to make up my mind about buying a kayak. My canoe is heavy.',
    title: 'Should I buy a kayak?',
    kind: 'choice',
    hypotheses: [
      'Buy a kayak now',
      'Keep the canoe and buy nothing',
      'Rent a kayak for one summer first',
      'Join a paddling club that lends boats',
    ],
    sorted: [['I need to make up my mind about buying a kayak', 'the question']],
    checks: ['How many days did I paddle last year?', 'Do I have room to store a kayak?'],
  },
  {
    subject: /\bclock|pendulum|mainspring/i,
    note: 'My antique clock keeps stopping. A marble rolls off its shelf. It was oiled last week. My wife suspects the children. I want some ideas before I call a repairer.',
    title: 'Why does my clock keep stopping?',
    kind: 'question',
    hypotheses: [
      'The clock is not standing level',
      'The children play with the pendulum',
      'The wrong oil has gummed up the works',
      'The mainspring is worn out',
    ],
    sorted: [
      ['My antique clock keeps stopping', 'the question'],
      ['A marble rolls off its shelf', 'a fact'],
      ['My wife suspects the children', 'only a guess'],
      ['It was oiled last week', 'a fact'],
    ],
  },
];

/** The lines of a worked example. A draft is written under the same labels. */
export const LABELS = {
  note: 'Note:',
  title: 'Question:',
  check: 'To check:',
  sorted: (sentence: string): string => `"${sentence}" is`,
};

/** What leads in to each hypothesis. Each has a part to play, so that no two come out alike. */
export const LEADS: Record<DraftKind, string[]> = {
  question: [
    'Most likely hidden cause:\n1.',
    'Rival causes:\n2.',
    '3.',
    'A quite different cause:\n4.',
  ],
  choice: [
    'Options:\n1. I could',
    'The opposite:\n2. I could',
    'A third way:\n3. I could',
    'Not yet thought of:\n4. I could',
  ],
};

/** The start of a worked example, as far as the hypotheses that it has so far. */
export function pageOf(note: string, { title, kind, hypotheses }: Rivals): string {
  const lines = hypotheses.map((line, index) => {
    const words = kind === 'choice' ? line.charAt(0).toLowerCase() + line.slice(1) : line;
    return `${LEADS[kind][index]} ${words}\n`;
  });
  return `${LABELS.note} ${note}\n${LABELS.title} ${title}\n${lines.join('')}`;
}

function written({ note, sorted = [], checks = [], ...rivals }: Example): string {
  return [
    pageOf(note, rivals),
    ...sorted.map(([words, sort]) => `${LABELS.sorted(words)} ${sort}\n`),
    ...checks.map((line) => `${LABELS.check} ${line}\n`),
    '\n',
  ].join('');
}

/** Opens every prompt unchanged, so that llama.cpp reads it once, while the person types. */
export const OPENING = `An expert gives four rival answers to each note, in its language. They include any that the note suggests. No two overlap, and none just repeats a symptom.

${EXAMPLES.map(written).join('')}`;

/** A small model sometimes carries on about an example's subject instead of the person's. */
export function echoesAnExample(line: string, description: string): boolean {
  return EXAMPLES.some(({ subject }) => subject.test(line) && !subject.test(description));
}
