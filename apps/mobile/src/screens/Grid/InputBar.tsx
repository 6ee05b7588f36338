import {
  Box,
  IconButton,
  PressableBox,
  Text,
  useAnnouncement,
  useIsLargeText,
} from '@tiledrop/ui';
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

function InputHint() {
  const { t } = useTranslation();
  const isDragging = useDragOrigin() !== null;
  const dropHint = useDragStore((state) => state.hint);
  return (
    <Text variant="detail" color="accent" numberOfLines={2}>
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

/** Shows the input items, and is the handle that drags them. */
export function InputBar({ items, summary, onPress }: InputBarProps) {
  const { t } = useTranslation();
  const clearItems = useInputStore((state) => state.clearItems);
  const hasThumbnails = !useIsLargeText();
  const label = t('grid.inputBar.label', { summary });
  useAnnouncement(label);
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
          aria-label={label}
          accessibilityHint={t('grid.inputBar.accessibilityHint')}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="s"
          paddingStart="m"
          paddingVertical="m"
          onPress={onPress}
        >
          {hasThumbnails && (
            <ItemThumbnails items={items} ringColor="accentSurface" />
          )}
          <Box flex={1}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {summary}
            </Text>
            <InputHint />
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
