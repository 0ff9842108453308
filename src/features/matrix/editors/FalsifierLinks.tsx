import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { Text } from '@/components/Text';
import type { Board, Evidence } from '@/features/domain/schema';
import { refuteOffer } from '@/features/ratings/refuteOffer';
import { describeFalsifier } from '@/features/vocabulary/describeFalsifier';
import { RATING_LABELS } from '@/features/vocabulary/labels';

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
  const offerFor = (hypothesisId: string): string | undefined =>
    refuteOffer(board, { hypothesisId, evidenceId: evidence.id });
  return (
    <View>
      <Text variant="small" strong level={3}>
        This is the falsifier for
      </Text>
      {board.hypotheses.map(({ id, title, falsifier }) => (
        <Fragment key={id}>
          <Checkbox
            label={title}
            accessibilityLabel={`This is the falsifier for ${title}`}
            detail={falsifier ?? describeFalsifier('notSet')}
            value={linked.includes(id)}
            onChange={(on) =>
              onChange({ linked: toggled(linked, id, on), refuted: toggled(refuted, id, false) })
            }
          />
          {linked.includes(id) && offerFor(id) && (
            <View style={styles.offer}>
              <Checkbox
                label={`Also rate that cell ${RATING_LABELS.strongAgainst}`}
                detail={offerFor(id)}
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
