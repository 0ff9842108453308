import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { lengthNote, type LengthLimits } from './lengthNote';
import { Input } from './platform/Input';
import type { InputProps } from './platform/types';
import { Text } from './Text';
import { space, useTheme } from './theme';

interface TextFieldProps
  extends FieldProps, LengthLimits, Omit<InputProps, 'invalid' | 'describedBy'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** With `onSubmitEditing`, Enter submits and the field keeps the focus, multiline or not. */
export function TextField({
  label,
  labelHidden,
  hint,
  error,
  minLength,
  maxLength,
  alwaysCount,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const field = useFieldStyles();
  const { colors } = useTheme();
  const noteId = useId();
  const note = lengthNote(input.value, { minLength, maxLength, alwaysCount });
  const invalid = Boolean(error || note?.over);
  // An error about the length says the same as the count.
  const counter = note && !(error && note.over) && (
    <Text variant="small" tone={note.over ? 'danger' : 'muted'} style={styles.counter}>
      {note.text}
    </Text>
  );

  return (
    <Field {...{ label, labelHidden, hint, error, noteId, counter }}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? note?.text ?? hint}
        invalid={invalid}
        describedBy={noteId}
        autoComplete="off"
        placeholderTextColor={colors.muted}
        submitBehavior={input.onSubmitEditing && 'submit'}
        style={[
          field.box,
          field.text,
          styles.input,
          input.multiline && styles.growing,
          input.multiline && !input.onSubmitEditing && styles.paragraph,
          invalid && field.invalid,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: space.md },
  growing: { maxHeight: 260, textAlignVertical: 'top' },
  paragraph: { minHeight: 92 },
  counter: { marginStart: 'auto' },
});
