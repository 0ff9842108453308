import type { ReactNode } from 'react';

import { isDay } from '@/utils/days';

import { radius, size, space, typography, useTheme } from '../theme';
import type { DayInputProps } from './types';

export function DayInput({
  label,
  value,
  onChange,
  min,
  // Without a maximum, the year takes six digits.
  max = '9999-12-31',
  invalid,
  describedBy,
  testID,
}: DayInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      aria-describedby={describedBy}
      data-testid={testID}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={({ target }) => onChange(isDay(target.value) ? target.value : undefined)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.control,
        padding: `0 ${space.md}px`,
        border: `1px solid ${invalid ? colors.danger : colors.outline}`,
        borderRadius: radius.md,
        background: 'none',
        color: value ? colors.text : colors.muted,
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize,
      }}
    />
  );
}
