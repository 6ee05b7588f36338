import type { LucideIcon } from 'lucide-react-native';

import { Box } from '../box/Box';
import { Text } from '../text/Text';
import { useTheme } from '../theme/theme';
import { badgeColors } from './badgeColors';

const CORNER_OFFSET = -6;

interface CornerBadgeProps {
  icon?: LucideIcon;
  count?: number;
  tone?: keyof typeof badgeColors;
  corner?: 'top' | 'bottom';
  testID?: string;
}

/** Pins a decorative icon or count to a right-hand corner of its parent. */
export function CornerBadge({
  icon: Glyph,
  count,
  tone = 'accent',
  corner = 'top',
  testID,
}: CornerBadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = badgeColors[tone];
  return (
    <Box
      aria-hidden
      position="absolute"
      style={{ right: CORNER_OFFSET, [corner]: CORNER_OFFSET }}
      minWidth={26}
      height={26}
      alignItems="center"
      justifyContent="center"
      paddingHorizontal="xs"
      borderRadius="full"
      borderWidth={2}
      borderColor="background"
      backgroundColor={background}
      testID={testID}
    >
      {Glyph ? (
        <Glyph color={colors[foreground]} size={12} strokeWidth={2.75} />
      ) : (
        <Text
          variant="captionStrong"
          color={foreground}
          allowFontScaling={false}
        >
          {count}
        </Text>
      )}
    </Box>
  );
}
