import { addMonths } from 'date-fns/addMonths';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Column, Row } from '@/components/Stack';
import { checkInDateProblem, checkInRange } from '@/features/domain/checkInDates';
import { dateOf, dayOf, formatDay, type Day } from '@/utils/days';
import { useToday } from '@/utils/useToday';

interface CheckInDateFieldProps {
  value: Day | undefined;
  onChange: (day: Day | undefined) => void;
}

export function CheckInDateField({ value, onChange }: CheckInDateFieldProps): ReactNode {
  const today = useToday();
  const { earliest, latest } = checkInRange(today);
  const inMonths = (count: number): Day => dayOf(addMonths(dateOf(today), count));
  const shortcuts = [
    { label: '1 week', day: earliest },
    { label: '1 month', day: inMonths(1) },
    { label: '3 months', day: inMonths(3) },
    // Not twelve months, which is a day too far across a leap day.
    { label: '1 year', day: latest },
  ];
  return (
    <Column>
      <Row wrap>
        {shortcuts.map(({ label, day }) => (
          <Chip key={label} label={label} selected={day === value} onPress={() => onChange(day)} />
        ))}
      </Row>
      <DateField
        label="Check-in date"
        labelHidden
        value={value}
        onChange={onChange}
        min={earliest}
        max={latest}
        hint={`Any day from ${formatDay(earliest)} to ${formatDay(latest)}.`}
        error={value && checkInDateProblem(value, today)}
        testID="check-in-date"
      />
    </Column>
  );
}
