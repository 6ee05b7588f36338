import type { LucideIcon } from 'lucide-react-native';

import { Box } from '../box/Box';
import { useSurfaceColor } from '../card/surfaceColor';
import { Icon } from '../icon/Icon';
import {
  PressableBox,
  type PressableBoxProps,
} from '../pressable/PressableBox';
import { Text } from '../text/Text';
import { sizes } from '../theme/metrics';

interface ChipProps extends Omit<PressableBoxProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** Makes the chip a radio button when it is defined. */
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  ...pressableProps
}: ChipProps) {
  const surfaceColor = useSurfaceColor();
  const foreground = isSelected ? 'accent' : 'textSecondary';
  return (
    <PressableBox
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      minWidth={sizes.touchTarget}
      maxWidth="100%"
      paddingVertical="xs"
      {...pressableProps}
    >
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        minHeight={36}
        paddingHorizontal="m"
        borderRadius="input"
        borderWidth={1}
        borderColor={isSelected ? 'accent' : surfaceColor}
        backgroundColor={isSelected ? 'accentSurface' : surfaceColor}
      >
        {icon && <Icon icon={icon} color={foreground} size={16} />}
        <Text
          variant="label"
          color={foreground}
          numberOfLines={1}
          flexShrink={1}
        >
          {label}
        </Text>
      </Box>
    </PressableBox>
  );
}
