import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { reopen, reopenProblem } from '@/features/domain/conclusion';
import { TEXT_RULES } from '@/features/domain/limits';
import { FormSheet } from '@/features/forms/FormSheet';
import { useForm } from '@/features/forms/useForm';
import { editOnceSaved } from '@/features/store/edits';

import type { ConcludedProps } from './CallRecord';

const schema = z.object({ note: z.string() });

const DUE = 'This check-in is due, and withdrawing a call now could flatter your calibration.';

interface ReopenSheetProps extends ConcludedProps {
  due: boolean;
  onCheckIn: () => void;
  onReopened: () => void;
  onClose: () => void;
}

export function ReopenSheet({
  board,
  conclusion,
  due,
  onCheckIn,
  onReopened,
  onClose,
}: ReopenSheetProps): ReactNode {
  const form = useForm({
    name: 'reopen',
    owner: { board: board.id, conclusion: conclusion.concludedAt },
    schema,
    saved: { note: '' },
    rules: { note: TEXT_RULES.note },
    save: ({ note }) => editOnceSaved(board.id, (latest, now) => reopen(latest, now, note)),
    onSaved: () => {
      onReopened();
      showToast('Reopened. Your call stays on record.');
    },
  });
  const full = reopenProblem(board);
  const effect = `Reopening deletes the conclusion and its reminder. Your call at ${conclusion.confidence}% stays in the board's history.`;

  return (
    <FormSheet
      title={due ? 'Check in first?' : 'Reopen this board?'}
      form={form}
      onClose={onClose}
      footer={
        <>
          {due ? (
            <Button label="Check in" variant="primary" onPress={onCheckIn} />
          ) : (
            <Button label="Cancel" onPress={onClose} />
          )}
          <Button
            label={due ? 'Reopen anyway' : 'Reopen'}
            variant="danger"
            disabled={Boolean(full)}
            onPress={form.submit}
            testID="reopen-confirm"
          />
        </>
      }
    >
      {full ? (
        <Notice tone="warning" message={full} />
      ) : (
        <>
          <Text tone="muted">{due ? `${DUE} ${effect}` : effect}</Text>
          <TextField label="What changed? (optional)" multiline {...form.field('note')} />
        </>
      )}
    </FormSheet>
  );
}
