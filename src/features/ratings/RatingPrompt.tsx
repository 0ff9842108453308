import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useTextScale } from '@/components/platform/textSize';
import { Text } from '@/components/Text';
import { space, typeScale } from '@/components/theme';
import { useCramped } from '@/components/useCramped';
import type { Rating, RatingValue } from '@/features/domain/ratings';
import type { Board } from '@/features/domain/schema';
import { kindWords } from '@/features/vocabulary/kindWords';
import { RATING_LABELS } from '@/features/vocabulary/labels';

import { PromptScroll, type OnTurn } from './PromptScroll';
import { LARGEST_LABEL_SCALE, leastTitleHeight } from './sheetRoom';

export function describeSuggestion(value: RatingValue, briefly: boolean): string {
  return `Suggested: ${RATING_LABELS[value]}.${briefly ? '' : ' Tap it to agree.'}`;
}

/** A suggestion that changes from cell to cell while the sheet stays as it is. */
export interface LiveSuggestion {
  words: ReactNode;
  /** Its place in `RATING_VALUES`, or -1. */
  level: SharedValue<number>;
}

export interface RatingPromptProps {
  kind: Board['kind'];
  hypothesis: ReactNode;
  evidence: ReactNode;
  rating: Rating | undefined;
  /** In place of a `rating`. */
  suggestion?: LiveSuggestion;
  /** Under the evidence: where and when it was seen. */
  source?: ReactNode;
  /** Under the hypothesis. It must shrink where room is short. */
  falsifier?: ReactNode;
  /** For a sheet that visits many cells: one height for all, and when each part changes. */
  paging?: { height: number; onEvidence: OnTurn; onCell: OnTurn };
}

/** What a cell asks. Its parts scroll apart, so that none can push another out of view. */
export function RatingPrompt({
  kind,
  hypothesis,
  evidence,
  rating,
  source,
  falsifier,
  paging,
  suggestion,
}: RatingPromptProps): ReactNode {
  const cramped = useCramped();
  const suggested = rating?.suggested
    ? describeSuggestion(rating.value, cramped)
    : suggestion?.words;
  const parts = (
    <>
      <Part onTurn={paging?.onEvidence} label={kindWords(kind).howWell} givesWay={3}>
        <Text testID="rating-evidence" variant="heading">
          {evidence}
        </Text>
        {source ? (
          <Text testID="rating-source" variant="small" tone="muted">
            {source}
          </Text>
        ) : null}
      </Part>
      <Part onTurn={paging?.onCell} label={kindWords(kind).suppose} givesWay={1}>
        <Text testID="rating-hypothesis" variant="heading">
          {hypothesis}
        </Text>
      </Part>
      {falsifier}
      {suggested ? (
        <Text
          variant="small"
          tone="accent"
          strong
          maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
          style={styles.suggestion}
        >
          {suggested}
        </Text>
      ) : null}
    </>
  );
  if (!paging) return <View style={styles.prompt}>{parts}</View>;
  // Out of the sheet's flow, so that new words are laid out without the sheet around them.
  return (
    <View style={[styles.prompt, { height: paging.height }]}>
      <View testID="pass-prompt" style={[styles.prompt, StyleSheet.absoluteFill]}>
        {parts}
      </View>
    </View>
  );
}

interface PartProps {
  label: string;
  /** Its share of any shortage of room. */
  givesWay: number;
  children: ReactNode;
  onTurn: OnTurn | undefined;
}

function Part({ label, givesWay, children, onTurn }: PartProps): ReactNode {
  const scale = useTextScale();
  const labelHeight = typeScale.small.line * Math.min(scale, LARGEST_LABEL_SCALE);
  return (
    <View style={{ flexShrink: givesWay, minHeight: labelHeight + leastTitleHeight(scale) }}>
      <Text
        variant="small"
        tone="muted"
        maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <PromptScroll onTurn={onTurn} tabIndex={0}>
        {children}
      </PromptScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexShrink: 1, gap: space.md },
  label: { flexShrink: 0 },
  suggestion: { flexShrink: 0, marginTop: 'auto' },
});
