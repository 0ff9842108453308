import type { ReactNode } from 'react';

import { ChoiceList, type Choice } from '@/components/ChoiceList';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { rankRows, type RankedRow } from '@/features/domain/rank';
import type { Hypothesis } from '@/features/domain/schema';
import { leaderOf } from '@/features/domain/standing';
import { describeScores } from '@/features/vocabulary/describeScores';
import { kindWords } from '@/features/vocabulary/kindWords';
import { useWords } from '@/features/vocabulary/useWords';

import { choosing, chosenIn, type StepProps } from './answers';
import { describeLead, ratedShare } from './cautions';
import { placeBehind } from './place';
import { Question } from './Question';

function choiceFor(row: RankedRow, leader: Hypothesis | undefined): Choice<string> {
  const { hypothesis, tally, rank, tied } = row;
  const mark = tied ? ', tied' : hypothesis === leader ? ', leads' : '';
  const scores = `${rank ? `Rank ${rank}${mark}` : 'Ruled out'} · ${describeScores(tally)}`;
  const detail = rank && tally.unrated > 0 ? `${scores}\n${ratedShare(tally)}` : scores;
  return {
    value: hypothesis.id,
    label: hypothesis.title,
    detail,
    disabled: !rank,
  };
}

export function ChooseStep({ board, form }: StepProps): ReactNode {
  const words = useWords();
  const leader = leaderOf(board);
  const chosen = chosenIn(board, form.values);
  const place = chosen && placeBehind(board, chosen);
  return (
    <>
      <Question
        main
        title={`Which ${words.hypothesis} ${kindWords(board.kind).doYouConclude}`}
        help={board.question ?? board.title}
        helpLines={3}
      />
      <ChoiceList
        label={words.Hypotheses}
        options={rankRows(board).map((row) => choiceFor(row, leader))}
        value={chosen?.id}
        onChange={(id) => form.change((answers) => choosing(board, answers, id))}
      />
      <Text variant="small" tone="muted" testID="conclude-lead">
        {describeLead(board)}
      </Text>
      {chosen && chosen !== leader && (
        <Question title={place ? `Why, though it ranks ${place}?` : 'Why this one?'} />
      )}
      {chosen && (
        <TextField
          label="Your reason (optional)"
          placeholder={
            chosen === leader
              ? 'What settled it?'
              : `What do you know that the ${words.matrix} doesn't?`
          }
          multiline
          {...form.field('reason')}
        />
      )}
    </>
  );
}
