import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { dateOf, dayOf, formatDay } from '@/utils/days';
import { useToday } from '@/utils/useToday';

import { useFieldStyles } from '../fieldStyles';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useTheme } from '../theme';
import type { DayInputProps } from './types';

/** iOS shows its calendar in place; Android opens a dialog for as long as the picker is mounted. */
const INLINE = Platform.OS === 'ios';

export function DayInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  testID,
}: DayInputProps): ReactNode {
  const field = useFieldStyles();
  const { scheme, colors } = useTheme();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDay(value) : 'Choose a date';
  const startDay = value ?? (min && min > today ? min : today);

  const toggle = (): void => {
    Keyboard.dismiss();
    // The inline calendar reports no tap on the day that it already highlights.
    if (INLINE && !open) onChange(startDay);
    setOpen(!open);
  };

  return (
    <>
      <Tappable
        aria-label={`${label}, ${shown}`}
        aria-expanded={open}
        onPress={toggle}
        testID={testID}
        style={[field.box, styles.button, invalid && field.invalid]}
      >
        <Text variant="input" tone={value ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon icon={Calendar} tone="muted" />
      </Tappable>
      {open && (
        <DateTimePicker
          mode="date"
          display={INLINE ? 'inline' : 'default'}
          value={dateOf(startDay)}
          minimumDate={min ? dateOf(min) : undefined}
          maximumDate={max ? dateOf(max) : undefined}
          themeVariant={scheme}
          accentColor={colors.accent}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(INLINE);
            onChange(dayOf(date));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
