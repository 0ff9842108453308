import { unlessAborted } from '@/utils/abort';

import type { Engine, Loading, Message } from '../engines/engine';
import { PREAMBLE } from './preamble';
import { ASK, KINDS } from './prompts';

const STEPS = 6;

/**
 * Has the model read the worked examples, so that a draft's 30 s go on the draft. It reads them in
 * steps, since the engines report no progress within a prompt.
 */
export async function warmUp(engine: Engine, { signal, onProgress }: Loading): Promise<void> {
  if (!engine.cachesPrompt) return;
  const exchanges = (PREAMBLE.length - 1) / 2;
  for (let step = 1; step <= STEPS; step += 1) {
    const read = PREAMBLE.slice(0, 1 + 2 * Math.ceil((exchanges * step) / STEPS));
    const messages: Message[] = [...read, { role: 'user', content: ASK.kind }];
    const reply = { kind: 'words', count: 1, options: KINDS } as const;
    const question = { messages, reply, temperature: 0, seed: 0 };
    await unlessAborted(
      engine.ask(question, signal, () => {}),
      signal,
    );
    onProgress(step / STEPS);
  }
}
