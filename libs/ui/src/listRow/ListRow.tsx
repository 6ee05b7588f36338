import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useIsLargeText } from '../accessibility/useIsLargeText';
import { Box } from '../box/Box';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import type { ColorName } from '../theme/colors';
import { RowFrame, type RowFrameProps } from './RowFrame';

export interface ListRowProps extends RowFrameProps {
  title: string;
  subtitle?: ReactNode;
  /** Defaults to `bodyStrong` above a subtitle, and to `body` otherwise. */
  titleVariant?: 'body' | 'bodyStrong';
  icon?: LucideIcon;
  iconColor?: ColorName;
  leading?: ReactNode;
  value?: string;
  /** Holds content that is not interactive, such as a `Tag`. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing` or `actions`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleVariant = subtitle ? 'bodyStrong' : 'body',
  icon,
  iconColor,
  leading,
  value,
  trailing,
  hasChevron,
  isDestructive = false,
  ...frameProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const titleColor = isDestructive ? 'error' : 'text';
  const isChevronVisible =
    hasChevron ??
    Boolean(frameProps.onPress && !trailing && !frameProps.actions);

  return (
    <RowFrame {...frameProps}>
      {leading}
      {icon && <Icon icon={icon} color={iconColor ?? titleColor} />}
      <Box flex={1}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
        {value && isLargeText ? <Text variant="detail">{value}</Text> : null}
      </Box>
      {value && !isLargeText ? (
        <Text variant="detail" numberOfLines={1} maxWidth="40%">
          {value}
        </Text>
      ) : null}
      {trailing}
      {isChevronVisible && (
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      )}
    </RowFrame>
  );
}
