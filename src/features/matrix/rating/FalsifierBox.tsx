import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { shieldLastTap } from '@/components/platform/lastTap';
import { useTextScale } from '@/components/platform/textSize';
import { Span, Text } from '@/components/Text';
import { makeStyles, radius, size, space } from '@/components/theme';
import type { Board } from '@/features/domain/schema';
import { PromptScroll, type OnTurn } from '@/features/ratings/PromptScroll';
import { LARGEST_LABEL_SCALE } from '@/features/ratings/sheetRoom';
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
  onTurn?: OnTurn;
}

/** The hypothesis's falsifier, at the moment when the evidence may be it. Linking rates nothing. */
export function FalsifierBox({
  stage,
  kind,
  text,
  onLink,
  onRateStronglyAgainst,
  onTurn,
}: FalsifierBoxProps): ReactNode {
  const styles = useStyles();
  const words = useWords();
  // At large text the words fill the box, and a button after them would be out of sight.
  const large = useTextScale() > LARGEST_LABEL_SCALE;
  const linked = stage !== 'unlinked';
  const action = linked ? 'Unlink' : `This is it: link this ${words.evidence} as the falsifier`;
  const toggle = (): void => {
    // The button turns into its opposite.
    shieldLastTap();
    onLink(!linked);
  };

  return (
    <View testID="rating-falsifier" style={styles.box}>
      <PromptScroll
        onTurn={onTurn}
        tabIndex={large ? 0 : undefined}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {stage === 'unlinked' ? (
          <Text variant="small" style={styles.words}>
            <Span tone="muted">{`${kindWords(kind).wrongIf}: `}</Span>
            {text}
          </Text>
        ) : (
          <Text
            variant="small"
            strong
            tone="danger"
            style={stage === 'offering' ? styles.line : styles.words}
          >
            {describeFalsifier(stage === 'linkedSetAside' ? 'observedSetAside' : 'observed')}
          </Text>
        )}
        {stage === 'offering' && (
          <Button
            label={`Rate ${RATING_LABELS.strongAgainst}`}
            variant="danger"
            compact
            onPress={onRateStronglyAgainst}
            style={styles.offer}
          />
        )}
        {!large && (
          <Button
            testID="link-falsifier"
            label={linked ? 'Unlink' : 'This is it'}
            accessibilityLabel={action}
            compact
            onPress={toggle}
          />
        )}
      </PromptScroll>
      {large && (
        <View style={styles.beside}>
          <IconButton
            testID="link-falsifier"
            label={action}
            icon={linked ? Unlink : Link}
            onPress={toggle}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    // It gives way before the titles do.
    flexShrink: 12,
    minHeight: size.target + 2 * space.sm + 2,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  scroll: { flex: 1 },
  beside: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flexGrow: 1, flexBasis: 150 },
  line: { width: '100%' },
  offer: { flexGrow: 1 },
}));
