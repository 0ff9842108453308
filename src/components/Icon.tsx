import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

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
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} fill={filled ? color : 'none'} />
    </View>
  );
}
