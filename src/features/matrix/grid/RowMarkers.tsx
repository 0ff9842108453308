import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { space, type Tone } from '@/components/theme';
import type { FalsifierState } from '@/features/domain/board';
import { FALSIFIER_LABELS } from '@/features/vocabulary/labels';

import type { OpenSheet } from '../sheets';

interface RowMarkersProps {
  id: string;
  oneSided: boolean;
  falsifier: FalsifierState;
  open: OpenSheet;
}

/** The bias flag and the falsifier's state. Each opens its explanation. */
export function RowMarkers({ id, oneSided, falsifier, open }: RowMarkersProps): ReactNode {
  if (!oneSided && falsifier === 'notSet') return null;
  const explainFalsifier = (): void => open({ on: 'hypothesis', id, kind: 'falsifier' });
  return (
    <View style={styles.markers}>
      {oneSided && (
        <Marker
          testID={`bias-${id}`}
          icon={Flag}
          tone="accent"
          label="One-sided"
          onPress={() => open({ on: 'hypothesis', id, kind: 'bias' })}
        />
      )}
      {falsifier === 'observed' && (
        <Marker
          testID={`falsifier-observed-${id}`}
          icon={TriangleAlert}
          tone="danger"
          label={FALSIFIER_LABELS.observed}
          onPress={explainFalsifier}
        />
      )}
      {falsifier === 'notObserved' && (
        <Marker icon={Crosshair} tone="muted" label="Falsifier set" onPress={explainFalsifier} />
      )}
    </View>
  );
}

interface MarkerProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  onPress: () => void;
  testID?: string;
}

function Marker({ icon, tone, label, ...rest }: MarkerProps): ReactNode {
  return (
    <Tappable style={styles.marker} {...rest}>
      <Icon icon={icon} tone={tone} size={13} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

// A marker's touch area fills the space between title and cells. Any more would steal their taps.
const OVERHANG = { top: 5, bottom: 8 };

const styles = StyleSheet.create({
  markers: {
    flexDirection: 'row',
    gap: 10,
    maxWidth: '100%',
    marginTop: -OVERHANG.top,
    marginBottom: -OVERHANG.bottom,
  },
  marker: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: OVERHANG.top,
    paddingBottom: OVERHANG.bottom,
  },
});
