import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { shieldLastTap } from '@/components/platform/lastTap';
import { Span, Text } from '@/components/Text';
import { makeStyles, radius, space } from '@/components/theme';
import type { Board } from '@/features/domain/schema';
import { describeFalsifier } from '@/features/vocabulary/describeFalsifier';
import { kindWords } from '@/features/vocabulary/kindWords';
import { RATING_LABELS } from '@/features/vocabulary/labels';
import { useWords } from '@/features/vocabulary/useWords';

import type { CellFacts } from './cellFacts';

/** `offering` is linked, and not yet rated Strongly against by the person. */
export type FalsifierStage = 'unlinked' | 'offering' | 'linked' | 'linkedSetAside';

export function falsifierStage(facts: CellFacts): FalsifierStage | undefined {
  const { hypothesis, evidence, rating, linked } = facts;
  if (!linked) return hypothesis.falsifier ? 'unlinked' : undefined;
  if (evidence.setAside) return 'linkedSetAside';
  return rating?.value === 'strongAgainst' && !rating.suggested ? 'linked' : 'offering';
}

interface FalsifierBoxProps {
  stage: FalsifierStage;
  kind: Board['kind'];
  /** The falsifier as the person wrote it. */
  text: ReactNode;
  onLink: (linked: boolean) => void;
  onRateStronglyAgainst: () => void;
}

/** The hypothesis's falsifier, at the moment when the evidence may be it. Linking rates nothing. */
export function FalsifierBox({
  stage,
  kind,
  text,
  onLink,
  onRateStronglyAgainst,
}: FalsifierBoxProps): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const link = (linked: boolean): void => {
    // Another button takes this one's place.
    shieldLastTap();
    onLink(linked);
  };

  if (stage === 'unlinked') {
    return (
      <View testID="rating-falsifier" style={styles.box}>
        <Text variant="small" style={styles.words}>
          <Span tone="muted">{`${kindWords(kind).wrongIf}: `}</Span>
          {text}
        </Text>
        <Button
          testID="link-falsifier"
          label="This is it"
          accessibilityLabel={`This is it: link this ${words.evidence} as the falsifier`}
          compact
          onPress={() => link(true)}
        />
      </View>
    );
  }
  return (
    <View testID="rating-falsifier" style={styles.box}>
      <Text
        variant="small"
        numberOfLines={1}
        style={stage === 'offering' ? styles.line : styles.words}
      >
        <Span strong tone="danger">
          {describeFalsifier(stage === 'linkedSetAside' ? 'observedSetAside' : 'observed')}
        </Span>
        {'  '}
        {text}
      </Text>
      {stage === 'offering' && (
        <Button
          label={`Rate ${RATING_LABELS.strongAgainst}`}
          variant="danger"
          compact
          onPress={onRateStronglyAgainst}
          style={styles.offer}
        />
      )}
      <Button label="Unlink" compact onPress={() => link(false)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  words: { flexGrow: 1, flexBasis: 150 },
  line: { width: '100%' },
  offer: { flexGrow: 1 },
}));
