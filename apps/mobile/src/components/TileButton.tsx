import {
  Box,
  CornerBadge,
  PressableBox,
  sizes,
  Text,
  type PressableBoxProps,
} from '@tiledrop/ui';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { acceptsItems } from '../actions/chain';
import { useTileStatus } from '../hooks/selectorHooks';
import type { InputItem } from '../models/inputItem';
import type { TileDraft } from '../models/tile';
import { TileIcon } from './TileIcon';

export const MAX_TILE_FONT_SCALE = 1.3;
/** Keeps two lines of status under a label clear of the next row. */
const MAX_STATUS_FONT_SCALE = 1.1;
const DIMMED_OPACITY = 0.35;

interface TileLabelProps {
  label: string;
  lineCount?: number;
  isHighlighted?: boolean;
}

export function TileLabel({
  label,
  lineCount = 2,
  isHighlighted = false,
}: TileLabelProps) {
  return (
    <Text
      variant={isHighlighted ? 'captionStrong' : 'caption'}
      color={isHighlighted ? 'accent' : 'textSecondary'}
      textAlign="center"
      maxWidth="92%"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      // A highlighted label clears the ring around the enlarged icon.
      style={{ marginTop: isHighlighted ? 13 : 6 }}
    >
      {label}
    </Text>
  );
}

interface TileButtonProps extends PressableBoxProps {
  tile: TileDraft;
  /** The input or dragged items. A tile that takes none of them dims. */
  items?: readonly InputItem[];
  iconSize?: number;
  isHighlighted?: boolean;
  /** Wraps the icon and its status badge. */
  renderIcon?: (icon: ReactNode) => ReactNode;
}

/** Shows a tile's icon, label and status. */
export function TileButton({
  tile,
  items,
  iconSize = sizes.tile,
  isHighlighted,
  renderIcon = (icon) => icon,
  ...pressableProps
}: TileButtonProps) {
  const { t } = useTranslation();
  const status = useTileStatus(tile, Boolean(items?.length));
  const rejectsItems = useMemo(
    () => (items?.length ? !acceptsItems(tile.steps, items) : false),
    [items, tile.steps]
  );
  const isLocked = status === 'locked';
  const isAppMissing = status === 'appMissing';
  const statusText =
    status === 'ready' ? null : t(`actions.tileStatus.${status}`);
  const hasProblem = statusText !== null && !isLocked;
  const accessibilityStatus =
    statusText ?? (rejectsItems ? t('grid.tile.notAccepted') : null);

  return (
    <PressableBox
      aria-label={
        accessibilityStatus
          ? t('grid.tile.labelWithStatus', {
              label: tile.label,
              status: accessibilityStatus,
            })
          : tile.label
      }
      feedback="scale"
      {...pressableProps}
    >
      <Box alignItems="center" opacity={rejectsItems ? DIMMED_OPACITY : 1}>
        {renderIcon(
          <Box opacity={isAppMissing && !rejectsItems ? DIMMED_OPACITY : 1}>
            <TileIcon tile={tile} size={iconSize} />
            {isLocked && (
              <CornerBadge
                icon={Lock}
                tone="neutral"
                corner="bottom"
                testID="tile-lock"
              />
            )}
            {hasProblem && !isAppMissing && (
              <CornerBadge
                icon={TriangleAlert}
                tone="warning"
                corner="bottom"
              />
            )}
          </Box>
        )}
        <TileLabel
          label={tile.label}
          lineCount={hasProblem ? 1 : 2}
          isHighlighted={isHighlighted}
        />
      </Box>
      {hasProblem && (
        <Text
          variant="caption"
          color={isAppMissing ? 'textMuted' : 'warning'}
          fontSize={11}
          lineHeight={13}
          textAlign="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
        >
          {statusText}
        </Text>
      )}
    </PressableBox>
  );
}
