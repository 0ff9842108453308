import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { bucketLabel, bucketOf, type Bucket } from '@/features/domain/calibration';
import { formatCount, percent } from '@/utils/text';

/** Fewer would be an anecdote, and would anchor the user on it. */
const FEWEST_TO_QUOTE = 5;

interface BucketRecordProps {
  buckets: Bucket[];
  confidence: number;
}

/** How the user has done when about this sure. */
export function BucketRecord({ buckets, confidence }: BucketRecordProps): ReactNode {
  const bucket = buckets.find(({ index }) => index === bucketOf(confidence));
  if (!bucket || bucket.count < FEWEST_TO_QUOTE) return null;
  const { index, hits, count, hitRate } = bucket;
  const record = `${formatCount(hits)} of ${formatCount(count)} times (${percent(hitRate)})`;
  // Under 50%, a call that did not happen was the one that went as expected.
  const result = confidence < 50 ? 'it happened' : 'you were right';
  return (
    <Notice
      icon={ChartLine}
      message={`When you said ${bucketLabel(index)}, ${result} ${record}.`}
      testID="own-record"
    />
  );
}
