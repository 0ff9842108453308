import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { Example } from '@/features/domain/example';
import { seedFromExample } from '@/features/domain/template';
import { createBoard } from '@/features/store/boards';
import { listOf, quoted } from '@/utils/text';

import { useNewBoardForm, withAnswers } from './useNewBoardForm';

interface LibraryStart {
  /** Resolves to the new board's id, or to nothing after a toast. */
  start: (example: Example) => Promise<string | undefined>;
  /** Says what Use takes from New board, if anything. */
  notice: ReactNode;
}

/** Use, in the library. It finishes a New board form that was set to start from there. */
export function useLibraryStart(): LibraryStart {
  const { values, discard } = useNewBoardForm();
  const led = values.origin === 'library';
  const title = (led && values.title?.trim()) || undefined;
  const question = (led && values.question?.trim()) || undefined;

  const start = async (example: Example): Promise<string | undefined> => {
    const seed = withAnswers(seedFromExample(example), { title, question });
    const id = await createBoard(seed, 'library');
    if (id && led) discard();
    return id;
  };
  const typed = [title && `your title ${quoted(title)}`, question && 'your question'];
  const notice = (title ?? question) && (
    <Notice
      testID="unsaved-text"
      message={`Use keeps ${listOf(typed.filter((each) => each !== undefined))} from New board.`}
      action={{ label: 'Discard', onPress: discard }}
    />
  );
  return { start, notice };
}
