import type { ReactNode } from 'react';

import type { Action } from '@/components/Button';
import { Text } from '@/components/Text';

import { device } from '../device/device';
import { DRAFT_FAILED } from '../messages';
import { Problem } from '../Problem';
import type { Drafting } from './draftingStore';

interface DraftFailureProps {
  failure: NonNullable<Drafting['failure']>;
  /** The review from before "Draft again" is still there. */
  keptReview: boolean;
  onStartBlank: Action['onPress'];
}

export function DraftFailure({ failure, keptReview, onStartBlank }: DraftFailureProps): ReactNode {
  const details = [
    failure === 'interrupted' && 'Drafting stops when you leave the app.',
    failure === 'loading' &&
      device.needsFile() &&
      'The model would not load. You can replace it in Settings.',
    keptReview && 'Your earlier draft is below, as you left it.',
  ].filter(Boolean);
  return (
    <Problem
      message={DRAFT_FAILED}
      action={{ label: 'Start blank', onPress: onStartBlank }}
      testID="draft-error"
    >
      {details.length > 0 && <Text variant="small">{details.join(' ')}</Text>}
    </Problem>
  );
}
