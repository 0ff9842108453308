import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import type { RangeInputProps } from './platform/types';
import { size, useTheme } from './theme';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  const position = value ?? (min + max) / 2;
  const adjust = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    const next = position + (actionName === 'increment' ? step : -step);
    onChange(Math.min(max, Math.max(min, next)));
  };
  // On iOS the library hands neither label nor value to the control that VoiceOver reads.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjust}
    >
      <NativeSlider
        importantForAccessibility="no"
        value={position}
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
    </View>
  );
}
