import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { checkInDateProblem } from '@/features/domain/checkInDates';
import { postpone } from '@/features/domain/conclusion';
import { editOnceSaved } from '@/features/store/edits';
import { formatDay, type Day } from '@/utils/days';
import { useToday } from '@/utils/useToday';

import { CheckInDateField } from './CheckInDateField';
import type { ConcludedProps } from './ConclusionRecord';

interface PostponeSheetProps extends ConcludedProps {
  onClose: () => void;
  onPostponed: () => void;
}

export function PostponeSheet({
  board,
  conclusion,
  onClose,
  onPostponed,
}: PostponeSheetProps): ReactNode {
  const today = useToday();
  const [day, setDay] = useState<Day>();

  const save = async (chosen: Day): Promise<void> => {
    // Choosing the date that it already has is no postponement.
    const saved =
      chosen === conclusion.checkInDate ||
      (await editOnceSaved(board.id, (latest, now) => postpone(latest, chosen, now)));
    if (!saved) return;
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
          disabled={Boolean(day && checkInDateProblem(day, today))}
          onPress={() => day && save(day)}
        />
      }
    >
      <Text tone="muted">
        {`Your confidence stays at ${conclusion.confidence}%, and the first date stays on record.`}
      </Text>
      <CheckInDateField value={day} onChange={setDay} />
    </Sheet>
  );
}
