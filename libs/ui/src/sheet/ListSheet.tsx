import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { Divider } from '../divider/Divider';
import { SheetFrame } from './SheetFrame';
import type { SheetProps } from './sheetProps';
import { useScrollableProps } from './useScrollableProps';

interface ListSheetProps<Item> extends SheetProps {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the items, above them. */
  header?: ReactElement;
  /** Scrolls with the items, below them. */
  listFooter?: ReactElement;
  emptyState?: ReactElement;
  /** Requests the next page of `items`. */
  onEndReached?: () => void;
}

/** Renders a sheet with a virtualized list of any length. */
export function ListSheet<Item>({
  items,
  getItemKey,
  renderItem,
  header,
  listFooter,
  emptyState,
  onEndReached,
  ...sheetProps
}: ListSheetProps<Item>) {
  const scrollableProps = useScrollableProps(sheetProps);
  return (
    <SheetFrame {...sheetProps}>
      <BottomSheetFlatList
        {...scrollableProps}
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListFooterComponent={listFooter}
        ListEmptyComponent={emptyState}
        onEndReached={onEndReached}
        windowSize={5}
        // Clipping would detach the dragged row when the sheet is lowered.
        removeClippedSubviews={false}
      />
    </SheetFrame>
  );
}
