import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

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

function SheetInput({ ref, autoFocus, ...rest }: InputProps): ReactNode {
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput);

  // A sheet rises only when told that the keyboard has appeared, and Android says nothing when
  // one passes straight from another field. So that one leaves first.
  const [waiting] = useState(() => autoFocus && KeyboardController.isVisible());
  useEffect(() => {
    if (waiting) void KeyboardController.dismiss().then(() => field.current?.focus());
  }, [waiting]);

  return <LiftingInput ref={field} autoFocus={autoFocus && !waiting} {...rest} />;
}
