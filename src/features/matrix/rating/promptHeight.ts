import { size, space, typeScale } from '@/components/theme';
import type { Board } from '@/features/domain/schema';
import { tallyOf } from '@/features/domain/scores';
import { LARGEST_LABEL_SCALE } from '@/features/ratings/sheetRoom';

import { estimateLines } from '../estimateLines';

const { heading, small } = typeScale;
/** The falsifier's box: its margin, padding and border, and the width that its button takes. */
const BOX = { height: 30, button: 130 };

/** Room for a board's longest texts, so that the choices hold still from cell to cell. */
export function promptHeight(board: Board, screenWidth: number, scale: number): number {
  const { hypotheses, evidence } = board;
  const width = Math.min(screenWidth, size.column) - 2 * space.lg;
  const labelScale = Math.min(scale, LARGEST_LABEL_SCALE);
  const heightOf = (
    text: string | undefined,
    type: typeof heading | typeof small,
    room = width,
  ): number => (text ? estimateLines(text, type.size * scale, room) * type.line * scale : 0);

  const evidenceHeights = evidence.map(
    ({ title, source, observedAt }) =>
      heightOf(title, heading) + heightOf((source ?? '') + (observedAt ?? ''), small),
  );
  const hypothesisHeights = hypotheses.map(({ title, falsifier }) => {
    const words = heightOf(
      falsifier && `The wrong choice if: ${falsifier}`,
      small,
      width - BOX.button,
    );
    const box = words && BOX.height + Math.max(words, size.target + space.xs + small.line * scale);
    return heightOf(title, heading) + box;
  });
  const suggests = hypotheses.some((row) => tallyOf(board, row).suggested > 0);
  const labels = (suggests ? 3 : 2) * (small.line * labelScale + space.md) - space.md;
  return Math.ceil(Math.max(...evidenceHeights) + Math.max(...hypothesisHeights) + labels);
}
