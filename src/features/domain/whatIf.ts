import type { Board, Hypothesis } from './schema';
import { standingOf, type Standing } from './standing';

/** Those whom the app would name as first: the leader, all who tie, or nobody. */
export function namedFirst(standing: Standing): Hypothesis[] {
  if (standing.state === 'leader') return [standing.leader];
  return standing.state === 'tied' ? standing.level : [];
}

/**
 * Who would be named first if this evidence were set aside, or counted again when it is set aside.
 * Nothing where that is who is named now.
 */
export function firstIfToggled(board: Board, evidenceId: string): Hypothesis[] | undefined {
  const now = namedFirst(standingOf(board));
  const toggled = standingOf({
    ...board,
    // Copies, so that the tallies cached for the real rows stay.
    hypotheses: board.hypotheses.map((row) => ({ ...row })),
    evidence: board.evidence.map((item) =>
      item.id === evidenceId ? { ...item, setAside: !item.setAside || undefined } : item,
    ),
  });
  const ids = namedFirst(toggled).map(({ id }) => id);
  const then = board.hypotheses.filter(({ id }) => ids.includes(id));
  return then.length === now.length && then.every((row) => now.includes(row)) ? undefined : then;
}
