import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { space } from '@/components/theme';
import { dismissLesson } from '@/features/domain/board';
import { editAtOnce } from '@/features/store/edits';
import { useJournalState } from '@/features/store/state';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';

import { starterExamples } from './examples';

/** What an example teaches. */
export function Lesson({ text, onDismiss }: { text: string; onDismiss?: () => void }): ReactNode {
  const message = say(useWords(), text);
  return (
    <Notice testID="lesson" icon={Lightbulb} title="What to notice" {...{ message, onDismiss }} />
  );
}

/** The lesson of the example that a board was copied from, until it is dismissed. */
export function BoardLesson({ boardId }: { boardId: string }): ReactNode {
  const exampleId = useJournalState(({ loaded }) => loaded[boardId]?.board.exampleId);
  const example = exampleId && starterExamples().find(({ id }) => id === exampleId);
  if (!example) return null;
  return (
    <View style={{ marginVertical: space.sm }}>
      <Lesson text={example.lesson} onDismiss={() => void editAtOnce(boardId, dismissLesson)} />
    </View>
  );
}
