import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { ChoiceList, type Choice } from '@/components/ChoiceList';
import { rankRows, type RankedRow } from '@/features/journal/rank';
import { useWords } from '@/features/vocabulary/useWords';

import { chosenIn, type StepProps } from './answers';
import { Question } from './Question';

function choiceFor({ hypothesis, tally, rank, tied }: RankedRow): Choice<string> {
  const standing = rank ? `${tied ? 'Tied' : 'Rank'} ${rank}` : 'Ruled out';
  return {
    value: hypothesis.id,
    label: hypothesis.title,
    detail: `Refutation ${tally.refutation} · Support ${tally.support}`,
    disabled: !rank,
    trailing: <Badge label={standing} tone={rank === 1 ? 'accent' : 'muted'} />,
  };
}

export function ChooseStep({ board, answers, onChange }: StepProps): ReactNode {
  const words = useWords();
  return (
    <>
      <Question
        main
        title={`Which ${words.hypothesis} do you conclude?`}
        help="The least refuted comes first, but the call is yours."
      />
      <ChoiceList
        label={words.Hypotheses}
        options={rankRows(board).map(choiceFor)}
        value={chosenIn(board, answers)?.id}
        onChange={(hypothesisId) => onChange({ hypothesisId })}
      />
    </>
  );
}
