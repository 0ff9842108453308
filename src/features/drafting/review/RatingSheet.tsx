import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ScaleMark } from '@/components/ScaleMark';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { size } from '@/components/theme';
import { RATING_VALUES, type RatingValue } from '@/features/domain/ratings';
import { RATING_LABELS } from '@/features/vocabulary/labels';
import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

interface RatingSheetProps {
  hypothesis: string;
  evidence: string;
  current: RatingValue | undefined;
  onRate: (value: RatingValue | null) => void;
  onClose: () => void;
}

export function RatingSheet({
  hypothesis,
  evidence,
  current,
  onRate,
  onClose,
}: RatingSheetProps): ReactNode {
  return (
    <Sheet
      title="How well does this fit?"
      onClose={onClose}
      footer={current && <Button label="Leave unrated" onPress={() => onRate(null)} />}
    >
      <Text strong>{evidence}</Text>
      <Text tone="muted">Suppose this is true: {hypothesis}</Text>
      <View>
        {RATING_VALUES.map((value) => (
          <ListRow
            key={value}
            testID={`rate-${value}`}
            label={RATING_LABELS[value]}
            accessibilityLabel={RATING_LABELS[value] + (value === current ? ', current' : '')}
            trailing={
              <Row>
                {value === current && <Icon icon={Check} tone="accent" />}
                <ScaleMark mark={RATING_MARKS[value]} style={styles.mark} />
              </Row>
            }
            onPress={() => onRate(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ mark: { minWidth: size.control } });
