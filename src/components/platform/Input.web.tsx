import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextInputSubmitEditingEvent } from 'react-native';

import type { InputProps } from './types';

/** Adds ARIA state, and `submitBehavior`, which react-native-web does not know. */
export function Input({
  ref,
  invalid,
  describedBy,
  submitBehavior,
  autoFocus,
  ...rest
}: InputProps): ReactNode {
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput);
  // A sheet joins the page only after React would have focused its field.
  const focusAtFirst = useRef(autoFocus);
  useEffect(() => {
    if (focusAtFirst.current) field.current?.focus();
  }, []);

  const staysOnSubmit = submitBehavior === 'submit';

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    rest.onKeyPress?.(event);
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (!staysOnSubmit || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    rest.onSubmitEditing?.(event as unknown as TextInputSubmitEditingEvent);
  };

  return (
    <TextInput
      ref={field}
      aria-invalid={invalid}
      aria-describedby={describedBy}
      {...rest}
      onKeyPress={onKeyPress}
    />
  );
}
