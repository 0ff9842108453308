import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_GAP = 10;

export const HasRow = createContext((_index: number): boolean => true);

/** FlashList throws when it hears the size of a row that a search has removed meanwhile. */
export function ListCell({
  index,
  onLayout,
  style,
  ...rest
}: ViewProps & { index: number }): ReactNode {
  const hasRow = use(HasRow);
  return (
    <View
      testID="list-row"
      onLayout={(event) => hasRow(index) && onLayout?.(event)}
      style={[style, { paddingBottom: CARD_GAP }]}
      {...rest}
    />
  );
}
