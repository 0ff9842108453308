import { grammarEngine } from '@/features/drafting/engines/grammarEngine';
import { splitClauses } from '@/features/drafting/pipeline/clauses';
import { converse } from '@/features/drafting/pipeline/conversation';
import { createDrafter } from '@/features/drafting/pipeline/drafter';
import { frameQuestion } from '@/features/drafting/pipeline/frame';
import { rateCells } from '@/features/drafting/pipeline/ratings';
import { warmUp } from '@/features/drafting/pipeline/warmUp';

import { NEVER_ABORTED, type Method, type MethodSetup } from './method';

/** What the app ships. With `rows` it rates a row at a time, as it does on Apple's model. */
export function pipeline({ model, seed, timeoutMs }: MethodSetup, rows: boolean): Method {
  const engine = { ...grammarEngine(model), cachesPrompt: !rows };
  const drafter = createDrafter(engine, { seed, timeoutMs });
  return {
    name: 'pipeline',
    warmUp: () => warmUp(grammarEngine(model), { signal: NEVER_ABORTED, onProgress: () => {} }),
    draft: (text) => drafter.draft(text, NEVER_ABORTED),
    async rate(text, { hypotheses, evidence }) {
      const talk = converse(engine, { signal: NEVER_ABORTED, seed, timeoutMs: Infinity });
      await frameQuestion(talk, splitClauses(text));
      return rateCells(talk, hypotheses, evidence, () => {});
    },
  };
}
