import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Span, Text } from '@/components/Text';
import { isActive } from '@/features/domain/board';
import { formatPosterior, posteriorsOf } from '@/features/domain/posteriors';
import { tallyOf } from '@/features/domain/scores';
import { useJournalState } from '@/features/store/state';

import { useLiveRow, type RowSubject } from './useLiveRow';

/** A row's figures. Each is a bare string that follows the store, so a tap renders no view here. */
export function RowScores({ bayes, ...row }: RowSubject & { bayes: boolean }): ReactNode {
  const { id, ratings } = row.hypothesis;
  const active = isActive(row.hypothesis);
  // Which notes show is settled, since one that came or went could rewrap the row.
  const { rated, suggested } = tallyOf(row, row.hypothesis);
  return (
    <>
      {bayes && active && (
        <Text
          testID={`posterior-${id}`}
          variant="small"
          strong
          tone="accent"
          style={styles.posterior}
        >
          <Posterior {...row} />
        </Text>
      )}
      <Text variant="small" tone="muted" style={styles.figures}>
        {!active && 'Ruled out · '}
        <Span strong tone={active ? 'text' : 'muted'}>
          {'Refutation\u00a0'}
          <Span testID={`refutation-${id}`}>
            <Count of="refutation" {...row} />
          </Span>
        </Span>
        {' · Support\u00a0'}
        <Span testID={`support-${id}`}>
          <Count of="support" {...row} />
        </Span>
        {rated < ratings.length && (
          <>
            {' · '}
            <Count of="rated" {...row} />
            {` of ${ratings.length} rated`}
          </>
        )}
        {suggested > 0 && (
          <>
            {' · '}
            <Count of="suggested" {...row} />
            {'\u00a0suggested'}
          </>
        )}
      </Text>
    </>
  );
}

interface CountProps extends RowSubject {
  of: 'refutation' | 'support' | 'rated' | 'suggested';
}

function Count({ of, ...row }: CountProps): ReactNode {
  return useLiveRow(row, (live) => tallyOf(row, live)[of]);
}

function Posterior({ boardId, hypothesis }: RowSubject): ReactNode {
  return useJournalState(({ loaded }) => {
    const board = loaded[boardId]?.board;
    const posteriors = board && posteriorsOf(board);
    return posteriors && formatPosterior(posteriors.get(hypothesis.id) ?? 0, posteriors.size);
  });
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  posterior: { fontVariant: ['tabular-nums'], minWidth: 42 },
});
