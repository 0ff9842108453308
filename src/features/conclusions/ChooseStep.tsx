import type { ReactNode } from 'react';

import { ChoiceList, type Choice } from '@/components/ChoiceList';
import { Text } from '@/components/Text';
import { rankRows, type RankedRow } from '@/features/domain/rank';
import { describeScores } from '@/features/vocabulary/describeScores';
import { useWords } from '@/features/vocabulary/useWords';

import { chosenIn, type StepProps } from './answers';
import { Question } from './Question';

function choiceFor({ hypothesis, tally, rank, tied }: RankedRow): Choice<string> {
  const standing = rank ? `Rank ${rank}${tied ? ', tied' : ''}` : 'Ruled out';
  return {
    value: hypothesis.id,
    label: hypothesis.title,
    detail: `${standing} · ${describeScores(tally)}`,
    disabled: !rank,
  };
}

export function ChooseStep({ board, answers, onChange }: StepProps): ReactNode {
  const words = useWords();
  return (
    <>
      <Question
        main
        title={`Which ${words.hypothesis} do you conclude?`}
        help={board.question ?? board.title}
        helpLines={3}
      />
      <ChoiceList
        label={words.Hypotheses}
        options={rankRows(board).map(choiceFor)}
        value={chosenIn(board, answers)?.id}
        onChange={(hypothesisId) => onChange({ hypothesisId })}
      />
      <Text variant="small" tone="muted">
        The least refuted comes first, but the call is yours.
      </Text>
    </>
  );
}
