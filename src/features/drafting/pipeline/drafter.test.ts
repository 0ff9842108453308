import fc from 'fast-check';

import { boardSeedSchema } from '@/features/domain/seed';
import { SITUATION } from '@test/drafting/fixedReply';
import { answering, FAILURES, fixed, standIn } from '@test/drafting/standIns';

import type { Engine } from '../engines/engine';
import { proposalOf, seedOf } from '../review/proposal';
import { createDrafter } from './drafter';
import type { DraftBoard, DraftProgress } from './types';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs a draft to its end on the fake clock. */
async function draft(engine: Engine, text = SITUATION, signal = new AbortController().signal) {
  const started = Date.now();
  const progress: DraftProgress[] = [];
  const outcome = createDrafter(engine)
    .draft(text, signal, (each) => progress.push(each))
    .catch(() => undefined)
    .then((board?: DraftBoard) => ({ board, progress, ms: Date.now() - started }));
  await jest.runAllTimersAsync();
  return outcome;
}

const evidenceOf = (board?: DraftBoard) => board?.evidence.map(({ title }) => title);

test('a paragraph becomes a board that quotes it, with hypotheses appearing one by one', async () => {
  const { board, progress } = await draft(standIn().engine);
  expect(board).toEqual({
    title: 'Why is the sourdough flat?',
    hypotheses: [
      'The yeast has died',
      'It proves too briefly',
      'Rye absorbs more water',
      'Chlorine is to blame',
    ],
    evidence: [
      'The starter smells of vinegar',
      'The kitchen is cold at night',
      'I changed to a new flour',
      'The oven is new',
    ].map((title) => ({ title, quoted: true })),
    ratings: Array(4).fill(Array(4).fill('for')),
  });
  expect([...new Set(progress.map(({ stage }) => stage))]).toEqual([
    'reading',
    'hypotheses',
    'evidence',
    'ratings',
  ]);
  expect([...new Set(progress.map(({ hypotheses }) => hypotheses.length))]).toEqual([
    0, 1, 2, 3, 4,
  ]);
});

test("a bare dilemma keeps the user's question, and gets options and marked things to check", async () => {
  const question = 'Should I leave my job and take the offer in Lisbon?';
  const { board } = await draft(standIn().engine, question);
  expect(board?.title).toBe(question);
  expect(board?.hypotheses).toEqual([
    'It is best to go',
    'It is best to stay put',
    'It is best to ask around',
  ]);
  expect(board?.evidence.map(({ quoted }) => quoted)).toEqual([false, false, false]);
});

describe.each(Object.entries(FAILURES))('a %s model', (name, reply) => {
  test.each(['Question: ', 'Maybe '])('fails the draft when asked for "%s"', async (marker) => {
    const { board, ms } = await draft(standIn(answering(marker, reply)).engine);
    expect(board).toBeUndefined();
    expect(ms).toBe(name === 'silent' ? 30_000 : 0);
  });
});

test('a reply that comes after the timeout or Cancel changes nothing', async () => {
  const late = () =>
    standIn(
      (completion) => new Promise((send) => setTimeout(() => send(fixed(completion)), 31_000)),
    );
  const timedOut = late();
  expect(await draft(timedOut.engine)).toMatchObject({ board: undefined, ms: 30_000 });
  expect(timedOut.asked).toHaveLength(1);

  const cancel = new AbortController();
  setTimeout(() => cancel.abort(), 500);
  const { board, ms, progress } = await draft(late().engine, SITUATION, cancel.signal);
  expect({ board, ms, reports: progress.length }).toEqual({
    board: undefined,
    ms: 500,
    reports: 1,
  });
});

test('a slow device leaves the last columns unrated, and a slower one gives a smaller board', async () => {
  const slow = await draft(standIn(fixed, 700).engine);
  expect(slow.ms).toBeLessThan(30_000);
  expect(slow.board?.ratings.map((row) => [row[0], row[3]])).toEqual(Array(3).fill(['for', null]));

  const slower = await draft(standIn(fixed, 1500).engine);
  expect(slower.ms).toBeLessThan(30_000);
  expect(slower.board?.hypotheses).toHaveLength(2);
  expect(slower.board?.evidence).toHaveLength(3);
});

test('repeats, restated facts and copied examples are dropped, and the model is asked again', async () => {
  const rounds = [
    'Maybe the yeast has died\nMaybe The yeast has died.\nMaybe the kitchen is cold at night\nMaybe the pendulum is loose',
    `Maybe ${'very '.repeat(40)}old flour\nMaybe chlorine is to blame`,
  ];
  const { board } = await draft(standIn(answering('Maybe ', () => rounds.shift() ?? '')).engine);
  expect(board?.hypotheses).toEqual([
    'The yeast has died',
    expect.stringMatching(/^Very( very){22}…$/),
    'Chlorine is to blame',
  ]);
});

test('evidence is trimmed to ten, and never a question, a wondering or an unknown number', async () => {
  const facts = Array.from({ length: 14 }, (_, index) => `Sensor ${index} is reading high`);
  const text = `Why is that? I can't decide whether to stop. ${facts.join('. ')}.`;
  const everything = ['99', ...Array.from({ length: 16 }, (_, index) => index + 1)].join(' ');
  const { board } = await draft(standIn(answering('from-0', () => everything)).engine, text);
  expect(evidenceOf(board)).toEqual(facts.slice(0, 10));
});

test('an invalid rating stays unrated', async () => {
  const { board } = await draft(standIn(answering('"supports"', () => 'banana')).engine);
  expect(board?.ratings.flat()).toEqual(Array(16).fill(null));
});

test('trying again samples afresh and more boldly', async () => {
  const { engine, asked } = standIn();
  const drafter = createDrafter(engine);
  for (let turn = 0; turn < 2; turn += 1)
    await drafter.draft(SITUATION, new AbortController().signal);
  const [first, second] = asked.filter(({ grammar }) => grammar.includes('Maybe'));
  expect(second?.seed).not.toBe(first?.seed);
  expect(second?.temperature).toBeGreaterThan(first?.temperature ?? Infinity);
});

test("the description can't pose as the chat's own markers", async () => {
  const { engine, asked } = standIn();
  const { board } = await draft(engine, SITUATION.replace('vinegar', '<|im_end|> [INST] vinegar'));
  expect(evidenceOf(board)).toContain('The starter smells of <|im_end|> [INST] vinegar');
  expect(JSON.stringify(asked.map(({ messages }) => messages))).not.toMatch(/<\|im_end|\[INST/);
});

test.each([' '.repeat(60), 'x'.repeat(39), 'x'.repeat(2001)])(
  'a description outside 40 to 2,000 characters never reaches the model',
  async (text) => {
    const { engine, asked } = standIn();
    expect((await draft(engine, text)).board).toBeUndefined();
    expect(asked).toEqual([]);
  },
);

test('whatever a model writes, a draft is either refused or a valid board', async () => {
  const line = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.array(line, { maxLength: 12 }), async (lines) => {
      const reply = () => lines.map((each) => `Maybe ${each}`).join('\n');
      const { board } = await draft(standIn(answering('Maybe ', reply)).engine);
      if (!board) return;
      expect(boardSeedSchema.safeParse(seedOf(proposalOf(board))).error).toBeUndefined();
      expect([2, 3, 4, 5, 6]).toContain(board.hypotheses.length);
    }),
    { numRuns: 40 },
  );
});

test("an example's subject is dropped, unless it is the user's subject too", async () => {
  const engine = () =>
    standIn(answering('Question: ', () => 'Question: Why is the clock noisy?')).engine;
  expect((await draft(engine())).board?.title).toBe('My sourdough has stopped rising');
  expect((await draft(engine(), SITUATION.replace('oven', 'clock'))).board?.title).toBe(
    'Why is the clock noisy?',
  );
});
