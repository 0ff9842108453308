import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Labelled } from '@/components/Labelled';
import { rowStyle } from '@/components/ListRow';
import { useTextScale } from '@/components/platform/textSize';
import { Section } from '@/components/Section';
import { ShowMore } from '@/components/ShowMore';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import { hypothesisOf, isActive } from '@/features/domain/board';
import { objectionsTo, truthOf } from '@/features/domain/hindsight';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { RatingCell } from '@/features/ratings/RatingCell';
import { describeRating } from '@/features/vocabulary/describeRating';
import { kindWords } from '@/features/vocabulary/kindWords';

import type { ConcludedProps } from './CallRecord';
import { Statement } from './Statement';

/** The person's own case for a hypothesis that they ruled out. */
export function SteelMan({ hypothesis }: { hypothesis: Hypothesis }): ReactNode {
  if (isActive(hypothesis)) return null;
  return (
    <Statement label="You ruled it out, after making this case for it" text={hypothesis.steelMan} />
  );
}

function Objections({ board, truth }: { board: Board; truth: Hypothesis }): ReactNode {
  const objections = objectionsTo(board, truth);
  // It grows more slowly than its glyph, to leave the title room.
  const cell = { width: size.control * Math.sqrt(useTextScale()), flexShrink: 0 };
  return (
    <ShowMore items={objections}>
      {(shown) => (
        <Section title={kindWords(board.kind).againstTruth}>
          {shown.length === 0 && (
            <Row style={rowStyle}>
              <Text tone="muted">No rating counted against it.</Text>
            </Row>
          )}
          {shown.map(({ evidence: { id, title }, rating }) => (
            <Row key={id} gap="md" testID={`objection-${id}`} style={rowStyle}>
              <RatingCell rating={rating} label={describeRating(rating)} style={cell} />
              <Labelled label={title} detail={truth.ratingNotes?.[id]} strong={false} />
            </Row>
          ))}
        </Section>
      )}
    </ShowMore>
  );
}

/** What the person added at check-in, if anything, and after a miss what misled them. */
export function OutcomeRecord({ board, conclusion }: ConcludedProps): ReactNode {
  const { hypothesisId, outcomeNote, falsifierAppeared, trueHypothesis } = conclusion;
  const falsifier =
    falsifierAppeared === undefined ? undefined : hypothesisOf(board, hypothesisId).falsifier;
  const truth = truthOf(board);
  if (!outcomeNote && !falsifier && !trueHypothesis) return null;
  return (
    <>
      <Card style={styles.card}>
        <Statement label="What happened" text={outcomeNote} />
        <Statement
          label={falsifierAppeared ? 'Your falsifier appeared' : 'Your falsifier did not appear'}
          text={falsifier}
        />
        <Statement
          label={kindWords(board.kind).truth}
          text={trueHypothesis === 'none' ? 'Something not on the board' : truth?.title}
        />
        {truth && <SteelMan hypothesis={truth} />}
      </Card>
      {truth && <Objections board={board} truth={truth} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
