import type { LanguageModel } from '@/features/drafting/engines/model';
import { createBoardDrafter } from '@/features/drafting/pipeline/boardDrafter';
import type { BoardToRate } from '@/features/drafting/pipeline/contract';
import { TIMEOUT_MS } from '@/features/drafting/pipeline/limits';
import { splitSentences } from '@/features/drafting/pipeline/sentences';

import type { Board, Method } from './method';
import type { Options } from './options';

const signal = new AbortController().signal;

/** A given board has no title, so its text's first sentence and last question stand for one. */
function questionIn(text: string): string {
  const [first, ...rest] = splitSentences(text);
  const last = rest.findLast(({ isQuestion }) => isQuestion);
  return [first, last]
    .flatMap((sentence) => (sentence ? [text.slice(sentence.start, sentence.end)] : []))
    .join(' ');
}

/** What the app ships. */
export function pipeline(
  model: LanguageModel,
  { seed, untimed, ratings }: Pick<Options, 'seed' | 'untimed' | 'ratings'>,
): Method {
  const drafter = createBoardDrafter(model, { seed, timeoutMs: untimed ? Infinity : TIMEOUT_MS });

  async function rated(board: BoardToRate, checks: string[]): Promise<Board> {
    const { question, hypotheses, facts } = board;
    const evidence = [...facts, ...checks];
    const rows: Board['ratings'] = hypotheses.map(() => evidence.map(() => null));
    if (ratings) {
      await drafter.suggest(board, signal, (fact, suggestions) =>
        rows.forEach((row, index) => (row[fact] = suggestions[index] ?? null)),
      );
    }
    return { title: question, hypotheses, evidence, ratings: rows };
  }

  return {
    name: 'pipeline',
    warmUp: () => drafter.prepare({ signal, onProgress: () => {} }),
    async run({ text = '', hypotheses, evidence, kind }, onReview) {
      if (hypotheses && evidence) {
        const given = { question: questionIn(text), hypotheses, facts: evidence };
        return rated({ ...given, kind: kind === 'choice' ? kind : 'question' }, []);
      }
      const draft = await drafter.draft(text, signal);
      onReview();
      const sentences = splitSentences(text);
      const facts = draft.sentences.map((index) => sentences[index]?.title ?? '');
      return rated({ ...draft, question: draft.title, facts }, draft.checks);
    },
  };
}
