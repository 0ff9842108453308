import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { useTextScale } from '@/components/platform/textSize';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Cell } from '@/features/domain/cells';
import type { Board } from '@/features/domain/schema';
import type { OnTurn } from '@/features/ratings/PromptScroll';
import { describeSuggestion } from '@/features/ratings/RatingPrompt';
import { describeSource } from '@/features/vocabulary/describeSource';
import { useToday } from '@/utils/useToday';

import { UNDO_KEY } from '../keys/keyMeanings';
import { useKeys } from '../keys/useKeys';
import { Live } from '../Live';
import type { Matrix, MatrixState } from '../matrixStore';
import { FalsifierBox, falsifierStage } from './FalsifierBox';
import { NotedSheet } from './NotedSheet';
import type { Move } from './pass';
import { passActions, passIn } from './passActions';
import { PassHeader } from './PassHeader';
import { promptHeight } from './promptHeight';
import { hasUnsavedNote } from './useRatingNote';
import { suggestionIn, useSuggestion } from './useSuggestion';

const ARROWS: Record<string, Move> = {
  ArrowRight: 'on',
  ArrowDown: 'on',
  ArrowLeft: 'back',
  ArrowUp: 'back',
};

/**
 * The rating sheet, moving on to the next waiting cell after each tap. Its words follow the pass
 * by themselves, and the sheet renders only for a cell that has a note or the person's own rating.
 */
export function PassSheet({ matrix }: { matrix: Matrix }): ReactNode {
  const { boardId } = matrix;
  const today = useToday();
  const [actions] = useState(() => passActions(matrix));
  const kind = useStore(matrix, ({ board }) => board.kind);
  const savedNote = useStore(matrix, ({ facts }) => facts?.note);
  const [asked, setAsked] = useState<Cell>();
  const noteCell = useStore(matrix, ({ cell, facts }) => {
    const shown = cell && (cell === asked || facts?.note || hasUnsavedNote(boardId, cell));
    return shown ? cell : undefined;
  });

  const rating = useStore(matrix, ({ facts }) =>
    facts?.rating?.suggested && !noteCell ? undefined : facts?.rating,
  );
  const suggestion = useSuggestion(matrix);

  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const cells = useStore(matrix, (state) => passIn(state)?.cells);
  // The compiler does not memoise a number, and this one reads every title.
  const height = useMemo(
    () => promptHeight(matrix.getState().board, cells ?? [], width, scale),
    [matrix, cells, width, scale],
  );
  const onCell: OnTurn = (listener) =>
    matrix.subscribe((state, before) => state.cell !== before.cell && listener());
  const onEvidence: OnTurn = (listener) =>
    matrix.subscribe(
      ({ cell }, before) => cell?.evidenceId !== before.cell?.evidenceId && listener(),
    );

  useKeys('sheet', (key) => {
    const arrow = ARROWS[key];
    if (arrow) actions.move(arrow);
    if (key === UNDO_KEY) actions.takeBack();
    return arrow !== undefined || key === UNDO_KEY;
  });

  const source = ({ facts }: MatrixState): string | undefined =>
    facts && describeSource(facts.evidence, today);
  return (
    <NotedSheet
      {...{ boardId, kind, rating, noteCell, savedNote }}
      header={<PassHeader matrix={matrix} onUndo={actions.takeBack} />}
      suggestion={rating ? undefined : suggestion}
      paging={{ height, onCell, onEvidence }}
      evidence={<Live matrix={matrix} text={({ facts }) => facts?.evidence.title} />}
      source={<Live matrix={matrix} text={source} />}
      hypothesis={<HypothesisTitle matrix={matrix} />}
      falsifier={(rate) => (
        <PassFalsifier
          onTurn={onCell}
          matrix={matrix}
          kind={kind}
          onLink={actions.link}
          onRateStronglyAgainst={() => rate('strongAgainst')}
        />
      )}
      actions={<Button testID="rate-skip" label="Skip" onPress={() => actions.move('on')} />}
      onShowNote={() => setAsked(matrix.getState().cell)}
      onRate={actions.rate}
      onSaveNote={actions.saveNote}
      onClose={() => matrix.sheets.open(undefined)}
    />
  );
}

/** It also has each new cell read aloud. */
function HypothesisTitle({ matrix }: { matrix: Matrix }): ReactNode {
  const title = useStore(matrix, ({ facts }) => facts?.hypothesis.title);
  const evidence = useStore(matrix, ({ facts }) => facts?.evidence.title);
  const suggested = useStore(matrix, suggestionIn);
  const offer = suggested ? `. ${describeSuggestion(suggested, true)}` : '';
  useAnnouncement(title && `${title}, ${evidence}${offer}`);
  return title;
}

interface PassFalsifierProps {
  matrix: Matrix;
  kind: Board['kind'];
  onLink: (linked: boolean) => void;
  onRateStronglyAgainst: () => void;
  onTurn: OnTurn;
}

function PassFalsifier({ matrix, ...box }: PassFalsifierProps): ReactNode {
  const stage = useStore(matrix, ({ facts }) => facts && falsifierStage(facts));
  const text = <Live matrix={matrix} text={({ facts }) => facts?.hypothesis.falsifier} />;
  return stage && <FalsifierBox stage={stage} text={text} {...box} />;
}
