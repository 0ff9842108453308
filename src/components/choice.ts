export interface Option<Value extends string> {
  value: Value;
  label: string;
  testID?: string;
}

/** What every control that picks one of several takes. */
export interface ChoiceProps<Value extends string, Item = Option<Value>> {
  label: string;
  options: readonly Item[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  testID?: string;
}
