import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import { recycledRowKeys } from './keyboard/keys';

/** A list that fills its parent and draws only the rows in view. */
export function LongList<Item>(props: FlashListProps<Item>) {
  return (
    <View {...recycledRowKeys} style={{ flex: 1 }}>
      <FlashList
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        // A new search or sort should start at the top, not follow the row that was in view.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </View>
  );
}
