import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { startFromHome } from '@/components/goBack';
import { TextField } from '@/components/TextField';
import { seedFromTemplate, type Template } from '@/features/domain/template';
import { FormSheet } from '@/features/forms/FormSheet';
import { PurposePicker } from '@/features/forms/PurposePicker';
import { useForm } from '@/features/forms/useForm';
import {
  NEW_BOARD_RULES,
  purposeSchema,
  useNewBoardForm,
  withAnswers,
} from '@/features/forms/useNewBoardForm';
import { createBoard } from '@/features/store/boards';

const schema = z.object({ text: z.string(), question: z.string(), purpose: purposeSchema });

interface StartSheetProps {
  template: Template;
  onClose: () => void;
}

/** It finishes a New board form that was set to start from a template. */
export function StartSheet({ template, onClose }: StartSheetProps): ReactNode {
  const newBoard = useNewBoardForm();
  const begun = newBoard.values.origin === 'template' ? newBoard.values : undefined;
  const form = useForm({
    name: 'board-from',
    owner: { template: template.id },
    schema,
    saved: {
      text: begun?.title || template.name,
      question: begun?.question ?? '',
      purpose: begun?.purpose ?? 'finding',
    },
    rules: { text: NEW_BOARD_RULES.title, question: NEW_BOARD_RULES.question },
    save: async ({ text: title, ...answers }) => {
      const seed = withAnswers(seedFromTemplate(template), { title, ...answers });
      const id = await createBoard(seed, 'template');
      if (!id) return false;
      if (begun) newBoard.discard();
      onClose();
      startFromHome(`/board/${id}`);
      return true;
    },
  });
  return (
    <FormSheet
      title="Start a board"
      form={form}
      onClose={onClose}
      footer={<Button label="Create board" variant="primary" onPress={form.submit} />}
    >
      <TextField
        label="Title"
        autoFocus
        multiline
        {...form.field('text')}
        onSubmitEditing={form.submit}
      />
      <PurposePicker value={form.values.purpose} onChange={(purpose) => form.change({ purpose })} />
      <TextField label="Question (optional)" multiline {...form.field('question')} />
    </FormSheet>
  );
}
