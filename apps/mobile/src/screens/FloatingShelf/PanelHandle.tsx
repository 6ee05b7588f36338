import { Box, Icon, sizes, Text } from '@tiledrop/ui';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { useTranslation } from 'react-i18next';

interface PanelHandleProps {
  title: string;
  isTitleVisible: boolean;
  onMoveToEdge: (edge: 'top' | 'bottom') => void;
}

/** Marks where to drag the panel, and lets a screen reader move it. */
export function PanelHandle({
  title,
  isTitleVisible,
  onMoveToEdge,
}: PanelHandleProps) {
  const { t } = useTranslation();
  return (
    <Box
      accessible
      role="heading"
      aria-label={title}
      accessibilityActions={[
        { name: 'top', label: t('shelf.floating.moveToTop') },
        { name: 'bottom', label: t('shelf.floating.moveToBottom') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMoveToEdge(nativeEvent.actionName === 'top' ? 'top' : 'bottom')
      }
      flex={isTitleVisible ? 1 : undefined}
      flexDirection="row"
      alignItems="center"
      gap="s"
      minHeight={sizes.touchTarget}
      paddingStart="m"
    >
      <Icon icon={GripHorizontal} color="textMuted" size={16} />
      {isTitleVisible && (
        <Text variant="label" color="text" numberOfLines={1} flex={1}>
          {title}
        </Text>
      )}
    </Box>
  );
}
