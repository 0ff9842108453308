import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { concludeProblem } from '@/features/journal/conclusion';
import type { Board } from '@/features/journal/schema';
import { useCanStep } from '@/features/store/useBoard';
import { useWords } from '@/features/vocabulary/useWords';
import { useLatest } from '@/utils/useLatest';

import { FooterActions } from './board/FooterActions';
import { Guidance, nextStepOf } from './board/Guidance';
import { HeaderActions } from './board/HeaderActions';
import { redoAloud, undoAloud } from './board/history';
import { TitleBlock } from './board/TitleBlock';
import { Grid } from './grid/Grid';
import { REDO_KEYS, UNDO_KEY } from './keys/keyMeanings';
import { useCellKeys } from './keys/useCellKeys';
import { useKeys } from './keys/useKeys';
import { countWaiting, startPass } from './rating/pass';
import { SheetHost } from './SheetHost';
import { cellBeingRated, type MatrixSheet } from './sheets';

interface MatrixScreenProps {
  board: Board;
  /** Shown above the grid once the board is concluded. */
  conclusion: ReactNode;
}

/** The board as it last was while `holding` was false. */
function useSettled(board: Board, holding: boolean): Board {
  const [settled, setSettled] = useState(board);
  if (!holding && settled !== board) setSettled(board);
  return holding ? settled : board;
}

export function MatrixScreen({ board, conclusion }: MatrixScreenProps): ReactNode {
  const words = useWords();
  const focused = useIsFocused();
  const [sheet, open] = useState<MatrixSheet>();
  const cellKeys = useCellKeys(board.id);
  const current = cellBeingRated(sheet);
  const settled = useSettled(board, current !== undefined || cellKeys.rating);

  const canUndo = useCanStep(board.id, 'past');
  const canRedo = useCanStep(board.id, 'future');
  const rateWaiting = useLatest(() => open({ on: 'pass', pass: startPass(board) }));
  useKeys((key) => {
    const undoing = canUndo && key === UNDO_KEY;
    const redoing = canRedo && REDO_KEYS.includes(key);
    if (sheet || !focused || !(undoing || redoing)) return false;
    cellKeys.settle();
    (undoing ? undoAloud : redoAloud)(board.id);
    return true;
  });

  const readOnly = board.conclusion !== undefined;
  const nextStep = nextStepOf(board);
  const begun = board.hypotheses.length > 0;
  const problem = concludeProblem(settled);
  // The count is behind the sheet while cells are being rated.
  const waiting = countWaiting(settled);
  const title = <TitleBlock board={settled} conclusion={readOnly && conclusion} open={open} />;
  const guidance = nextStep && <Guidance step={nextStep} begun={begun} />;

  return (
    <Screen
      title={words.Matrix}
      scroll={false}
      wide
      actions={<HeaderActions boardId={board.id} {...{ readOnly, problem, open }} />}
      footer={
        !readOnly && <FooterActions onRateWaiting={rateWaiting} {...{ nextStep, waiting, open }} />
      }
    >
      {begun || board.evidence.length > 0 ? (
        <Grid
          board={board}
          settled={settled}
          current={current}
          followEnd={sheet?.on === 'board' && sheet.kind === 'addEvidence'}
          above={title}
          below={guidance}
          open={open}
          onCellKey={cellKeys.onCellKey}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
          {title}
          {guidance}
        </ScrollView>
      )}
      {sheet && <SheetHost board={board} sheet={sheet} open={open} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
