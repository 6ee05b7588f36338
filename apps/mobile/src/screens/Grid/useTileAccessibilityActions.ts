import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';

interface TileActionOptions {
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onMoveBy: (indexOffset: number) => void;
}

/** Returns the props that let a screen reader edit and reorder a tile. */
export function useTileAccessibilityActions({
  isFirst,
  isLast,
  onEdit,
  onMoveBy,
}: TileActionOptions) {
  const { t } = useTranslation();
  const actions = [
    { name: 'edit', isAvailable: true, run: onEdit },
    { name: 'moveEarlier', isAvailable: !isFirst, run: () => onMoveBy(-1) },
    { name: 'moveLater', isAvailable: !isLast, run: () => onMoveBy(1) },
  ] as const;

  return {
    accessibilityActions: actions
      .filter(({ isAvailable }) => isAvailable)
      .map(({ name }) => ({ name, label: t(`grid.tile.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
