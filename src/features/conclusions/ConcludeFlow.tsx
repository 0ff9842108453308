import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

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
import { editOnceSaved } from '@/features/store/edits';
import { useDraft } from '@/features/store/useDraft';
import { useWords } from '@/features/vocabulary/useWords';
import { say } from '@/features/vocabulary/words';
import { formatDay } from '@/utils/days';
import { useToday } from '@/utils/useToday';

import {
  answersSchema,
  chosenIn,
  inputFrom,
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
  const draft = useDraft(`conclude:${board.id}`, answersSchema, {
    step: 0,
    preMortem: board.lastPreMortem ?? '',
  });
  const answers = draft.value;
  const problems = stepProblems(board, answers, today);
  const step = stepToShow(problems, answers);
  const problem = problems[step];
  const last = step === STEPS.length - 1;
  const chosen = chosenIn(board, answers);

  const onChange = (changes: Partial<Answers>): void => draft.set({ ...answers, step, ...changes });
  const goTo = (next: number): void => {
    onChange({ step: next });
    announce(stepLabel(next));
  };
  const stepBack = step > 0 ? () => goTo(step - 1) : undefined;
  useAndroidBack(stepBack);
  const leave = (): void => showBoard(board.id);

  const save = async (): Promise<void> => {
    const input = inputFrom(answers);
    if (!(await editOnceSaved(board.id, (latest, now) => conclude(latest, input, now)))) return;
    draft.discard();
    leave();
    showToast(`Concluded. Your check-in is on ${formatDay(input.checkInDate, today)}.`);
    onConcluded();
  };

  const props = { board, answers, onChange };
  return (
    // Keyed so that each step starts scrolled to its top.
    <Screen
      key={step}
      title="Conclude"
      onBack={stepBack ?? leave}
      actions={step > 0 && <IconButton icon={X} label="Finish later" onPress={leave} />}
      footer={
        <Button
          variant="primary"
          label={last ? 'Save' : 'Next'}
          disabledReason={problem && say(words, problem)}
          onPress={last ? save : () => goTo(step + 1)}
        />
      }
    >
      <Column gap="sm">
        <ProgressBar value={(step + 1) / STEPS.length} label="Progress" />
        <Text variant="small" tone="muted">
          {stepLabel(step)}
        </Text>
      </Column>
      {step === 0 && <ChooseStep {...props} />}
      {step === 1 && chosen && <ReviewStep chosen={chosen} {...props} />}
      {step === 2 && chosen && <PreMortemStep chosen={chosen} {...props} />}
      {last && chosen && <ForecastStep chosen={chosen} {...props} />}
    </Screen>
  );
}
