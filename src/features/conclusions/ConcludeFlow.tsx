import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { announce } from '@/components/platform/announce';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { conclude } from '@/features/domain/conclusion';
import type { Board } from '@/features/domain/schema';
import { FormNotice } from '@/features/forms/FormNotice';
import { useForm } from '@/features/forms/useForm';
import { editOnceSaved } from '@/features/store/edits';
import { useSetting } from '@/features/store/settings';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';
import { formatDay } from '@/utils/days';
import { useToday } from '@/utils/useToday';

import {
  ANSWER_RULES,
  answersSchema,
  chosenIn,
  inputFrom,
  NO_ANSWERS,
  stepProblems,
  STEPS,
  stepToShow,
  type Answers,
} from './answers';
import { ChooseStep } from './ChooseStep';
import { ForecastStep } from './ForecastStep';
import { showBoard } from './navigation';
import { PreMortemStep } from './PreMortemStep';
import { ReviewStep } from './ReviewStep';
import { useAndroidBack } from './useAndroidBack';

export interface ConcludeProps {
  board: Board;
  /** Called once the conclusion is saved. */
  onConcluded: () => void;
}

function stepLabel(step: number): string {
  return `Step ${step + 1} of ${STEPS.length} · ${STEPS[step]}`;
}

export function ConcludeFlow({ board, onConcluded }: ConcludeProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const bayesMode = useSetting('strictBayes');
  const [moves, setMoves] = useState(0);
  const leave = (): void => showBoard(board.id);
  const save = async (answers: Answers): Promise<boolean> => {
    const input = { ...inputFrom(answers), bayesMode };
    const saved = await editOnceSaved(board.id, (latest, now) => conclude(latest, input, now));
    if (saved) showToast(`Concluded. Your check-in is on ${formatDay(input.checkInDate, today)}.`);
    return saved;
  };
  const form = useForm({
    name: 'conclude',
    owner: { board: board.id },
    schema: answersSchema,
    saved: NO_ANSWERS,
    rules: ANSWER_RULES,
    save,
    onSaved: () => {
      leave();
      onConcluded();
    },
  });
  const problems = stepProblems(board, form.values, today);
  // Mending an earlier step's answer must not jump ahead to where the flow was left.
  const [furthest, setFurthest] = useState<number>(STEPS.length);
  const step = Math.min(stepToShow(problems, form.values), furthest);
  if (step < form.values.step && step < furthest) setFurthest(step);
  const problem = problems[step];
  const last = step === STEPS.length - 1;
  const chosen = chosenIn(board, form.values);

  const goTo = (next: number): void => {
    form.change({ step: next });
    setFurthest(STEPS.length);
    setMoves(moves + 1);
    announce(stepLabel(next));
  };
  const stepBack = step > 0 ? () => goTo(step - 1) : undefined;
  useAndroidBack(stepBack);

  const props = { board, form };
  return (
    // Keyed so that each step starts scrolled to its top.
    <Screen
      key={moves}
      title="Conclude"
      onBack={stepBack ?? leave}
      actions={step > 0 && <IconButton icon={X} label="Finish later" onPress={leave} />}
      footer={
        <Button
          variant="primary"
          label={last ? 'Save' : 'Next'}
          disabledReason={problem && say(words, problem)}
          onPress={last ? form.submit : () => goTo(step + 1)}
        />
      }
    >
      <Column gap="sm">
        <ProgressBar value={(step + 1) / STEPS.length} label="Progress" />
        <Text variant="small" tone="muted">
          {stepLabel(step)}
        </Text>
      </Column>
      {(moves === 0 || form.atRisk) && <FormNotice form={form} />}
      {step === 0 && <ChooseStep {...props} />}
      {step === 1 && chosen && <ReviewStep chosen={chosen} {...props} />}
      {step === 2 && chosen && <PreMortemStep chosen={chosen} {...props} />}
      {last && chosen && <ForecastStep chosen={chosen} {...props} />}
    </Screen>
  );
}
