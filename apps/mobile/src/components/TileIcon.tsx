import { ActionIcon, DirectoryIcon, sizes, useTheme } from '@tiledrop/ui';
import { Image } from 'expo-image';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { useAppIconUri } from '../hooks/selectorHooks';
import type { Step } from '../models/step';
import {
  getActionType,
  getAppPackage,
  type TileAppearance,
} from '../models/tile';
import { ACTION_ICONS, findSymbolIcon } from './tileSymbols';

interface AppIconProps {
  appPackage: string;
  size: number;
  fallback: ReactNode;
}

function AppIcon({ appPackage, size, fallback }: AppIconProps) {
  const { borderRadii } = useTheme();
  const iconUri = useAppIconUri(appPackage);
  if (!iconUri) return fallback;
  return (
    <Image
      aria-hidden
      source={{ uri: iconUri }}
      style={{
        width: size,
        height: size,
        borderRadius: (borderRadii.tile * size) / sizes.tile,
      }}
    />
  );
}

interface TileIconProps {
  /** Takes a tile, a draft, or a task's appearance with its steps. */
  tile: Omit<TileAppearance, 'label'> & { steps: readonly Step[] };
  size?: number;
}

export function TileIcon({ tile, size = sizes.tile }: TileIconProps) {
  const symbolIcon = findSymbolIcon(tile.iconSymbol);
  const artwork = { color: tile.iconColor, emoji: tile.iconEmoji, size };
  if (tile.kind === 'directory') {
    return <DirectoryIcon {...artwork} icon={symbolIcon} />;
  }

  const appPackage = getAppPackage(tile);
  const defaultIcon = /^https?:/i.test(appPackage ?? '')
    ? Globe
    : ACTION_ICONS[getActionType(tile)];
  const glyph = (
    <ActionIcon
      {...artwork}
      icon={symbolIcon ?? defaultIcon}
      isFilled={tile.kind === 'app'}
    />
  );
  if (!appPackage || symbolIcon || tile.iconEmoji) return glyph;
  return <AppIcon appPackage={appPackage} size={size} fallback={glyph} />;
}
