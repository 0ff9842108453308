import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles, space } from '@/components/theme';
import { useWords } from '@/features/vocabulary/useWords';

import { GUTTER } from './geometry';

export function ColumnAxis({ count }: { count: number }): ReactNode {
  const { ruled } = useStyles();
  const note = count === 0 ? 'None yet' : `${count} in all`;
  return (
    <Axis
      title={useWords().AllEvidence}
      icon={ArrowRight}
      note={note}
      style={count === 0 && ruled}
    />
  );
}

export function RowAxis(): ReactNode {
  const { ruled } = useStyles();
  const note = 'Fewest refutations first';
  return <Axis title={useWords().Hypotheses} icon={ArrowDown} note={note} style={ruled} />;
}

interface AxisProps {
  title: string;
  icon: LucideIcon;
  note: string;
  style?: StyleProp<ViewStyle>;
}

function Axis({ title, icon, note, style }: AxisProps): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap="xs" style={[styles.axis, style]}>
      <Text variant="caption" strong level={3}>
        {title}
      </Text>
      <Icon icon={icon} tone="muted" size={13} />
      <Text variant="caption" tone="muted" style={styles.note}>
        {note}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  axis: { paddingHorizontal: GUTTER },
  ruled: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.line },
  note: { marginStart: 'auto' },
}));
