import { size, space, typeScale } from '@/components/theme';
import type { Cell } from '@/features/domain/cells';
import { falsifierState } from '@/features/domain/falsifiers';
import type { Board } from '@/features/domain/schema';
import { tallyOf } from '@/features/domain/scores';
import { LARGEST_LABEL_SCALE, leastTitleHeight } from '@/features/ratings/sheetRoom';
import { kindWords } from '@/features/vocabulary/kindWords';

import { estimateLines } from '../estimateLines';

const { heading, small } = typeScale;
/** The falsifier's box: its margin, padding and border, and the width that its button takes. */
const BOX = { height: 30, button: 130 };

/** Room for the longest of these cells' prompts, so that the choices hold still from one to the next. */
export function promptHeight(
  board: Board,
  cells: readonly Cell[],
  screenWidth: number,
  scale: number,
): number {
  const width = Math.min(screenWidth, size.column) - 2 * space.lg;
  const labelHeight = small.line * Math.min(scale, LARGEST_LABEL_SCALE) + space.md;
  const heightOf = (text: string, type: { size: number; line: number }, room = width): number =>
    text ? estimateLines(text, type.size * scale, room) * type.line * scale : 0;
  const titleOf = (title: string): number =>
    Math.max(heightOf(title, heading), leastTitleHeight(scale));
  const boxOf = (falsifier: string): number =>
    BOX.height +
    Math.max(
      heightOf(`${kindWords(board.kind).wrongIf}: ${falsifier}`, small, width - BOX.button),
      size.target + space.xs + small.line * scale,
    );

  const columns = new Map(
    board.evidence.map(({ id, title, source = '', observedAt = '' }) => [
      id,
      titleOf(title) + heightOf(source + observedAt, small),
    ]),
  );
  const rows = new Map(
    board.hypotheses.map((row) => {
      const box = falsifierState(board, row) === 'notSet' ? 0 : boxOf(row.falsifier ?? '');
      const suggestion = tallyOf(board, row).suggested > 0 ? labelHeight - space.md : 0;
      return [row.id, titleOf(row.title) + box + suggestion];
    }),
  );
  const tallest = cells.reduce(
    (most, { hypothesisId, evidenceId }) =>
      Math.max(most, (rows.get(hypothesisId) ?? 0) + (columns.get(evidenceId) ?? 0)),
    0,
  );
  return Math.ceil(tallest + 2 * labelHeight);
}
