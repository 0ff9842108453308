import type { CompletionParams } from 'llama.rn';

import { fixedReply, SITUATION } from '@test/drafting/fixedReply';

import { createDrafter } from '../pipeline/drafter';
import { appleEngine, type AppleModel } from './apple';
import type { Question } from './engine';
import { grammarFor, readItems } from './grammar';
import { grammarEngine } from './grammarEngine';
import { loadLlama, type Llama } from './llama';

const signal = new AbortController().signal;

test('a grammar allows exactly the reply that was asked for', () => {
  expect(grammarFor({ kind: 'lines', count: 2, lead: 'Maybe ', maxLength: 26 })).toBe(
    'root ::= line "\\n" line\nline ::= "Maybe " [^\\n]{6,20}',
  );
  expect(grammarFor({ kind: 'numbers', options: [2, 5], max: 10 })).toBe(
    'root ::= from-0\nfrom-0 ::= "2" (" " from-1)? | from-1\nfrom-1 ::= "5"',
  );
});

test('a word is known by its first token, and a number only once it is whole', () => {
  expect(
    readItems({ kind: 'words', count: 1, options: ['weakens', 'refutes'] }, 'ref', false),
  ).toEqual(['refutes']);
  expect(readItems({ kind: 'numbers', options: [1, 3, 12], max: 10 }, '3 1', true)).toEqual(['3']);
});

describe('llama.rn', () => {
  /** Like the real context, it refuses a second completion, and is slow to stop. */
  async function load() {
    const calls: CompletionParams[] = [];
    let busy = false;
    const llama = {
      getFormattedChat: jest.fn(async (messages) => ({ prompt: JSON.stringify(messages) })),
      async completion(params, onToken) {
        if (busy) throw new Error('Context is busy');
        busy = true;
        calls.push(params);
        const text = fixedReply(params.grammar ?? '');
        onToken({ token: text });
        await new Promise(setImmediate);
        busy = false;
        return { text };
      },
      stopCompletion: jest.fn(),
      release: jest.fn(async () => {}),
    } satisfies Llama;
    const onProgress = jest.fn();
    const model = await loadLlama(async (_, report) => (report(50), llama), 'file:///m.gguf', {
      onProgress,
    });
    return { engine: grammarEngine(model), llama, calls, onProgress };
  }

  it('drafts under its own grammar with thinking off', async () => {
    const { engine, llama, calls, onProgress } = await load();
    expect((await createDrafter(engine).draft(SITUATION, signal)).hypotheses).toHaveLength(4);
    expect(onProgress).toHaveBeenCalledWith(0.5);
    expect(llama.getFormattedChat).toHaveBeenCalledWith(expect.any(Array), undefined, {
      jinja: true,
      enable_thinking: false,
    });
    expect(calls.filter(({ grammar, messages }) => !grammar || messages)).toEqual([]);
    expect(llama.stopCompletion).not.toHaveBeenCalled();
  });

  it('stops on Cancel, and waits for the stop before the next question', async () => {
    const { engine, llama } = await load();
    const reply = { kind: 'lines', count: 4, lead: 'Maybe ', maxLength: 120 } as const;
    const question: Question = { messages: [], reply, temperature: 0, seed: 1 };
    const cancel = new AbortController();
    void engine.ask(question, cancel.signal, () => cancel.abort());
    expect(await engine.ask(question, signal, () => {})).toHaveLength(4);
    expect(llama.stopCompletion).toHaveBeenCalledTimes(1);
  });
});

describe("Apple's model", () => {
  const draftWith = (generateText: AppleModel['generateText']) =>
    createDrafter(appleEngine({ isAvailable: () => true, generateText })).draft(SITUATION, signal);

  it('drafts through one-property schemas, rating a row at a time', async () => {
    const row = ['refutes', 'neutral', 'confirms'];
    const replies = [
      ['Why is it flat?'],
      ['The yeast died', 'Maybe it proves briefly', 'Rye drinks more'],
      ['2', '3', '4'],
      row,
      row,
      row,
    ];
    const generateText = jest.fn<
      ReturnType<AppleModel['generateText']>,
      Parameters<AppleModel['generateText']>
    >(async () => [{ type: 'text', text: JSON.stringify({ answers: replies.shift() }) }]);
    expect(await draftWith(generateText)).toMatchObject({
      title: 'Why is it flat?',
      hypotheses: ['The yeast died', 'It proves briefly', 'Rye drinks more'],
      ratings: Array(3).fill(['strongAgainst', 'neutral', 'strongFor']),
    });
    const options = generateText.mock.calls.map(([, each]) => each);
    expect(options[1]).toMatchObject({ topK: 40, temperature: 0.3 });
    expect(options[3]).not.toHaveProperty('topK');
    expect(options[3]?.schema).toMatchObject({
      title: 'Reply',
      required: ['answers'],
      properties: {
        answers: { minItems: 3, maxItems: 3, items: { enum: expect.arrayContaining(row) } },
      },
    });
    // The native side refuses anything else.
    expect(generateText.mock.calls.map(([messages]) => messages.at(-1)?.role)).toEqual(
      Array(6).fill('user'),
    );
  });

  it('fails the draft on a guardrail refusal or a reply outside the schema', async () => {
    await expect(
      draftWith(() => Promise.reject(new Error('Detected content likely to be unsafe'))),
    ).rejects.toThrow();
    await expect(
      draftWith(async () => [{ type: 'text', text: 'Sorry, I cannot.' }]),
    ).rejects.toThrow();
  });
});
