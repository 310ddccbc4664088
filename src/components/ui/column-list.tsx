import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { GUTTER } from '@/lib/theme';

import { useColumns } from './use-columns';

/** `drawDistance` for a filtered list: each filter change re-renders every mounted row, so few are kept off screen. */
export const FILTERED_DRAW_DISTANCE = 80;

interface ColumnListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>;
  renderItem: (item: Item) => ReactElement;
}

/** A list that gains columns on a tablet. A header needs `px-2` to line up with the items. */
export function ColumnList<Item extends { id: string }>({ renderItem, ...props }: ColumnListProps<Item>) {
  const columns = useColumns();
  return (
    <FlashList
      key={columns}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER / 2, paddingBottom: GUTTER }}
      renderItem={({ item }) => <View className="grow px-2">{renderItem(item)}</View>}
      {...props}
    />
  );
}
