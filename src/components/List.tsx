import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { listStyles, type ListProps } from './listParts';
import { DISMISS_MODE } from './platform/keyboard';

/** Cards for a `Screen` that does not scroll, mounted only near the viewport. */
export function List<Item>({
  items,
  renderItem,
  header,
  empty,
  filtering,
}: ListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => <View style={listStyles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={listStyles.row}
      ListEmptyComponent={empty}
      initialNumToRender={7}
      windowSize={filtering ? 1.5 : 3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_MODE}
      contentContainerStyle={listStyles.content}
    />
  );
}
