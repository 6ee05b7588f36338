import type { LucideIcon } from 'lucide-react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Box } from '../box/Box';
import { Emoji } from '../icon/Emoji';
import { Icon } from '../icon/Icon';
import { sizes } from '../theme/metrics';
import { palette } from '../theme/palette';

const BACK_PANEL_PATH =
  'M0 14a9 9 0 0 1 9-9h12.5a7 7 0 0 1 5 2l3 3a7 7 0 0 0 5 2H55a9 9 0 0 1 9 9v12H0z';

interface DirectoryIconProps {
  color: string;
  icon?: LucideIcon;
  /** Takes precedence over `icon`. */
  emoji?: string | null;
  size?: number;
}

export function DirectoryIcon({
  color,
  icon,
  emoji,
  size = sizes.tile,
}: DirectoryIconProps) {
  const glyphSize = size * 0.375;
  return (
    <Box aria-hidden width={size} height={size}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={BACK_PANEL_PATH} fill={color} />
        <Path d={BACK_PANEL_PATH} fill={palette.black} fillOpacity={0.24} />
        <Rect y={19} width={64} height={40} rx={10} fill={color} />
      </Svg>
      <Box
        position="absolute"
        top="29%"
        bottom="8%"
        width="100%"
        alignItems="center"
        justifyContent="center"
      >
        {emoji ? (
          <Emoji emoji={emoji} size={glyphSize} />
        ) : (
          icon && <Icon icon={icon} color="onTile" size={glyphSize} />
        )}
      </Box>
    </Box>
  );
}
