import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { clearCell, noteCell, rateCell, type Cell } from '@/features/domain/cells';
import { setFalsifierLink } from '@/features/domain/falsifiers';
import { RatingPrompt } from '@/features/ratings/RatingPrompt';
import { LARGEST_LABEL_SCALE } from '@/features/ratings/sheetRoom';
import { editAtOnce, type Edit } from '@/features/store/edits';
import { describeRating } from '@/features/vocabulary/describeRating';
import { describeSource } from '@/features/vocabulary/describeSource';
import { kindWords } from '@/features/vocabulary/kindWords';
import { useWords } from '@/features/vocabulary/useWords';
import { useToday } from '@/utils/useToday';

import { Fact } from '../details/Fact';
import type { BoardSheetProps } from '../sheets';
import { cellFacts } from './cellFacts';
import { FalsifierBox, falsifierStage } from './FalsifierBox';
import { NotedSheet } from './NotedSheet';
import { hasUnsavedNote } from './useRatingNote';

/** One cell: a tap rates it and closes the sheet. On a concluded board it can only be read. */
export function CellSheet({ board, cell, onClose }: BoardSheetProps & { cell: Cell }): ReactNode {
  const words = useWords();
  const today = useToday();
  const facts = cellFacts(board, cell);
  const { hypothesis, evidence, column, rating, note } = facts;
  const [noteShown, setNoteShown] = useState(() => hasUnsavedNote(board.id, cell));
  const place = `${words.Evidence} ${column + 1} of ${board.evidence.length}`;
  const stage = falsifierStage(facts);
  const prompt = {
    kind: board.kind,
    hypothesis: hypothesis.title,
    evidence: evidence.title,
    source: [evidence.setAside && 'Set aside', describeSource(evidence, today)]
      .filter(Boolean)
      .join(' · '),
  };

  if (board.conclusion) {
    return (
      <Sheet title={place} onClose={onClose}>
        <RatingPrompt {...prompt} rating={undefined} />
        <Fact label={kindWords(board.kind).wrongIf} text={hypothesis.falsifier} />
        <Fact label="Rating" text={describeRating(rating)} />
        <Fact label="Note" text={note} />
      </Sheet>
    );
  }

  const closeWith = (edit: Edit): Promise<boolean> => {
    onClose();
    return editAtOnce(board.id, edit);
  };
  return (
    <NotedSheet
      {...prompt}
      rating={rating}
      boardId={board.id}
      noteCell={noteShown || note ? cell : undefined}
      savedNote={note}
      header={
        <Text variant="small" tone="muted" maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
          {`${place} · ${describeRating(rating)}`}
        </Text>
      }
      falsifier={(rate) =>
        stage && (
          <FalsifierBox
            stage={stage}
            kind={board.kind}
            text={hypothesis.falsifier}
            onLink={(linked) =>
              void editAtOnce(board.id, (latest) => setFalsifierLink(latest, cell, linked))
            }
            onRateStronglyAgainst={() => rate('strongAgainst')}
          />
        )
      }
      onShowNote={() => setNoteShown(true)}
      onRate={(value, typed) => closeWith((latest) => rateCell(latest, cell, value, typed?.text))}
      onSaveNote={({ text }) => closeWith((latest) => noteCell(latest, cell, text))}
      onClear={() => void closeWith((latest) => clearCell(latest, cell))}
      onClose={onClose}
    />
  );
}
