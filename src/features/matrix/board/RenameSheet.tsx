import type { ReactNode } from 'react';
import { z } from 'zod';

import { Sheet } from '@/components/Sheet';
import { useSinglePress } from '@/components/useSinglePress';
import { renameBoard, setQuestion } from '@/features/domain/board';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { editOnceSaved } from '@/features/store/edits';

import { RuledField } from '../editors/RuledField';
import { SaveButton } from '../editors/SaveButton';
import { useSheetForm } from '../editors/useSheetForm';
import type { BoardSheetProps } from '../sheets';

const formSchema = z.object({ title: z.string(), question: z.string() });

/** The question is part of the reasoning, so a conclusion fixes it. The title can always change. */
export function RenameSheet({ board, onClose }: BoardSheetProps): ReactNode {
  const { values, change, tried, sheet, submit } = useSheetForm(
    `title-and-question:${board.id}`,
    formSchema,
    { title: board.title, question: board.question ?? '' },
    onClose,
  );
  const problems = [
    textProblem(TEXT_RULES.boardTitle, values.title),
    !board.conclusion && textProblem(TEXT_RULES.note, values.question),
  ];
  const { press: save } = useSinglePress(() =>
    submit(problems, () =>
      editOnceSaved(board.id, (latest) =>
        renameBoard(
          latest.conclusion ? latest : setQuestion(latest, values.question),
          values.title,
        ),
      ),
    ),
  );
  return (
    <Sheet
      title="Rename board"
      {...sheet}
      footer={<SaveButton blocked={tried && problems.some(Boolean)} onPress={save} />}
    >
      <RuledField
        label="Title"
        autoFocus
        rule={TEXT_RULES.boardTitle}
        tried={tried}
        value={values.title}
        onChangeText={(title) => change({ title })}
        onSubmitEditing={save}
      />
      {!board.conclusion && (
        <RuledField
          label="Question"
          placeholder="What exactly are you trying to settle?"
          rule={TEXT_RULES.note}
          tried={tried}
          value={values.question}
          onChangeText={(question) => change({ question })}
        />
      )}
    </Sheet>
  );
}
