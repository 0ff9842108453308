import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useSinglePress } from '@/components/useSinglePress';
import type { Example } from '@/features/domain/example';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { createBoard } from '@/features/store/boards';
import { useTemplates } from '@/features/store/templates';
import { useDraft } from '@/features/store/useDraft';

import { chosenSource, EMPTY_FORM, listSources, newBoardFormSchema, seedOf } from './newBoardForm';
import { StartPicker } from './StartPicker';

interface NewBoardSheetProps {
  examples: Example[];
  onClose: () => void;
}

/** Closing it asks nothing, since what was typed is here again next time. */
export function NewBoardSheet({ examples, onClose }: NewBoardSheetProps): ReactNode {
  const sources = listSources(useTemplates(), examples);
  const { value: form, set, discard } = useDraft('new-board', newBoardFormSchema, EMPTY_FORM);
  const [tried, setTried] = useState(false);
  const source = chosenSource(form, sources);
  const titleProblem = textProblem(TEXT_RULES.boardTitle, form.title);
  const questionProblem = textProblem(TEXT_RULES.note, form.question);

  const { press: create } = useSinglePress(async () => {
    setTried(true);
    if (titleProblem || questionProblem || !source) return;
    const id = await createBoard(seedOf(form, source), form.origin);
    if (!id) return;
    discard();
    onClose();
    router.push(`/board/${id}`);
  });

  return (
    <Sheet
      title="New board"
      onClose={onClose}
      footer={
        <Button
          label="Create board"
          variant="primary"
          disabledReason={source ? undefined : 'Choose another way to start'}
          onPress={create}
        />
      }
    >
      <TextField
        label="Title"
        placeholder="Take the offer, or stay?"
        autoFocus
        enterKeyHint="done"
        maxLength={TEXT_RULES.boardTitle.max}
        value={form.title}
        onChangeText={(title) => set({ ...form, title })}
        onSubmitEditing={create}
        error={tried ? titleProblem : undefined}
      />
      <TextField
        label="Question (optional)"
        placeholder="What exactly do you need to know?"
        multiline
        maxLength={TEXT_RULES.note.max}
        value={form.question}
        onChangeText={(question) => set({ ...form, question })}
        error={tried ? questionProblem : undefined}
      />
      <StartPicker form={form} sources={sources} onChange={set} />
    </Sheet>
  );
}
