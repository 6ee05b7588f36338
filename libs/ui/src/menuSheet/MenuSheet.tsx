import { ListRow, type ListRowProps } from '../listRow/ListRow';
import { Sheet } from '../sheet/Sheet';
import type { SheetProps } from '../sheet/sheetProps';

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps extends SheetProps {
  items: readonly MenuItem[];
}

/** Lists commands. Choosing one calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {items.map((item, index) => (
        <ListRow
          key={index}
          hasChevron={false}
          titleVariant="body"
          {...item}
          onPress={() => {
            sheetProps.onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
