import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import { IconButton } from '../button/IconButton';
import { useLabels } from '../provider/labels';
import { CompactText } from '../text/CompactText';
import { Text } from '../text/Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps) {
  const labels = useLabels();
  return (
    <CompactText>
      <Box flexDirection="row" alignItems="center" gap="xs" minHeight={56}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            iconSize={22}
            label={labels.back}
            onPress={() => onBack()}
            marginStart="outset"
          />
        )}
        <Box flex={1} paddingVertical="xs">
          {title ? (
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="detail" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Box>
        {actions ? (
          <Box
            flexDirection="row"
            alignItems="center"
            maxWidth="55%"
            marginEnd="outset"
          >
            {actions}
          </Box>
        ) : null}
      </Box>
    </CompactText>
  );
}
