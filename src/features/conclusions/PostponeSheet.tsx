import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { laterDateProblem, type DayRange } from '@/features/domain/checkInDates';
import { postpone } from '@/features/domain/conclusion';
import { editOnceSaved } from '@/features/store/edits';
import { formatDay, type Day } from '@/utils/days';
import { useToday } from '@/utils/useToday';

import { CheckInDateField } from './CheckInDateField';
import type { ConcludedProps } from './CallRecord';

interface PostponeSheetProps extends ConcludedProps {
  range: DayRange;
  onClose: () => void;
  onPostponed: () => void;
}

export function PostponeSheet({
  board,
  conclusion,
  range,
  onClose,
  onPostponed,
}: PostponeSheetProps): ReactNode {
  const today = useToday();
  const [day, setDay] = useState<Day>();
  const { checkInDate: current, confidence } = conclusion;
  const problem = day && laterDateProblem(day, today, current);
  const ahead = current > today;

  const save = async (chosen: Day): Promise<void> => {
    if (!(await editOnceSaved(board.id, (latest, now) => postpone(latest, chosen, now)))) return;
    onClose();
    onPostponed();
    showToast(`Your check-in is now on ${formatDay(chosen, today)}.`);
  };

  return (
    <Sheet
      title="Ask me later"
      onClose={onClose}
      footer={
        <Button
          label="Move check-in"
          variant="primary"
          disabledReason={day ? undefined : 'Choose a new date.'}
          disabled={Boolean(problem)}
          onPress={() => day && save(day)}
        />
      }
    >
      <Text strong>{`It is set for ${formatDay(current)}.`}</Text>
      <Text tone="muted">{`How long after ${ahead ? 'that' : 'today'}?`}</Text>
      <CheckInDateField
        value={day}
        onChange={setDay}
        from={ahead ? current : today}
        range={range}
        error={problem}
      />
      <Text variant="small" tone="muted">
        {`Your confidence stays at ${confidence}%, and the first date stays on record.`}
      </Text>
    </Sheet>
  );
}
