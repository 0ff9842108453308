import type { ReactNode } from 'react';
import { z } from 'zod';

import { TextField } from '@/components/TextField';
import { renameBoard, setQuestion } from '@/features/domain/board';
import { TEXT_RULES } from '@/features/domain/limits';
import type { Board } from '@/features/domain/schema';
import { editOnceSaved } from '@/features/store/edits';

import { FormSheet } from './FormSheet';
import { useForm } from './useForm';

const schema = z.object({ title: z.string(), question: z.string() });

function renamed(board: Board, { title, question }: z.infer<typeof schema>): Board {
  return renameBoard(board.conclusion ? board : setQuestion(board, question), title);
}

interface RenameSheetProps {
  board: Board;
  onClose: () => void;
}

/** The question is part of the reasoning, so a conclusion fixes it. The title can always change. */
export function RenameSheet({ board, onClose }: RenameSheetProps): ReactNode {
  const form = useForm({
    name: 'title-and-question',
    owner: { board: board.id },
    schema,
    saved: { title: board.title, question: board.question ?? '' },
    rules: {
      title: TEXT_RULES.boardTitle,
      question: board.conclusion ? undefined : TEXT_RULES.note,
    },
    notKept: board.conclusion ? ['question'] : [],
    save: (values) => editOnceSaved(board.id, (latest) => renamed(latest, values)),
    onSaved: onClose,
  });
  return (
    <FormSheet title="Rename board" form={form} onClose={onClose}>
      <TextField
        label="Title"
        autoFocus
        multiline
        {...form.field('title')}
        onSubmitEditing={form.submit}
      />
      {!board.conclusion && (
        <TextField
          label="Question"
          placeholder="What exactly are you trying to settle?"
          multiline
          {...form.field('question')}
        />
      )}
    </FormSheet>
  );
}
