import { useIsFocused } from '@react-navigation/native';
import { MenuSheet, type MenuItem } from '@tiledrop/ui';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { listItemSources } from '../../actions/chain';
import { TileIcon } from '../../components/TileIcon';
import { useTile } from '../../hooks/selectorHooks';
import { useInputStore, useNavigationStore } from '../../hooks/storeHooks';
import { useCommands } from '../../hooks/useRuntime';
import { describeItems } from '../../i18n/itemText';
import type { Tile } from '../../models/tile';
import { SOURCE_ICONS } from './sourceIcons';

function useMenuItems(tile: Tile | undefined): MenuItem[] {
  const { t } = useTranslation();
  const { pickItemsForTile, pressTile } = useCommands();
  const inputItems = useInputStore((state) => state.items);
  if (!tile) return [];

  const sourceItems = listItemSources(tile.steps).map((source) => ({
    title: t(`grid.sources.${source}`),
    subtitle: t(`grid.sourceDetails.${source}`),
    icon: SOURCE_ICONS[source],
    onPress: () => pickItemsForTile(tile, source),
  }));
  const onPress = () => pressTile(tile);

  if (inputItems.length > 0) {
    const title = t('grid.chooseItems.useInputItems', {
      items: describeItems(inputItems),
    });
    return [{ title, icon: ArrowDownToLine, onPress }, ...sourceItems];
  }
  if (tile.kind === 'action') return sourceItems;
  const title = t('grid.chooseItems.open', { label: tile.label });
  return [{ title, icon: ExternalLink, onPress }, ...sourceItems];
}

/** Asks for the items of the tile that a tap, a key or a link has requested. */
export function ChooseItemsSheet() {
  const { t } = useTranslation();
  const tileId = useNavigationStore(({ request }) =>
    request?.target === 'tile' ? request.tileId : ''
  );
  const clearRequest = useNavigationStore((state) => state.clearRequest);
  const isFocused = useIsFocused();
  const tile = useTile(tileId);
  const menuItems = useMenuItems(tile);

  return (
    <MenuSheet
      isOpen={tile !== undefined && isFocused}
      onClose={clearRequest}
      title={tile?.label}
      subtitle={t('grid.chooseItems.subtitle')}
      headerAction={tile && <TileIcon tile={tile} size={44} />}
      items={menuItems}
    />
  );
}
