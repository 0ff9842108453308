import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Slider } from '@/components/Slider';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { size, space } from '@/components/theme';
import { bucketsOf, scoredDecisions } from '@/features/domain/calibration';
import { checkInDateProblem, checkInRange } from '@/features/domain/checkInDates';
import { useSummaries } from '@/features/store/useSummaries';
import { kindWords, type KindWords } from '@/features/vocabulary/kindWords';
import { useToday } from '@/utils/useToday';

import type { ChosenStepProps } from './answers';
import { BucketRecord } from './BucketRecord';
import { CheckInDateField } from './CheckInDateField';
import { asFrequency } from './odds';
import { Question } from './Question';

function reading(confidence: number | undefined, { holds, likelierNot }: KindWords): string {
  if (confidence === undefined) return 'Move the slider to say how sure you are';
  return `${holds} ${asFrequency(confidence)}${confidence < 50 ? `, so ${likelierNot}` : ''}`;
}

export function ForecastStep({ board, chosen, form }: ChosenStepProps): ReactNode {
  const today = useToday();
  const words = kindWords(board.kind);
  const { confidence, checkInDate } = form.values;
  const buckets = bucketsOf(scoredDecisions(useSummaries()));
  const unset = confidence === undefined;
  return (
    <>
      <Question main title={words.howLikely} />
      <Card>
        <Text strong centered>
          {chosen.title}
        </Text>
        <Column gap="xxs" style={styles.reading}>
          <Text variant="display" tone={unset ? 'muted' : 'accent'} centered>
            {unset ? 'Not set' : `${confidence}%`}
          </Text>
          <Text variant="small" tone="muted" centered>
            {reading(confidence, words)}
          </Text>
        </Column>
        <Slider
          label="Confidence"
          value={confidence}
          onChange={(value) => form.change({ confidence: value })}
          min={0}
          max={100}
          step={5}
          valueText={unset ? 'Not set' : `${confidence}%, ${asFrequency(confidence)}`}
          testID="confidence"
        />
        <Row aria-hidden style={styles.scale}>
          {[words.surelyNot, 'Toss-up', words.surely].map((label) => (
            <Text key={label} variant="caption" tone="muted" centered>
              {label}
            </Text>
          ))}
        </Row>
      </Card>
      {!unset && <BucketRecord buckets={buckets} confidence={confidence} />}
      <TextField
        label="It counts as right if… (optional)"
        placeholder="What will you be able to point to?"
        multiline
        {...form.field('rightIf')}
        style={styles.rightIf}
      />
      <Question title="When will you know?" help="That is the day of your check-in." />
      <CheckInDateField
        value={checkInDate}
        onChange={(day) => form.change({ checkInDate: day })}
        from={today}
        range={checkInRange(today)}
        error={checkInDate && checkInDateProblem(checkInDate, today)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rightIf: { minHeight: size.control },
  reading: { marginTop: space.xs },
  scale: { justifyContent: 'space-between', marginTop: -space.sm },
});
