import type { ReactNode, Ref } from 'react';
import type { ScrollViewProps, TextInput, TextInputProps, ViewProps } from 'react-native';

import type { Day } from '@/utils/days';

export interface ChildrenProps {
  children: ReactNode;
}

export interface PageProps extends ViewProps {
  title: string;
}

export interface KeyboardScrollProps extends ScrollViewProps {
  /** Room to keep between the focused field and the keyboard. */
  clearance: number;
}

export interface AboveKeyboardProps extends ChildrenProps {
  enabled: boolean;
  /** Padding for the home indicator, which the keyboard may cover. */
  inset: number;
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** The id of the text that explains the field. */
  describedBy?: string;
}

export interface RangeInputProps {
  label: string;
  /** `undefined` until the user has chosen. */
  value: number | undefined;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step: number;
  /** The value as it is spoken. */
  valueText: string;
  testID?: string;
}

export interface DayInputProps {
  label: string;
  value: Day | undefined;
  onChange: (day: Day | undefined) => void;
  /** Guides the picker. A browser still lets any day be typed, so check it too. */
  min?: Day;
  max?: Day;
  invalid: boolean;
  describedBy: string;
  testID?: string;
}
