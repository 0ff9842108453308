import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { ChoiceList, type Choice } from '@/components/ChoiceList';
import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import { hypothesisOf } from '@/features/domain/board';
import { TEXT_RULES } from '@/features/domain/limits';
import { rankRows } from '@/features/domain/rank';
import type { Outcome } from '@/features/domain/schema';
import { OUTCOME_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';
import { embedded } from '@/utils/text';

import { SteelManRecord, type ConcludedProps } from './ConclusionRecord';
import { UNSURE, type OutcomeAnswers } from './outcomeAnswers';
import { Question } from './Question';

const OUTCOMES: Choice<Outcome>[] = (
  [
    { value: 'right', icon: Check, detail: 'It turned out true' },
    { value: 'wrong', icon: X, detail: 'It turned out false' },
    {
      value: 'unclear',
      icon: CircleQuestionMark,
      detail: 'No way to tell; left out of your curve',
    },
  ] as const
).map((choice) => ({ ...choice, label: OUTCOME_LABELS[choice.value] }));

const NOT_SURE = { value: UNSURE, label: 'Not sure' } as const;
const APPEARED = [{ value: 'yes', label: 'Yes' }, { value: 'no', label: 'No' }, NOT_SURE] as const;

interface OutcomeQuestionsProps extends ConcludedProps {
  answers: OutcomeAnswers;
  onChange: (changes: Partial<OutcomeAnswers>) => void;
}

export function OutcomeQuestions({
  board,
  conclusion,
  answers,
  onChange,
}: OutcomeQuestionsProps): ReactNode {
  const words = useWords();
  const chosen = hypothesisOf(board, conclusion.hypothesisId);
  const rivals = rankRows(board)
    .filter(({ hypothesis }) => hypothesis !== chosen)
    .map(({ hypothesis: { id, title }, rank }) => ({
      value: id,
      label: title,
      detail: rank ? undefined : 'Ruled out',
    }));
  const whichWasTrue = `Which ${words.hypothesis} was true?`;
  return (
    <>
      <Question title="Did it turn out true?" />
      <ChoiceList
        label="Did it turn out true?"
        options={OUTCOMES}
        value={answers.outcome}
        onChange={(outcome) => onChange({ outcome })}
      />
      {answers.outcome === 'wrong' && (
        <>
          <Question title={whichWasTrue} help="Optional." />
          <ChoiceList
            label={whichWasTrue}
            options={[...rivals, { value: 'none', label: 'None of these' }, NOT_SURE]}
            value={answers.truth}
            onChange={(truth) => onChange({ truth })}
          />
          <SteelManRecord board={board} id={answers.truth} />
        </>
      )}
      <TextField
        label="What happened? (optional)"
        multiline
        maxLength={TEXT_RULES.note.max}
        value={answers.note}
        onChangeText={(note) => onChange({ note })}
      />
      {chosen.falsifier ? (
        <>
          <Question
            title="Did your falsifier appear?"
            help={`Optional. You said this would prove it wrong: ${embedded(chosen.falsifier)}`}
          />
          <Segmented
            label="Did your falsifier appear?"
            options={APPEARED}
            value={answers.falsifier}
            onChange={(falsifier) => onChange({ falsifier })}
          />
        </>
      ) : null}
    </>
  );
}
