import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { Text } from '@/components/Text';
import { columnOf } from '@/features/domain/board';
import { ratingAt } from '@/features/domain/ratings';
import type { Board, Evidence } from '@/features/domain/schema';
import { FALSIFIER_LABELS, RATING_LABELS } from '@/features/vocabulary/labels';

interface Links {
  linked: string[];
  refuted: string[];
}

interface FalsifierLinksProps extends Links {
  board: Board;
  evidence: Evidence;
  onChange: (links: Partial<Links>) => void;
}

function toggled(ids: string[], id: string, on: boolean): string[] {
  return on ? [...ids, id] : ids.filter((each) => each !== id);
}

/** A checkbox for each hypothesis. Ticking one offers the matching rating, and never assumes it. */
export function FalsifierLinks({
  board,
  evidence,
  linked,
  refuted,
  onChange,
}: FalsifierLinksProps): ReactNode {
  if (board.hypotheses.length === 0) return null;
  const column = columnOf(board, evidence.id);
  return (
    <View>
      <Text variant="small" strong level={3}>
        This is the falsifier for
      </Text>
      {board.hypotheses.map(({ id, title, falsifier, ratings }) => (
        <Fragment key={id}>
          <Checkbox
            label={title}
            accessibilityLabel={`This is the falsifier for ${title}`}
            detail={falsifier ?? FALSIFIER_LABELS.notSet}
            value={linked.includes(id)}
            onChange={(on) => onChange({ linked: toggled(linked, id, on) })}
          />
          {linked.includes(id) && ratingAt(ratings, column)?.value !== 'strongAgainst' && (
            <View style={styles.offer}>
              <Checkbox
                label={`Also rate that cell ${RATING_LABELS.strongAgainst}`}
                value={refuted.includes(id)}
                onChange={(on) => onChange({ refuted: toggled(refuted, id, on) })}
              />
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { marginStart: 36 } });
