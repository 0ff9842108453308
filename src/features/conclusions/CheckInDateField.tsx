import { addMonths } from 'date-fns/addMonths';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Column, Row } from '@/components/Stack';
import type { DayRange } from '@/features/domain/checkInDates';
import { addDays, dateOf, dayOf, formatDay, type Day } from '@/utils/days';

interface CheckInDateFieldProps {
  value: Day | undefined;
  onChange: (day: Day | undefined) => void;
  /** The day that the shortcuts count from. */
  from: Day;
  range: DayRange;
  error: string | undefined;
}

export function CheckInDateField({
  value,
  onChange,
  from,
  range: { earliest, latest },
  error,
}: CheckInDateFieldProps): ReactNode {
  const inMonths = (count: number): Day => dayOf(addMonths(dateOf(from), count));
  const shortcuts = [
    { label: '1 week', day: addDays(from, 7) },
    { label: '1 month', day: inMonths(1) },
    { label: '3 months', day: inMonths(3) },
    // Not twelve months, which is a day too far across a leap day.
    { label: '1 year', day: addDays(from, 365) },
  ].filter(({ day }) => day <= latest);
  return (
    <Column>
      {shortcuts.length > 0 && (
        <Row wrap>
          {shortcuts.map(({ label, day }) => (
            <Chip
              key={label}
              label={label}
              selected={day === value}
              onPress={() => onChange(day)}
            />
          ))}
        </Row>
      )}
      <DateField
        label="Check-in date"
        labelHidden
        value={value}
        onChange={onChange}
        min={earliest}
        max={latest}
        hint={`Any day from ${formatDay(earliest)} to ${formatDay(latest)}.`}
        error={error}
        testID="check-in-date"
      />
    </Column>
  );
}
