import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { DISMISS_MODE } from '../platform/keyboard';
import { listLayout } from './layout';
import type { Keyed, ListProps } from './types';

/** Rows for a `Screen` that does not scroll, mounted only near the viewport. */
export function List<Item extends Keyed>({
  items,
  renderItem,
  header,
  empty,
  searching,
}: ListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      // Native views cost more to make than to reuse.
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => (
        <View style={!searching && listLayout.card}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={listLayout.header}
      ListEmptyComponent={empty}
      initialNumToRender={7}
      windowSize={searching ? 1.5 : 3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_MODE}
      contentContainerStyle={listLayout.content}
    />
  );
}
