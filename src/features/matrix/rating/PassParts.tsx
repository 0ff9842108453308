import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FixedBox } from '@/components/platform/FixedBox';
import { useTextScale } from '@/components/platform/textSize';
import { ProgressBar } from '@/components/ProgressBar';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { typeScale } from '@/components/theme';
import { columnOf } from '@/features/domain/board';
import type { Cell } from '@/features/domain/cells';
import type { Rating } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';
import { formatCount } from '@/utils/text';

import { cellBeingRated, type Sheets } from '../sheets';
import { cellFacts } from './cellFacts';
import type { Pass } from './pass';
import { RatingPrompt, usePromptHeight } from './RatingPrompt';

const PROGRESS = { line: typeScale.small.line, gapAndBar: 8 };

interface PartProps {
  board: Board;
  sheets: Sheets;
}

interface PassTextProps {
  sheets: Sheets;
  text: (cell: Cell, pass: Pass) => string;
}

/** Words that follow the pass from cell to cell, so that the sheet around them need not render. */
function PassText({ sheets, text }: PassTextProps): ReactNode {
  return useStore(sheets, (sheet) => {
    const cell = cellBeingRated(sheet);
    return cell && sheet?.on === 'pass' ? text(cell, sheet.pass) : '';
  });
}

export function PassPrompt({
  board,
  sheets,
  rating,
}: PartProps & { rating: Rating | undefined }): ReactNode {
  const height = usePromptHeight(board);
  return (
    <FixedBox height={height}>
      <RatingPrompt
        hypothesis={<PassText sheets={sheets} text={(cell) => cellFacts(board, cell).hypothesis} />}
        evidence={<PassText sheets={sheets} text={(cell) => cellFacts(board, cell).evidence} />}
        rating={rating}
        height={height}
      />
    </FixedBox>
  );
}

export function PassProgress({ board, sheets }: PartProps): ReactNode {
  const words = useWords();
  const height = Math.ceil(PROGRESS.line * useTextScale()) + PROGRESS.gapAndBar;
  const place = ({ evidenceId }: Cell, { cells, position }: Pass): string =>
    `${formatCount(cells.length - position)} left · ${words.Evidence} ${columnOf(board, evidenceId) + 1} of ${board.evidence.length}`;
  return (
    <Column fill>
      <FixedBox height={height}>
        <Column gap="xs">
          <Text testID="pass-progress" variant="small" tone="muted" numberOfLines={1}>
            <PassText sheets={sheets} text={place} />
          </Text>
          <CellsDone sheets={sheets} />
        </Column>
      </FixedBox>
    </Column>
  );
}

function CellsDone({ sheets }: { sheets: Sheets }): ReactNode {
  const done = useStore(sheets, (sheet) =>
    sheet?.on === 'pass' ? sheet.pass.position / sheet.pass.cells.length : 1,
  );
  return <ProgressBar label="Cells done" value={done} />;
}
