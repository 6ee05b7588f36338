import { Box, IconButton, PressableBox, Text } from '@tiledrop/ui';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  useDragOrigin,
  useDragStore,
} from '../../components/drag/DragProvider';
import { useDragSource } from '../../components/drag/useDragSource';
import { useInputStore } from '../../hooks/storeHooks';
import type { InputItem } from '../../models/inputItem';
import { ItemThumbnails } from './ItemThumbnails';

function InputHint({ isDragging }: { isDragging: boolean }) {
  const { t } = useTranslation();
  const dropHint = useDragStore((state) => state.hint);
  return (
    <Text
      variant="detail"
      color="accent"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {dropHint ??
        t(isDragging ? 'grid.inputBar.dragHint' : 'grid.inputBar.hint')}
    </Text>
  );
}

interface InputBarProps {
  items: readonly InputItem[];
  summary: string;
  onPress: () => void;
}

/** Shows the items that the user holds, and is the handle that drags them. */
export function InputBar({ items, summary, onPress }: InputBarProps) {
  const { t } = useTranslation();
  const clearItems = useInputStore((state) => state.clearItems);
  const isDragging = useDragOrigin() !== null;
  const gesture = useDragSource({
    activation: 'immediate',
    getPayload: () => ({ kind: 'items', origin: 'inputBar', items }),
    testID: 'input-bar-drag',
  });

  return (
    <GestureDetector gesture={gesture}>
      <Box
        testID="input-bar"
        collapsable={false}
        flexDirection="row"
        alignItems="center"
        borderRadius="card"
        borderWidth={1.5}
        borderColor="accent"
        backgroundColor="accentSurface"
      >
        <PressableBox
          aria-label={t('grid.inputBar.label', { summary })}
          accessibilityHint={t('grid.inputBar.accessibilityHint')}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="s"
          paddingStart="m"
          paddingVertical="m"
          feedback={isDragging ? 'none' : 'opacity'}
          onPress={onPress}
        >
          <ItemThumbnails items={items} ringColor="accentSurface" />
          <Box flex={1}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {summary}
            </Text>
            <InputHint isDragging={isDragging} />
          </Box>
        </PressableBox>
        <IconButton
          icon={X}
          label={t('grid.inputBar.clear')}
          onPress={clearItems}
        />
      </Box>
    </GestureDetector>
  );
}
