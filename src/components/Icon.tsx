import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme, type Tone } from './theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

/** A picture beside words. Screen readers skip it, so the words must carry the meaning. */
export function Icon({ icon: Glyph, tone = 'text', size = 20, filled }: IconProps): ReactNode {
  const color = useTheme().colors[tone];
  const fill = filled ? color : 'none';
  return <Glyph aria-hidden color={color} size={size} fill={fill} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
