import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

import type { RangeInputProps } from './platform/types';
import { size, useTheme } from './theme';

/** While unset, the thumb rests greyed in the middle. `label` is spoken, not shown. */
export function Slider({
  label,
  value,
  onChange,
  min,
  max,
  step,
  valueText,
  testID,
}: RangeInputProps): ReactNode {
  const { colors } = useTheme();
  const tint = value === undefined ? colors.outline : colors.accent;
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value ?? (min + max) / 2}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      // Touching the resting thumb changes nothing, yet chooses the middle.
      onSlidingComplete={onChange}
      thumbTintColor={tint}
      minimumTrackTintColor={tint}
      maximumTrackTintColor={colors.outline}
      testID={testID}
      style={{ height: size.target }}
    />
  );
}
