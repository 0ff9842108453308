import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { tapFeedback } from '@/components/platform/tapFeedback';
import { useTextScale } from '@/components/platform/textSize';
import { Sheet } from '@/components/Sheet';
import { size, space } from '@/components/theme';
import { useCramped } from '@/components/useCramped';
import type { RatingValue } from '@/features/domain/ratings';
import { describeRating } from '@/features/vocabulary/describeRating';
import { RATING_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';
import { useLatest } from '@/utils/useLatest';

import { RatingPrompt, type RatingPromptProps } from './RatingPrompt';
import { RatingScale } from './RatingScale';
import { useSheetRoom } from './sheetRoom';

/** At the usual text size, the height in which a field fits between the prompt and the choices. */
const ROOM_FOR_MORE = 600;

export interface RatingSheetProps extends RatingPromptProps {
  /** Takes the title's place. */
  header?: ReactNode;
  /** Just above the choices, or last where that would push them out of view. */
  children?: ReactNode;
  /** Buttons after Not applicable. */
  actions?: ReactNode;
  /** It holds unsaved text. */
  dirty?: boolean;
  onRate: (value: RatingValue) => void;
  /** Offers Clear while there is a rating. */
  onClear?: () => void;
  onClose: () => void;
}

/** Rates one cell. The prompt gives way, so the choices are always in view. */
export function RatingSheet({
  header,
  children,
  actions,
  dirty,
  onRate,
  onClear,
  onClose,
  ...prompt
}: RatingSheetProps): ReactNode {
  const words = useWords();
  const room = useSheetRoom();
  const cramped = useCramped();
  const roomy = room >= ROOM_FOR_MORE * useTextScale();
  // The top of what follows shows that it is there.
  const maxHeight = children && !roomy ? room - size.target : room;
  const { rating } = prompt;
  // It returns no promise, so the choices take the next tap without waiting for a write.
  const rate = useLatest((value: RatingValue): void => {
    tapFeedback();
    onRate(value);
  });
  const notApplicable = rating?.value === 'na' ? rating : undefined;
  const chosen = notApplicable && !notApplicable.suggested;

  return (
    <Sheet
      testID="rating-sheet"
      title={`Rate this ${words.evidence}`}
      {...{ header, dirty, onClose }}
    >
      <View style={{ maxHeight, gap: space.md }}>
        <RatingPrompt {...prompt} />
        {roomy && children}
        <RatingScale rating={rating} suggestedLevel={prompt.suggestion?.level} onRate={rate} />
        <ActionRow>
          <Button
            testID="rate-na"
            label={cramped ? 'N/A' : RATING_LABELS.na}
            accessibilityLabel={
              describeRating(notApplicable ?? { value: 'na', suggested: false }) +
              (chosen ? ', chosen' : '')
            }
            icon={chosen ? Check : undefined}
            onPress={() => rate('na')}
          />
          {actions}
          {rating && onClear && <Button testID="rate-clear" label="Clear" onPress={onClear} />}
        </ActionRow>
      </View>
      {!roomy && children}
    </Sheet>
  );
}
