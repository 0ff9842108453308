import type { CompletionParams, ContextParams, NativeCompletionTokenProb } from 'llama.rn';

import { fixedOdds, fixedText, SITUATION } from '@test/drafting/fixedReply';

import { createBoardDrafter } from '../pipeline/boardDrafter';
import type { BoardDrafter, BoardToRate, Suggestions } from '../pipeline/contract';
import { appleModel, type AppleModule } from './appleModel';
import { loadLlamaModel, type Llama } from './llamaModel';

const signal = new AbortController().signal;
const BOARD: BoardToRate = {
  question: 'Why is it flat?',
  kind: 'question',
  hypotheses: ['The starter has died', 'The oven leaks'],
  facts: ['The starter smells', 'The oven is new', 'It is May'],
};
const COLUMNS = [
  ['for', null],
  [null, 'against'],
  [null, null],
];

async function columnsFrom(drafter: BoardDrafter) {
  const columns: Suggestions[] = [];
  await drafter.suggest(BOARD, signal, (fact, suggestions) => (columns[fact] = suggestions));
  return columns;
}

describe('llama.rn', () => {
  /** Like the real context, it is slow to stop, keeps its settings and never clears its odds. */
  async function load() {
    const state = { busy: false, broken: false, stops: 0 };
    const calls: CompletionParams[] = [];
    const completion_probabilities: NativeCompletionTokenProb[] = [];
    const llama: Llama = {
      async completion(params) {
        if (state.busy) throw new Error('Context is busy');
        const { prompt = '', n_probs } = params;
        const stops = state.stops;
        calls.push({ ...calls.at(-1), ...params });
        state.busy = true;
        await new Promise(setImmediate);
        state.busy = false;
        const none = { text: '', stopped_eos: false, stopped_limit: 0, stopped_word: '' };
        if (state.broken || state.stops > stops) return { ...none, completion_probabilities };
        if (!n_probs) return { ...none, text: fixedText(prompt), stopped_word: '\n' };
        const probs = fixedOdds(prompt).map((each) => ({
          tok_str: each.token,
          prob: each.probability,
        }));
        completion_probabilities.push({ content: '', probs });
        return { ...none, stopped_limit: 1, completion_probabilities };
      },
      stopCompletion: () => (state.stops += 1),
      release: async () => {},
    };
    const init = jest.fn(async (_: ContextParams, report: (percent: number) => void) => {
      report(50);
      return llama;
    });
    const onProgress = jest.fn();
    const drafter = createBoardDrafter(
      await loadLlamaModel(init, 'file:///m.gguf', { onProgress }),
    );
    return { drafter, state, calls, init, onProgress };
  }

  it("rates from each call's own odds, and neither kind of call inherits the other's sampling", async () => {
    const { drafter, calls, onProgress } = await load();
    expect(onProgress).toHaveBeenCalledWith(0.5);
    expect(await columnsFrom(drafter)).toEqual(COLUMNS);
    expect(calls.at(-1)).toMatchObject({ n_predict: 1, temperature: 1, top_p: 1, min_p: 0 });
    expect((await drafter.draft(SITUATION, signal)).hypotheses).toHaveLength(4);
    expect(calls.findLast(({ prompt }) => prompt?.endsWith('4.'))).toMatchObject({
      n_probs: 0,
      top_p: 0.95,
      stop: ['\n'],
    });
  });

  it('stops on Cancel within a small batch, and waits for the stop before the next call', async () => {
    const { drafter, state, init } = await load();
    const cancel = new AbortController();
    const cancelled = drafter.draft(SITUATION, cancel.signal);
    while (!state.busy) await Promise.resolve();
    cancel.abort();
    await expect(cancelled).rejects.toThrow();
    expect((await drafter.draft(SITUATION, signal)).hypotheses).toHaveLength(4);
    expect(state.stops).toBe(1);
    expect(init.mock.calls[0]?.[0].n_batch).toBe(32);
  });

  it('takes a context broken in the background for a failure, and never reuses old odds', async () => {
    const { drafter, state } = await load();
    const onFact = jest.fn(() => (state.broken = true));
    await expect(drafter.suggest(BOARD, signal, onFact)).rejects.toThrow('stopped short');
    expect(onFact).toHaveBeenCalledTimes(1);
    await expect(drafter.draft(SITUATION, signal)).rejects.toThrow('stopped short');
    expect(await drafter.isSound()).toBe(false);
  });
});

describe("Apple's model", () => {
  type Generate = AppleModule['generateText'];
  const drafterOn = (generateText: Generate) =>
    createBoardDrafter(appleModel({ isAvailable: () => true, generateText }));
  const answering = (...replies: string[][]) =>
    jest.fn<ReturnType<Generate>, Parameters<Generate>>(async () => [
      { type: 'text', text: JSON.stringify({ answers: replies.shift() }) },
    ]);

  it('drafts through one-property schemas', async () => {
    const hypotheses = ['The yeast died', 'It proves briefly', 'Rye drinks more', 'Chlorine'];
    const generate = answering(
      ['Why is it flat?'],
      hypotheses.slice(0, 3),
      ['no fact'],
      hypotheses.slice(3),
    );
    expect(await drafterOn(generate).draft(SITUATION, signal)).toEqual({
      title: 'Why is it flat?',
      kind: 'question',
      hypotheses,
      sentences: [1, 2, 3, 4],
      checks: [],
    });
    expect(generate.mock.calls[1]?.[1]).toMatchObject({
      topK: 40,
      schema: { required: ['answers'], properties: { answers: { minItems: 3, maxItems: 3 } } },
    });
    // The native side refuses anything else.
    expect(generate.mock.calls.map(([messages]) => messages.at(-1)?.role)).toEqual(
      Array(4).fill('user'),
    );
  });

  it('rates by one pick a fact, which may be none', async () => {
    const picks = [
      'Points to: The starter has died',
      'Rules out: The oven leaks',
      'Has nothing to do with any of them',
    ];
    const generate = answering(...picks.map((pick) => [pick]));
    expect(await columnsFrom(drafterOn(generate))).toEqual(COLUMNS);
    expect(generate.mock.calls[0]?.[1]).toMatchObject({
      schema: { properties: { answers: { items: { enum: expect.arrayContaining(picks) } } } },
    });
  });

  it('fails the draft on a guardrail refusal or a reply outside the schema', async () => {
    const refusing = drafterOn(() => Promise.reject(new Error('Likely to be unsafe')));
    await expect(refusing.draft(SITUATION, signal)).rejects.toThrow();
    const chatty = drafterOn(async () => [{ type: 'text', text: 'Sorry, I cannot.' }]);
    await expect(chatty.draft(SITUATION, signal)).rejects.toThrow();
  });
});
