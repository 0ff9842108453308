import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ChoiceList, type Choice } from '@/components/ChoiceList';
import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import { hypothesisOf, isActive } from '@/features/domain/board';
import { rankRows } from '@/features/domain/rank';
import type { Outcome } from '@/features/domain/schema';
import type { Form } from '@/features/forms/useForm';
import { kindWords, type KindWords } from '@/features/vocabulary/kindWords';
import { OUTCOME_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';
import { embedded } from '@/utils/text';

import type { ConcludedProps } from './CallRecord';
import { UNSURE, type OutcomeAnswers } from './outcomeAnswers';
import { SteelMan } from './OutcomeRecord';
import { Question } from './Question';

function outcomesIn({ itDid, itDidNot }: KindWords): Choice<Outcome>[] {
  const choices = [
    { value: 'right', icon: Check, detail: itDid },
    { value: 'wrong', icon: X, detail: itDidNot },
    {
      value: 'unclear',
      icon: CircleQuestionMark,
      detail: 'No way to tell; left out of your curve',
    },
  ] as const;
  return choices.map((choice) => ({ ...choice, label: OUTCOME_LABELS[choice.value] }));
}

const APPEARED = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
  { value: UNSURE, label: 'Not sure' },
] as const;

interface OutcomeQuestionsProps extends ConcludedProps {
  form: Form<OutcomeAnswers>;
}

export function OutcomeQuestions({ board, conclusion, form }: OutcomeQuestionsProps): ReactNode {
  const words = useWords();
  const kind = kindWords(board.kind);
  const { values: answers, change: onChange } = form;
  const truth = board.hypotheses.find(({ id }) => id === answers.truth);
  const chosen = hypothesisOf(board, conclusion.hypothesisId);
  const rivals = rankRows(board)
    .filter(({ hypothesis }) => hypothesis !== chosen)
    .map(({ hypothesis: { id, title }, rank }) => ({
      value: id,
      label: title,
      detail: rank ? undefined : 'Ruled out',
    }));
  const whichWasTrue = `Which ${words.hypothesis} ${kind.wasTrue}`;
  return (
    <>
      <Question title={kind.didIt} />
      <ChoiceList
        label={kind.didIt}
        options={outcomesIn(kind)}
        value={answers.outcome}
        onChange={(outcome) => onChange({ outcome })}
      />
      {answers.outcome === 'wrong' && (
        <>
          <Question title={whichWasTrue} help="Optional." />
          <ChoiceList
            label={whichWasTrue}
            options={[
              ...rivals,
              { value: 'none', label: kind.offBoard },
              { value: UNSURE, label: kind.noAnswer },
            ]}
            value={answers.truth}
            onChange={(truth) => onChange({ truth })}
          />
          {truth && !isActive(truth) && (
            <Card>
              <SteelMan hypothesis={truth} />
            </Card>
          )}
        </>
      )}
      <TextField label="What happened? (optional)" multiline {...form.field('note')} />
      {chosen.falsifier ? (
        <>
          <Question
            title="Did your falsifier appear?"
            help={`Optional. ${kind.saidWrongIf}: ${embedded(chosen.falsifier)}`}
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
