import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '../icon/Icon';
import {
  PressableBox,
  type PressableBoxProps,
} from '../pressable/PressableBox';
import type { ColorName } from '../theme/colors';
import { sizes } from '../theme/metrics';

interface IconButtonProps extends Omit<
  PressableBoxProps,
  'children' | 'disabled'
> {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize,
  isDisabled,
  ...pressableProps
}: IconButtonProps) {
  return (
    <PressableBox
      aria-label={label}
      disabled={isDisabled}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      alignItems="center"
      justifyContent="center"
      borderRadius="button"
      {...pressableProps}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </PressableBox>
  );
}
