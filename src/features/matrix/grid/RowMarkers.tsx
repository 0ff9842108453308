import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { useTextScale } from '@/components/platform/textSize';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { size, space, typeScale, type Tone } from '@/components/theme';
import { wasObserved } from '@/features/domain/falsifiers';
import { describeFalsifier } from '@/features/vocabulary/describeFalsifier';

import { Live } from '../Live';
import { tallyIn, type Matrix, type MatrixState } from '../matrixStore';
import type { Row } from '../rows';
import { verdictOn } from '../verdictOn';

const ICON = 13;
/** The width of the word "One-sided" at the usual text size, and a little over. */
const BIAS_WORD = 68;

interface RowMarkersProps {
  matrix: Matrix;
  row: Row;
}

/** The line under a row's scores: its verdict, its gaps, its falsifier and the bias flag. */
export function RowMarkers({ matrix, row: { id, falsifier, place } }: RowMarkersProps): ReactNode {
  const { roomForGaps, roomForSuggestions, roomForBias } = place;
  const own = matrix.ofRow(id);
  const verdict = useStore(own, ({ board }) => verdictOn(board, id));
  const oneSided = useStore(own, (state) => tallyIn(state, id)?.oneSided);
  const biasWidth = { width: ICON + space.xs + BIAS_WORD * useTextScale() };
  const observed = wasObserved(falsifier);
  const progress = (state: MatrixState): string => {
    const { rated = 0, unrated = 0, suggested = 0 } = tallyIn(state, id) ?? {};
    return [
      (roomForGaps || unrated > 0) && `${rated} of ${rated + unrated} rated`,
      (roomForSuggestions || suggested > 0) && `${suggested}\u00a0suggested`,
    ]
      .filter(Boolean)
      .join(' · ');
  };

  return (
    <View style={styles.line}>
      {verdict && <Badge testID={`verdict-on-${id}`} label={verdict} tone="accent" />}
      {(roomForGaps || roomForSuggestions) && (
        <Text variant="small" tone="muted" style={styles.figures}>
          <Live matrix={own} text={progress} />
        </Text>
      )}
      {(falsifier !== 'notSet' || oneSided || roomForBias) && (
        <View style={styles.markers}>
          {falsifier !== 'notSet' && (
            <Marker
              testID={observed ? `falsifier-observed-${id}` : undefined}
              icon={observed ? TriangleAlert : Crosshair}
              tone={falsifier === 'observed' ? 'danger' : 'muted'}
              label={observed ? describeFalsifier(falsifier) : 'Falsifier set'}
              onPress={() => matrix.sheets.open({ on: 'hypothesis', id, kind: 'falsifier' })}
            />
          )}
          {oneSided ? (
            <Marker
              testID={`bias-${id}`}
              icon={Flag}
              tone="accent"
              label="One-sided"
              onPress={() => matrix.sheets.open({ on: 'hypothesis', id, kind: 'bias' })}
              style={biasWidth}
            />
          ) : (
            roomForBias && (
              <View style={[styles.marker, styles.room, biasWidth]}>
                <Text aria-hidden variant="small">
                  {'\u00a0'}
                </Text>
              </View>
            )
          )}
        </View>
      )}
    </View>
  );
}

interface MarkerProps extends Pick<ViewProps, 'testID' | 'style'> {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  onPress: () => void;
}

function Marker({ icon, tone, label, style, ...rest }: MarkerProps): ReactNode {
  return (
    <Tappable style={[styles.marker, style]} {...rest}>
      <Icon icon={icon} tone={tone} size={ICON} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

// A marker's touch area reaches over the scores and down to the cells, and takes no other's taps.
const OVERHANG = { top: size.target - typeScale.small.line - space.sm, bottom: space.sm };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  figures: { fontVariant: ['tabular-nums'] },
  markers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    maxWidth: '100%',
    marginTop: -OVERHANG.top,
    marginBottom: -OVERHANG.bottom,
    pointerEvents: 'box-none',
  },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingTop: OVERHANG.top,
    paddingBottom: OVERHANG.bottom,
  },
  room: { pointerEvents: 'none' },
});
