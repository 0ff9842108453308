import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { Example } from '@/features/domain/example';
import { textProblem } from '@/features/domain/limits';
import type { BoardSeed } from '@/features/domain/seed';
import { FormNotice } from '@/features/forms/FormNotice';
import { PurposePicker } from '@/features/forms/PurposePicker';
import {
  NEW_BOARD_RULES,
  useNewBoardForm,
  withAnswers,
  type NewBoardValues,
} from '@/features/forms/useNewBoardForm';
import { createBoard } from '@/features/store/boards';
import { useTemplates } from '@/features/store/templates';

import { BLANK_SEED, chosenSource, listSources } from './newBoardSources';
import { StartPicker } from './StartPicker';

interface NewBoardSheetProps {
  examples: Example[];
  onClose: () => void;
}

function problemsIn({ title, question = '' }: BoardSeed): (string | undefined)[] {
  return [
    textProblem(NEW_BOARD_RULES.title, title),
    textProblem(NEW_BOARD_RULES.question, question),
  ];
}

/** Closing it asks nothing, since what was typed is here again next time. */
export function NewBoardSheet({ examples, onClose }: NewBoardSheetProps): ReactNode {
  const sources = listSources(useTemplates(), examples);
  const seedOf = (values: NewBoardValues): BoardSeed =>
    withAnswers(chosenSource(values, sources)?.seed ?? BLANK_SEED, values);
  const form = useNewBoardForm({
    hasProblem: (values) =>
      !chosenSource(values, sources) || problemsIn(seedOf(values)).some(Boolean),
    save: async (values) => {
      const id = await createBoard(seedOf(values), values.origin);
      if (!id) return false;
      onClose();
      router.push(`/board/${id}`);
      return true;
    },
  });
  const { values } = form;
  const source = chosenSource(values, sources);
  const seed = seedOf(values);
  const [titleProblem, questionProblem] = form.tried ? problemsIn(seed) : [];
  const type = (field: 'title' | 'question', text: string): void =>
    form.change({ [field]: text === (source?.seed[field] ?? '') ? undefined : text });

  return (
    <Sheet
      title="New board"
      onClose={onClose}
      footer={
        <Button
          label="Create board"
          variant="primary"
          disabledReason={source ? undefined : 'Choose another way to start'}
          onPress={form.submit}
        />
      }
    >
      <FormNotice form={form} />
      <TextField
        label="Title"
        placeholder={seed.kind === 'choice' ? 'Take the offer, or stay?' : 'Why is the wall damp?'}
        autoFocus
        multiline
        enterKeyHint="done"
        maxLength={NEW_BOARD_RULES.title.max}
        value={seed.title}
        onChangeText={(text) => type('title', text)}
        onSubmitEditing={form.submit}
        error={titleProblem}
      />
      {!seed.exampleId && (
        <PurposePicker value={values.purpose} onChange={(purpose) => form.change({ purpose })} />
      )}
      <TextField
        label="Question (optional)"
        placeholder="What exactly do you need to know?"
        multiline
        maxLength={NEW_BOARD_RULES.question.max}
        value={seed.question ?? ''}
        onChangeText={(text) => type('question', text)}
        error={questionProblem}
      />
      <StartPicker
        values={values}
        sources={sources}
        // A field that was emptied follows the new start.
        onChange={(start) =>
          form.change({
            ...start,
            title: values.title || undefined,
            question: values.question || undefined,
          })
        }
      />
    </Sheet>
  );
}
