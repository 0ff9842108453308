import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { rowStyle } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles } from '@/components/theme';
import { bucketLabel, type Bucket, type Decision } from '@/features/domain/calibration';
import { percent } from '@/utils/text';

import { DecisionsSheet } from './DecisionsSheet';
import { describeBucket } from './sentences';

/** The chart as rows, the surest first. Each opens to its decisions. */
export function BucketList({ buckets }: { buckets: Bucket<Decision>[] }): ReactNode {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number>();
  const open = buckets.find(({ index }) => index === openIndex);
  return (
    <View>
      {[...buckets].reverse().map(({ index, hitRate, count }) => (
        <Tappable
          key={index}
          accessibilityHint="Lists these decisions"
          onPress={() => setOpenIndex(index)}
          testID={`bucket-${index}`}
          style={[rowStyle, styles.row]}
        >
          <Row wrap fill>
            <Text strong style={styles.range}>
              {`${bucketLabel(index)} `}
            </Text>
            <Text tone="muted">{`${percent(hitRate)} right · n=${count}`}</Text>
          </Row>
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </Tappable>
      ))}
      {open && (
        <DecisionsSheet
          title={`When you said ${bucketLabel(open.index)}`}
          summary={describeBucket(open)}
          decisions={open.calls}
          onOpen={(id) => router.navigate(`/board/${id}`)}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { borderRadius: 0, borderBottomWidth: 1, borderColor: colors.line },
  range: { minWidth: 84 },
}));
