import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { goBack } from '@/components/goBack';
import { Notice } from '@/components/Notice';
import { announce } from '@/components/platform/announce';
import { Screen } from '@/components/Screen';
import { useCramped } from '@/components/useCramped';
import { laterRange, NO_LATER_DATE } from '@/features/domain/checkInDates';
import { resolve } from '@/features/domain/conclusion';
import { TEXT_RULES } from '@/features/domain/limits';
import { FormNotice } from '@/features/forms/FormNotice';
import { useForm } from '@/features/forms/useForm';
import { editOnceSaved } from '@/features/store/edits';
import { formatDay } from '@/utils/days';
import { useToday } from '@/utils/useToday';

import { BoardQuestion } from './BoardQuestion';
import { CallRecord, type ConcludedProps } from './CallRecord';
import { answersOn, outcomeAnswersSchema, outcomeInput } from './outcomeAnswers';
import { OutcomeQuestions } from './OutcomeQuestions';
import { PostponeSheet } from './PostponeSheet';

interface CheckInFormProps extends ConcludedProps {
  onSaved: () => void;
  /** Where Back and Cancel lead, if not to the screen before. */
  onLeave?: () => void;
}

/** Logs the outcome of a concluded board, or edits that of a resolved one. */
export function CheckInForm({
  board,
  conclusion,
  onSaved,
  onLeave = goBack,
}: CheckInFormProps): ReactNode {
  const today = useToday();
  const cramped = useCramped();
  const [postponing, setPostponing] = useState(false);
  const form = useForm({
    name: 'check-in',
    owner: { board: board.id, conclusion: conclusion.concludedAt },
    schema: outcomeAnswersSchema,
    saved: answersOn(conclusion),
    rules: { note: TEXT_RULES.note },
    // A pick that was left unsaved must not be saved later, unseen, along with a note.
    notKept: ['outcome', 'truth', 'falsifier'],
    save: ({ outcome, ...answers }) =>
      outcome !== undefined &&
      editOnceSaved(board.id, (latest, now) =>
        resolve(latest, outcomeInput(outcome, answers), now),
      ),
    onSaved: () => {
      onSaved();
      announce('Outcome saved');
    },
  });
  const { outcome, checkInDate } = conclusion;
  const range = laterRange(today, checkInDate);
  const noteProblem = form.valid ? undefined : 'Shorten the note to save.';
  const otherWay = outcome ? (
    <Button label="Cancel" onPress={onLeave} />
  ) : (
    <Button
      label="Ask me later"
      disabledReason={range ? undefined : NO_LATER_DATE}
      onPress={() => setPostponing(true)}
    />
  );

  return (
    <Screen
      title={outcome ? 'Edit outcome' : 'Check-in'}
      onBack={onLeave}
      footer={
        <>
          {!cramped && otherWay}
          <Button
            label="Save"
            variant="primary"
            disabledReason={form.values.outcome ? noteProblem : 'Choose an outcome.'}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormNotice form={form} />
      <BoardQuestion board={board} />
      <CallRecord board={board} conclusion={conclusion} />
      {!outcome && checkInDate > today && (
        <Notice
          icon={CalendarClock}
          title="You are checking in early"
          message={`It is set for ${formatDay(checkInDate, today)}. Save only if you know by now: a resolved board can't be reopened.`}
          testID="early-check-in"
        />
      )}
      <OutcomeQuestions board={board} conclusion={conclusion} form={form} />
      {cramped && otherWay}
      {postponing && range && (
        <PostponeSheet
          {...{ board, conclusion, range }}
          onClose={() => setPostponing(false)}
          onPostponed={goBack}
        />
      )}
    </Screen>
  );
}
