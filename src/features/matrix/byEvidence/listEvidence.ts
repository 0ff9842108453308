import type { Board, Evidence } from '@/features/domain/schema';
import { mostTellingFirst } from '@/features/domain/telling';
import { foldText } from '@/utils/text';

interface Listed {
  id: string;
  item: Evidence;
  column: number;
}

export function tellingOrder(board: Board): string[] {
  return mostTellingFirst(board).flatMap((column) => board.evidence[column]?.id ?? []);
}

/**
 * The evidence whose title or source has every word of `query`. It comes in `order`, which lists
 * ids, and what that leaves out follows in the order added.
 */
export function listEvidence(
  evidence: Evidence[],
  order: string[] | undefined,
  query: string,
): Listed[] {
  const wanted = foldText(query).split(/\s+/).filter(Boolean);
  const matches = ({ item: { title, source = '' } }: Listed): boolean => {
    const text = foldText(`${title} ${source}`);
    return wanted.every((word) => text.includes(word));
  };
  const places = new Map(order?.map((id, place) => [id, place]));
  const placeOf = ({ id, column }: Listed): number => places.get(id) ?? places.size + column;
  const all = evidence.map((item, column) => ({ id: item.id, item, column }));
  return (wanted.length > 0 ? all.filter(matches) : all).sort((a, b) => placeOf(a) - placeOf(b));
}
