import { Box, KeyCaps, ListRow, useIsLargeText } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { TileIcon } from '../../components/TileIcon';
import type { Tile } from '../../models/tile';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function TileShortcutRow({ tile }: { tile: Tile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const keys = tile.shortcut && !isLargeText ? [tile.shortcut] : null;
  return (
    <ListRow
      leading={<TileIcon tile={tile} size={32} />}
      title={tile.label}
      value={keys ? undefined : (tile.shortcut ?? t('shortcuts.notSet'))}
      trailing={
        keys && (
          <Box maxWidth="52%">
            <KeyCaps keys={keys} />
          </Box>
        )
      }
      onPress={() => navigation.navigate('ShortcutEditor', { tileId: tile.id })}
    />
  );
}
