import { falsifyingEvidence, hypothesisOf, isActive } from '@/features/domain/board';
import type { Board, Evidence, Hypothesis } from '@/features/domain/schema';
import { listOf, quoted } from '@/utils/text';

/** All that deleting a hypothesis would take. */
export function hypothesisLosses(board: Board, hypothesis: Hypothesis): string {
  const { id, title, notes, ratingNotes, falsifier, steelMan } = hypothesis;
  const written = [
    'its ratings',
    (notes || ratingNotes) && 'your notes',
    (falsifier || falsifyingEvidence(board, id).length > 0) && 'its falsifier',
    steelMan && 'the steel-man that you wrote for it',
  ].flatMap((loss) => loss || []);
  const gone = `${quoted(title)} will be erased, with ${listOf(written)}.`;
  return isActive(hypothesis) ? `${gone} Rule it out instead to keep it on record.` : gone;
}

/** All that deleting a piece of evidence would take. */
export function evidenceLosses(board: Board, evidence: Evidence): string {
  const hasNotes = board.hypotheses.some(({ ratingNotes }) => ratingNotes?.[evidence.id]);
  const gone = `${quoted(evidence.title)} will be erased, with its ratings${hasNotes ? ' and their notes' : ''}.`;
  const unseen = evidence.falsifiesHypothesisIds
    .filter((id) => falsifyingEvidence(board, id).length === 1)
    .map((id) => quoted(hypothesisOf(board, id).title));
  if (unseen.length === 0) return gone;
  return `${gone} It is the falsifier for ${listOf(unseen)}, which will no longer read “observed”.`;
}
