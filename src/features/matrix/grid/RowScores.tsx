import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Span, Text } from '@/components/Text';
import { formatPosterior, posteriorsOf } from '@/features/domain/posteriors';

import { Live } from '../Live';
import { tallyIn, type Matrix, type MatrixState } from '../matrixStore';

interface RowScoresProps {
  matrix: Matrix;
  id: string;
  active: boolean;
  bayes: boolean;
}

export function RowScores({ matrix, id, active, bayes }: RowScoresProps): ReactNode {
  const own = matrix.ofRow(id);
  const posterior = ({ board }: MatrixState): string => {
    const posteriors = posteriorsOf(board);
    return formatPosterior(posteriors.get(id) ?? 0, posteriors.size);
  };
  return (
    <Text variant="small" tone="muted" style={styles.figures}>
      {bayes && active && (
        <>
          <Span testID={`posterior-${id}`} strong tone="accent">
            <Live matrix={matrix} text={posterior} />
          </Span>
          {' · '}
        </>
      )}
      {!active && 'Ruled out · '}
      <Span strong tone={active ? 'text' : 'muted'}>
        {'Refutation\u00a0'}
        <Span testID={`refutation-${id}`}>
          <Live matrix={own} text={(state) => tallyIn(state, id)?.refutation} />
        </Span>
      </Span>
      {' · Support\u00a0'}
      <Span testID={`support-${id}`}>
        <Live matrix={own} text={(state) => tallyIn(state, id)?.support} />
      </Span>
    </Text>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
