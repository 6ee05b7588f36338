import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '../icon/Icon';
import {
  PressableBox,
  type PressableBoxProps,
} from '../pressable/PressableBox';
import { Text } from '../text/Text';
import { sizes } from '../theme/metrics';

interface DashedAreaProps extends PressableBoxProps {
  label: string;
  icon?: LucideIcon;
  /** `accent` marks the suggested next step, and `active` a hovering drag. */
  emphasis?: 'none' | 'accent' | 'active';
}

/** Marks an empty area that accepts a tap or a drop. */
export function DashedArea({
  label,
  icon,
  emphasis = 'none',
  children,
  ...pressableProps
}: DashedAreaProps) {
  const foreground = emphasis === 'none' ? 'textSecondary' : 'accent';
  return (
    <PressableBox
      aria-label={label}
      alignItems="center"
      justifyContent="center"
      gap="xs"
      minHeight={sizes.control}
      padding="s"
      borderRadius="card"
      borderWidth={1}
      borderStyle="dashed"
      borderColor={emphasis === 'none' ? 'outline' : 'accent'}
      backgroundColor={emphasis === 'active' ? 'accentSurface' : 'transparent'}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} color={foreground} size={22} />}
      {children}
      <Text
        variant="label"
        color={foreground}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </PressableBox>
  );
}
