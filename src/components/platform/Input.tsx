import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { startTransition, use, useOptimistic, type ComponentType, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { SheetContext } from '../sheet/context';
import type { InputProps } from './types';

// Its ref is typed as gesture-handler's TextInput, which forwards to the ordinary one.
const LiftingInput = BottomSheetTextInput as ComponentType<InputProps>;

export function Input({
  invalid: _invalid,
  describedBy: _describedBy,
  ...rest
}: InputProps): ReactNode {
  return use(SheetContext) ? <SheetInput {...rest} /> : <TextInput {...rest} />;
}

/**
 * A sheet's content hears of its owner's state one render late. In that render the field would be
 * set back to its old text, which drops keys and moves the caret, so it shows the new text at once.
 */
function SheetInput({ value, onChangeText, ...rest }: InputProps): ReactNode {
  const [shown, show] = useOptimistic(value);
  const change = (text: string): void => {
    onChangeText?.(text);
    startTransition(() => show(text));
  };
  return <LiftingInput value={shown} onChangeText={change} {...rest} />;
}
