import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { formatBrier } from '@/features/domain/brier';
import type { Decision } from '@/features/domain/calibration';
import { firstCalls, lessonsOf } from '@/features/domain/lessons';
import { useWords } from '@/features/vocabulary/useWords';
import { formatCount, plural } from '@/utils/text';

import { LessonRow } from './LessonRow';
import { Misses } from './Misses';
import { describeFirstCalls, followingConfidence, followingMoral } from './sentences';

function openRecord(id: string): void {
  router.navigate(`/board/${id}/record`);
}

function scoreOf(decisions: Decision[]): { figure: string; share: number } {
  const hits = decisions.filter(({ hit }) => hit).length;
  if (decisions.length === 0) return { figure: 'None yet', share: 0 };
  const figure = `${formatCount(hits)} of ${formatCount(decisions.length)} right`;
  return { figure, share: hits / decisions.length };
}

/** Counts over the whole record, each of which opens its decisions. */
export function Lessons({ record }: { record: Decision[] }): ReactNode {
  const words = useWords();
  const {
    followed,
    overrode,
    misses,
    wrong,
    offBoard,
    ruledOut,
    passedOver,
    unexplained,
    revised,
  } = lessonsOf(record);
  const leaderless = record.length - followed.length - overrode.length;
  const context = [
    followingConfidence(followed, overrode),
    leaderless > 0 && `${plural(leaderless, 'decision')} had no leader.`,
  ];
  const ofWrong = ({ length }: Decision[]): string =>
    `${formatCount(length)} of ${formatCount(wrong.length)}`;
  const truth = wrong.some(({ board }) => board.kind === 'choice') ? 'answer' : 'truth';
  const first = firstCalls(record);
  const scores = `${first.length > 0 ? formatBrier(first) : 'None settled'}, final ${formatBrier(record)}`;

  return (
    <>
      <Section title={`Following the ${words.matrix}`}>
        <LessonRow
          label="You chose its leader"
          {...scoreOf(followed)}
          meaning={`Your call named the ${words.hypothesis} that led the ${words.matrix}.`}
          decisions={followed}
          onOpen={openRecord}
          testID="lesson-followed"
        />
        <LessonRow
          label="You overrode it"
          {...scoreOf(overrode)}
          meaning={`The ${words.matrix} had a leader, and your call named another ${words.hypothesis}.`}
          decisions={overrode}
          onOpen={openRecord}
          testID="lesson-overrode"
        />
        <Column gap="xxs" style={styles.moral}>
          <Text variant="small" testID="following-moral">
            {followingMoral(followed, overrode)}
          </Text>
          <Text variant="small" tone="muted">
            {context.filter(Boolean).join(' ')}
          </Text>
        </Column>
      </Section>
      {wrong.length > 0 && (
        <Section title={`After Wrong: where the ${truth} was`}>
          <LessonRow
            label={`The ${truth} was not on your board`}
            figure={ofWrong(offBoard)}
            meaning={`At check-in you said that the ${truth} lay outside your ${words.hypotheses}.`}
            decisions={offBoard}
            onOpen={openRecord}
            testID="lesson-off-board"
          />
          <LessonRow
            label="You had ruled it out"
            figure={ofWrong(ruledOut)}
            meaning={`At check-in you said that the ${truth} was a ${words.hypothesis} that you had ruled out.`}
            decisions={ruledOut}
            onOpen={openRecord}
            testID="lesson-ruled-out"
          />
          <LessonRow
            label="You passed it over"
            figure={ofWrong(passedOver)}
            meaning={`At check-in you said that the ${truth} was another ${words.hypothesis} that was still standing.`}
            decisions={passedOver}
            onOpen={openRecord}
            testID="lesson-passed-over"
          />
          {unexplained.length > 0 && (
            <LessonRow
              label="You did not say"
              figure={ofWrong(unexplained)}
              meaning={`These could belong above. If you know the ${truth} by now, open one and edit its outcome.`}
              decisions={unexplained}
              onOpen={openRecord}
              testID="lesson-unexplained"
            />
          )}
        </Section>
      )}
      {revised.length > 0 && (
        <Section title="Changing your mind">
          <LessonRow
            label="Brier score of your first calls"
            figure={scores}
            meaning={`${scores}. Lower is better. ${describeFirstCalls(record)}`}
            decisions={revised}
            onOpen={openRecord}
            testID="lesson-first-calls"
          />
        </Section>
      )}
      <Misses misses={misses} onOpen={openRecord} />
    </>
  );
}

const styles = StyleSheet.create({ moral: { paddingVertical: space.md } });
