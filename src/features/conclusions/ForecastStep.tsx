import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Slider } from '@/components/Slider';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { bucketsOf, scoredDecisions } from '@/features/domain/calibration';
import type { Hypothesis } from '@/features/domain/schema';
import { useSummaries } from '@/features/store/useSummaries';

import type { StepProps } from './answers';
import { BucketRecord } from './BucketRecord';
import { CheckInDateField } from './CheckInDateField';
import { asFrequency } from './odds';
import { Question } from './Question';

const SCALE = ['Surely false', 'Toss-up', 'Surely true'];

function reading(confidence: number | undefined): string {
  if (confidence === undefined) return 'Move the slider to say how sure you are';
  return `True ${asFrequency(confidence)}${confidence < 50 ? ', so more likely false' : ''}`;
}

export function ForecastStep({
  chosen,
  answers: { confidence, checkInDate },
  onChange,
}: StepProps & { chosen: Hypothesis }): ReactNode {
  const buckets = bucketsOf(scoredDecisions(useSummaries()));
  const unset = confidence === undefined;
  return (
    <>
      <Question main title="How likely is it that this turns out true?" />
      <Card>
        <Text strong centered>
          {chosen.title}
        </Text>
        <Column gap="xxs" style={styles.reading}>
          <Text variant="display" tone={unset ? 'muted' : 'accent'} centered>
            {unset ? 'Not set' : `${confidence}%`}
          </Text>
          <Text variant="small" tone="muted" centered>
            {reading(confidence)}
          </Text>
        </Column>
        <Slider
          label="Confidence"
          value={confidence}
          onChange={(value) => onChange({ confidence: value })}
          min={0}
          max={100}
          step={5}
          valueText={unset ? 'Not set' : `${confidence}%, ${asFrequency(confidence)}`}
          testID="confidence"
        />
        <Row aria-hidden style={styles.scale}>
          {SCALE.map((label) => (
            <Text key={label} variant="caption" tone="muted" centered>
              {label}
            </Text>
          ))}
        </Row>
      </Card>
      {!unset && <BucketRecord buckets={buckets} confidence={confidence} />}
      <Question title="When will you know?" help="That is the day of your check-in." />
      <CheckInDateField value={checkInDate} onChange={(day) => onChange({ checkInDate: day })} />
    </>
  );
}

const styles = StyleSheet.create({
  reading: { marginTop: space.xs },
  scale: { justifyContent: 'space-between', marginTop: -space.sm },
});
