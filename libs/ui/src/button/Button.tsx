import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';

import { useSurfaceColor } from '../card/surfaceColor';
import { Icon } from '../icon/Icon';
import {
  PressableBox,
  type PressableBoxProps,
} from '../pressable/PressableBox';
import { Spinner } from '../progress/Spinner';
import { Text } from '../text/Text';
import type { ColorName } from '../theme/colors';
import { sizes } from '../theme/metrics';
import { buttonColors, type ButtonVariant } from './buttonColors';
import { ButtonLayoutContext } from './ButtonRow';

const minHeights = {
  small: sizes.touchTarget,
  medium: sizes.control,
  large: 52,
};

/** Describes the button of a banner, toast or empty state. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Omit<PressableBoxProps, 'children' | 'disabled'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof minHeights;
  icon?: LucideIcon;
  /** Overrides the variant's label and icon colour. */
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size,
  icon,
  color,
  isLoading = false,
  isDisabled = false,
  ...pressableProps
}: ButtonProps) {
  const rowLayout = useContext(ButtonLayoutContext);
  const surfaceColor = useSurfaceColor();
  const { background } = buttonColors[variant];
  const foreground = color ?? buttonColors[variant].foreground;
  const resolvedSize =
    size ?? (background === 'transparent' ? 'small' : 'large');

  return (
    <PressableBox
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      minHeight={minHeights[resolvedSize]}
      minWidth={sizes.touchTarget}
      maxWidth="100%"
      paddingHorizontal="m"
      paddingVertical="s"
      borderRadius="button"
      backgroundColor={variant === 'neutral' ? surfaceColor : background}
      {...rowLayout}
      {...pressableProps}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={18} />
      )}
      <Text
        variant={resolvedSize === 'large' ? 'bodyStrong' : 'control'}
        color={foreground}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </PressableBox>
  );
}
