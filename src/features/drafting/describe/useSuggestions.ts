import { useEffect, useState } from 'react';

import { useLatest } from '@/utils/useLatest';

import type { BoardDrafter } from '../pipeline/contract';
import { nextRequest, withSuggestions } from '../review/suggestions';
import type { SuggestionState } from '../review/SuggestionStatus';
import type { ReviewControl } from '../review/useReview';

/** Has suggestions arrive in the review for as long as it is `allowed`. */
export function useSuggestions(
  { form, receive }: ReviewControl,
  suggest: BoardDrafter['suggest'],
  allowed: boolean,
): Pick<SuggestionState, 'status' | 'done' | 'retry'> {
  const { proposal } = form.values;
  const request = allowed && proposal ? nextRequest(proposal) : undefined;
  const [round, setRound] = useState(0);
  const [stopped, setStopped] = useState(false);
  const [done, setDone] = useState(0);

  // Edits don't restart a round, since its answers find their cells by id.
  const ask = useLatest(async (signal: AbortSignal) => {
    if (!request) return;
    await suggest(
      request.board,
      signal,
      (fact, suggestions) =>
        receive((latest) => withSuggestions(latest, request, fact, suggestions)),
      setDone,
    );
  });

  const kind = request?.board.kind;
  useEffect(() => {
    if (!kind) return undefined;
    const run = new AbortController();
    ask(run.signal).then(
      // Another round takes any sentence that was added meanwhile.
      () => run.signal.aborted || setRound(round + 1),
      () => run.signal.aborted || setStopped(true),
    );
    return () => {
      run.abort();
      setStopped(false);
      setDone(0);
    };
  }, [ask, kind, round]);

  const status = stopped ? 'stopped' : 'running';
  return { status: request ? status : 'idle', done, retry: () => setRound(round + 1) };
}
