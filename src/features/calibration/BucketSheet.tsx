import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import {
  bucketLabel,
  hitRateInterval,
  type Bucket,
  type Decision,
} from '@/features/domain/calibration';
import { OUTCOME_LABELS } from '@/features/vocabulary/labels';
import { formatCount, percent } from '@/utils/text';

type Filter = 'all' | 'right' | 'wrong';

function outcomeOf({ hit }: Decision): Exclude<Filter, 'all'> {
  return hit ? 'right' : 'wrong';
}

function summary(bucket: Bucket): string {
  const { low, high } = hitRateInterval(bucket);
  return (
    `Right ${formatCount(bucket.hits)} of ${formatCount(bucket.count)}, at ` +
    `${percent(bucket.meanConfidence)} sure on average. Your true rate here is likely ` +
    `${Math.round(low)}–${percent(high)}.`
  );
}

interface BucketSheetProps {
  bucket: Bucket<Decision>;
  onClose: () => void;
}

/** The decisions behind one dot, the latest first. */
export function BucketSheet({ bucket, onClose }: BucketSheetProps): ReactNode {
  const [filter, setFilter] = useState<Filter>('all');
  const { index, count, hits, calls } = bucket;
  const matching = calls.filter((call) => filter === 'all' || outcomeOf(call) === filter).reverse();
  const openBoard = (id: string): void => {
    onClose();
    router.navigate(`/board/${id}`);
  };

  return (
    <Sheet title={`When you said ${bucketLabel(index)}`} onClose={onClose}>
      <Text tone="muted">{summary(bucket)}</Text>
      {hits > 0 && hits < count && (
        <Segmented
          label="Outcome"
          options={[
            { value: 'all', label: 'All' },
            { value: 'right', label: OUTCOME_LABELS.right },
            { value: 'wrong', label: OUTCOME_LABELS.wrong },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
      <ShowMore items={matching}>
        {(shown) => (
          <View>
            {shown.map((call) => (
              <ListRow
                key={call.board.id}
                icon={call.hit ? Check : X}
                label={call.board.title}
                detail={`${OUTCOME_LABELS[outcomeOf(call)]} at ${call.confidence}% · ${call.board.leader}`}
                onPress={() => openBoard(call.board.id)}
              />
            ))}
          </View>
        )}
      </ShowMore>
    </Sheet>
  );
}
