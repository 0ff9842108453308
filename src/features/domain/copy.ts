import { TEXT_RULES, textProblem } from './limits';
import type { Board } from './schema';
import type { NewBoardContext } from './seed';

/** The same reasoning as a new open board, sharing no id with the original. */
export function copyBoard(board: Board, { now, newId, bayesMode }: NewBoardContext): Board {
  const ids = new Map([...board.hypotheses, ...board.evidence].map(({ id }) => [id, newId()]));
  const renamed = (id: string): string => ids.get(id) ?? id;
  const title = `${board.title} (copy)`;
  return {
    id: newId(),
    title: textProblem(TEXT_RULES.boardTitle, title) ? board.title : title,
    question: board.question,
    origin: board.origin,
    kind: board.kind,
    description: board.description,
    bayesMode,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    hypotheses: board.hypotheses.map((hypothesis) => ({
      ...hypothesis,
      id: renamed(hypothesis.id),
      ratingNotes:
        hypothesis.ratingNotes &&
        Object.fromEntries(
          Object.entries(hypothesis.ratingNotes).map(([id, note]) => [renamed(id), note]),
        ),
    })),
    evidence: board.evidence.map((item) => ({
      ...item,
      id: renamed(item.id),
      falsifiesHypothesisIds: item.falsifiesHypothesisIds.map(renamed),
    })),
  };
}
