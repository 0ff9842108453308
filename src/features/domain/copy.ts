import { distinctName } from './distinctName';
import { TEXT_RULES } from './limits';
import type { Board } from './schema';
import type { NewBoardContext } from './seed';

function copyTitle(title: string, taken: string[]): string {
  const original = title.replace(/ \(copy( \d+)?\)$/, '');
  return distinctName(TEXT_RULES.boardTitle, original, [title, ...taken], (count) =>
    count > 1 ? ` (copy ${count})` : ' (copy)',
  );
}

/** The same reasoning as a new open board, sharing no id, and no title with those `taken`. */
export function copyBoard(
  board: Board,
  { now, newId }: NewBoardContext,
  taken: string[] = [],
): Board {
  const ids = new Map([...board.hypotheses, ...board.evidence].map(({ id }) => [id, newId()]));
  const renamed = (id: string): string => ids.get(id) ?? id;
  return {
    id: newId(),
    title: copyTitle(board.title, taken),
    question: board.question,
    origin: board.origin,
    kind: board.kind,
    description: board.description,
    exampleId: board.exampleId,
    bayesMode: false,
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
