import { DashedArea } from '@tiledrop/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDraggedItems } from '../../components/drag/DragProvider';
import { DropTarget } from '../../components/drag/DropTarget';
import { useCommands } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasTileSource } from './hasTileSource';
import { useAddTile } from './useAddTile';

interface AddAreaProps {
  gridId: string;
  /** Marks the area as the next step. */
  isSuggested: boolean;
  /** Puts the icon beside the label. */
  isSingleLine?: boolean;
  style: StyleProp<ViewStyle>;
}

export function AddArea({
  gridId,
  isSuggested,
  isSingleLine = false,
  style,
}: AddAreaProps) {
  const { t } = useTranslation();
  const { dropOnAddArea } = useCommands();
  const navigation = useAppNavigation();
  const addTile = useAddTile(gridId);
  const draggedItems = useDraggedItems();
  const isDimmed = useMemo(
    () => draggedItems !== null && !hasTileSource(draggedItems),
    [draggedItems]
  );
  const idleEmphasis = isSuggested ? 'accent' : 'none';

  return (
    <DropTarget
      testID="add-area"
      style={style}
      hint={t('grid.dropHints.add')}
      acceptsItems={hasTileSource}
      onDropItems={(items) => dropOnAddArea(gridId, items)}
      tileHandlers={{
        accepts: ({ kind }) => kind === 'newTile',
        onDrop(payload) {
          if (payload.kind === 'newTile') void addTile(payload.source);
        },
      }}
    >
      {({ isHovered }) => (
        <DashedArea
          flexGrow={1}
          flexDirection={isSingleLine ? 'row' : 'column'}
          label={t('grid.addToGrid')}
          icon={Plus}
          emphasis={isHovered ? 'active' : idleEmphasis}
          isDimmed={isDimmed}
          onPress={() => navigation.navigate('AddToGrid', { gridId })}
        />
      )}
    </DropTarget>
  );
}
