import {
  ActionIcon,
  Box,
  DirectoryIcon,
  EmptyState,
  sizes,
  tileColors,
  useTheme,
} from '@tiledrop/ui';
import Link from 'lucide-react-native/icons/link';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

function PhotoCard() {
  const { colors, shadows } = useTheme();
  return (
    <Box
      marginStart="l"
      borderRadius="card"
      style={{ boxShadow: shadows.floating, transform: [{ rotate: '11deg' }] }}
    >
      <Box borderRadius="card" overflow="hidden" backgroundColor="onTile">
        <Svg width={60} height={60} viewBox="0 0 60 60">
          <Rect
            width={60}
            height={60}
            fill={tileColors.blue}
            fillOpacity={0.42}
          />
          <Circle cx={43} cy={17} r={6} fill={colors.onTile} />
          <Path d="M20 60 43 34l17 15v11z" fill={tileColors.teal} />
          <Path d="M0 45l18-20 32 35H0z" fill={tileColors.green} />
        </Svg>
      </Box>
    </Box>
  );
}

export function EmptyGrid() {
  const { t } = useTranslation();
  return (
    <Box flexGrow={1} alignSelf="center" maxWidth={304}>
      <EmptyState
        message={t('grid.empty')}
        illustration={
          <Box aria-hidden alignItems="center" gap="gutter">
            <PhotoCard />
            <Box flexDirection="row" gap="m">
              <DirectoryIcon color={tileColors.amber} icon={Star} />
              <Box
                width={sizes.tile}
                height={sizes.tile}
                borderRadius="tile"
                borderWidth={1}
                borderStyle="dashed"
                borderColor="accent"
                backgroundColor="accentSurface"
              />
              <ActionIcon color={tileColors.blue} icon={Link} />
            </Box>
          </Box>
        }
      />
    </Box>
  );
}
