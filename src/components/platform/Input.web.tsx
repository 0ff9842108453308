import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextInputSubmitEditingEvent } from 'react-native';

import type { InputProps } from './types';

/** Adds ARIA state, and `submitBehavior`, which react-native-web does not know. */
export function Input({ invalid, describedBy, submitBehavior, ...rest }: InputProps): ReactNode {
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
      aria-invalid={invalid}
      aria-describedby={describedBy}
      {...rest}
      onKeyPress={onKeyPress}
    />
  );
}
