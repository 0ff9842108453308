import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { announce } from '@/components/platform/announce';
import { shieldLastTap } from '@/components/platform/lastTap';
import { Column } from '@/components/Stack';
import { Span, Text } from '@/components/Text';
import { makeStyles, space, typeScale } from '@/components/theme';
import { textSize } from '@/components/platform/textSize';
import { TEXT_RULES } from '@/features/domain/limits';
import { useWords } from '@/features/vocabulary/useWords';

import type { Sentence } from '../pipeline/sentences';
import { PartHeading } from './PartHeading';
import { evidenceOf, type Proposal } from './proposal';

interface ParagraphProps {
  proposal: Proposal;
  sentences: Sentence[];
  onToggle: (sentence: Sentence) => void;
}

/** The person's description, with the sentences in use marked and numbered. */
export function Paragraph({ proposal, sentences, onToggle }: ParagraphProps): ReactNode {
  const words = useWords();
  const styles = useStyles();
  const { description, evidence } = proposal;
  const tooLong = sentences.filter(({ isTooLong }) => isTooLong).length;

  /** Zero for one that is not in use. */
  const numberOf = (sentence: Sentence): number =>
    evidence.findIndex(({ id }) => id === evidenceOf(sentence).id) + 1;

  function toggle(sentence: Sentence | undefined): void {
    if (!sentence) return;
    // The text reflows, so the second half of a double tap could land on another sentence.
    shieldLastTap();
    announce(numberOf(sentence) > 0 ? 'Dropped' : 'In use');
    onToggle(sentence);
  }

  // A phone's screen reader reads a paragraph as one element, and offers these on it.
  const actions = sentences.flatMap((sentence, at) => {
    const label = `${numberOf(sentence) > 0 ? 'Drop' : 'Use'}: ${sentence.title}`;
    return sentence.isTooLong ? [] : [{ name: String(at), label }];
  });

  function draw(sentence: Sentence): ReactNode {
    const typed = description.slice(sentence.start, sentence.end);
    if (sentence.isTooLong)
      return (
        <Span tone="muted" style={styles.leftOut}>
          {typed}
        </Span>
      );
    const number = numberOf(sentence);
    return (
      <Span
        tone={number > 0 ? 'text' : 'muted'}
        role="checkbox"
        aria-checked={number > 0}
        aria-label={number > 0 ? `${words.Evidence} ${number}: ${sentence.title}` : sentence.title}
        {...{ tabIndex: 0 }}
        onPress={() => toggle(sentence)}
        style={[styles.sentence, number > 0 && styles.marked]}
      >
        {number > 0 && (
          <Span tone="accent" strong style={styles.number}>{`\u00a0${number}\u00a0`}</Span>
        )}
        {typed}
      </Span>
    );
  }

  return (
    <Column gap="sm">
      <PartHeading title="Your words">
        <Text variant="small" tone="muted">
          Tap a sentence to use or drop it
        </Text>
      </PartHeading>
      <Card>
        <Text
          testID="description"
          accessibilityActions={actions}
          onAccessibilityAction={({ nativeEvent }) =>
            toggle(sentences[Number(nativeEvent.actionName)])
          }
          style={styles.paragraph}
        >
          {sentences.map((sentence, at) => (
            <Fragment key={sentence.start}>
              {description.slice(sentences[at - 1]?.end ?? 0, sentence.start)}
              {draw(sentence)}
            </Fragment>
          ))}
          {description.slice(sentences.at(-1)?.end ?? 0).trimEnd()}
        </Text>
      </Card>
      {tooLong > 0 && (
        <Text variant="small" tone="muted" testID="too-long">
          {tooLong === 1
            ? 'The crossed-out sentence is'
            : `The ${tooLong} crossed-out sentences are`}{' '}
          left out: {words.aPiece} holds at most {TEXT_RULES.evidenceTitle.max} characters, and
          cutting a sentence could change its meaning.
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Lines far enough apart for a thumb to tell them apart.
  paragraph: { lineHeight: textSize(typeScale.body.line + 10) },
  sentence: { paddingVertical: space.xs, borderRadius: space.xs },
  leftOut: { textDecorationLine: 'line-through' },
  marked: { backgroundColor: colors.accentSoft },
  number: { fontSize: textSize(typeScale.caption.size) },
}));
