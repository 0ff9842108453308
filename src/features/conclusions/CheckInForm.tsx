import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { goBack } from '@/components/goBack';
import { announce } from '@/components/platform/announce';
import { Screen } from '@/components/Screen';
import { resolve } from '@/features/domain/conclusion';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { editOnceSaved } from '@/features/store/edits';
import { useDraft } from '@/features/store/useDraft';

import { ForecastRecord, type ConcludedProps } from './ConclusionRecord';
import { answersOn, outcomeAnswersSchema, outcomeInput } from './outcomeAnswers';
import { OutcomeQuestions } from './OutcomeQuestions';
import { PostponeSheet } from './PostponeSheet';

interface CheckInFormProps extends ConcludedProps {
  /** Called once the outcome is saved, or its correction is cancelled. */
  onFinish: () => void;
}

/** Logs the outcome of a concluded board, or corrects that of a resolved one. */
export function CheckInForm({ board, conclusion, onFinish }: CheckInFormProps): ReactNode {
  const [postponing, setPostponing] = useState(false);
  // Named by the conclusion, so that a reopened board's next one starts blank.
  const draft = useDraft(
    `check-in:${board.id}:${conclusion.concludedAt}`,
    outcomeAnswersSchema,
    answersOn(conclusion),
  );
  const answers = draft.value;
  const noteProblem = textProblem(TEXT_RULES.note, answers.note) && 'Shorten the note to save.';

  const finish = (): void => {
    draft.discard();
    onFinish();
  };
  const save = async (): Promise<void> => {
    if (!answers.outcome) return;
    const input = outcomeInput(answers.outcome, answers);
    if (!(await editOnceSaved(board.id, (latest, now) => resolve(latest, input, now)))) return;
    finish();
    announce('Outcome saved');
  };

  return (
    <Screen
      title={conclusion.outcome ? 'Correct outcome' : 'Check-in'}
      footer={
        <>
          {conclusion.outcome ? (
            <Button label="Cancel" onPress={finish} />
          ) : (
            <Button label="Ask me later" onPress={() => setPostponing(true)} />
          )}
          <Button
            label="Save"
            variant="primary"
            disabledReason={answers.outcome ? noteProblem : 'Choose an outcome to save.'}
            onPress={save}
          />
        </>
      }
    >
      <ForecastRecord board={board} conclusion={conclusion} />
      <OutcomeQuestions
        board={board}
        conclusion={conclusion}
        answers={answers}
        onChange={(changes) => draft.set({ ...answers, ...changes })}
      />
      {postponing && (
        <PostponeSheet
          board={board}
          conclusion={conclusion}
          onClose={() => setPostponing(false)}
          onPostponed={goBack}
        />
      )}
    </Screen>
  );
}
