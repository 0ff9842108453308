import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import type { Cell } from '@/features/domain/cells';
import { concludeProblem } from '@/features/domain/conclusion';
import type { Board } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';

import { FooterActions } from './board/FooterActions';
import { Guidance, nextStepOf } from './board/Guidance';
import { HeaderActions } from './board/HeaderActions';
import { TitleBlock } from './board/TitleBlock';
import { Grid } from './grid/Grid';
import { countWaiting } from './rating/pass';
import type { Sheets } from './sheets';

interface MatrixPageProps {
  board: Board;
  conclusion: ReactNode;
  sheets: Sheets;
  onRateWaiting: () => void;
  onCellKey: (key: string, cell: Cell) => boolean;
}

/** All that lies under the sheets: the header, the grid and the footer. */
export function MatrixPage({
  board,
  conclusion,
  sheets,
  onRateWaiting,
  onCellKey,
}: MatrixPageProps): ReactNode {
  const words = useWords();
  const { open } = sheets;
  const readOnly = board.conclusion !== undefined;
  const nextStep = nextStepOf(board);
  const begun = board.hypotheses.length > 0;
  const problem = concludeProblem(board);
  const waiting = countWaiting(board);
  const title = <TitleBlock board={board} conclusion={conclusion} open={open} />;
  const guidance = nextStep && <Guidance step={nextStep} begun={begun} />;

  return (
    <Screen
      title={words.Matrix}
      scroll={false}
      wide
      actions={<HeaderActions boardId={board.id} {...{ readOnly, problem, open }} />}
      footer={!readOnly && <FooterActions {...{ nextStep, waiting, onRateWaiting, open }} />}
    >
      {begun || board.evidence.length > 0 ? (
        <Grid board={board} above={title} below={guidance} sheets={sheets} onCellKey={onCellKey} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
          {title}
          {guidance}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
