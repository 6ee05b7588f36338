import {
  Box,
  Icon,
  IconButton,
  PressableBox,
  Text,
  type ColorName,
} from '@tiledrop/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGridLayout } from './useGridLayout';

interface StatusStripProps {
  title: string;
  body: string;
  bodyColor?: ColorName;
  backgroundColor?: ColorName;
  indicator: ReactNode;
  onPress: () => void;
  onDismiss?: () => void;
  testID?: string;
}

/** Shows a two-line status above the Grid's controls. */
export function StatusStrip({
  title,
  body,
  bodyColor = 'textMuted',
  backgroundColor = 'surface',
  indicator,
  onPress,
  onDismiss,
  testID,
}: StatusStripProps) {
  const { t } = useTranslation();
  const { hasCompactControls } = useGridLayout();
  const hasChevron = !onDismiss && !hasCompactControls;
  const hasIndicator = !onDismiss || !hasCompactControls;

  return (
    <Box
      testID={testID}
      flexDirection="row"
      alignItems="center"
      borderRadius="card"
      backgroundColor={backgroundColor}
    >
      <PressableBox
        aria-label={t('grid.statusStrip.label', { title, body })}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="m"
        minHeight={hasCompactControls ? 52 : 60}
        paddingStart="l"
        paddingEnd={onDismiss ? 'none' : 'm'}
        paddingVertical="s"
        onPress={onPress}
      >
        {hasIndicator && (
          <Box width={32} alignItems="center">
            {indicator}
          </Box>
        )}
        <Box flex={1}>
          <Text
            variant={hasCompactControls ? 'control' : 'bodyStrong'}
            numberOfLines={1}
          >
            {title}
          </Text>
          <Text
            variant={hasCompactControls ? 'caption' : 'detail'}
            color={bodyColor}
            numberOfLines={2}
          >
            {body}
          </Text>
        </Box>
        {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
      </PressableBox>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('grid.statusStrip.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Box>
  );
}
