import X from 'lucide-react-native/icons/x';
import { useId, type ReactNode } from 'react';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { DayInput } from './platform/DayInput';
import type { DayInputProps } from './platform/types';
import { Column, Row } from './Stack';

interface DateFieldProps extends FieldProps, Omit<DayInputProps, 'invalid' | 'describedBy'> {
  clearable?: boolean;
}

export function DateField({
  labelHidden,
  hint,
  error,
  clearable,
  ...input
}: DateFieldProps): ReactNode {
  const noteId = useId();
  return (
    <Field label={input.label} {...{ labelHidden, hint, error, noteId }}>
      <Row gap="xs" style={{ alignItems: 'flex-start' }}>
        <Column fill>
          <DayInput invalid={Boolean(error)} describedBy={noteId} {...input} />
        </Column>
        {clearable && input.value !== undefined && (
          <IconButton
            icon={X}
            tone="muted"
            label="Clear the date"
            onPress={() => input.onChange(undefined)}
          />
        )}
      </Row>
    </Field>
  );
}
