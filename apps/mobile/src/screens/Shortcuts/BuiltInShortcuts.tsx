import { CardList, KeyCaps, ListRow, SectionHeader } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { useTileStore } from '../../hooks/storeHooks';
import {
  DEFAULT_SHORTEN_SHORTCUT,
  hasBuiltInShortenShortcut,
} from '../../models/shortcut';

export function BuiltInShortcuts() {
  const { t } = useTranslation();
  const isShortenBuiltIn = useTileStore(({ allTiles }) =>
    hasBuiltInShortenShortcut(allTiles)
  );
  return (
    <>
      <SectionHeader title={t('shortcuts.builtIn')} />
      <CardList>
        <ListRow
          title={t('shortcuts.switchGrid')}
          trailing={<KeyCaps keys={[t('shortcuts.gridKeys')]} />}
        />
        {isShortenBuiltIn && (
          <ListRow
            title={t('shortcuts.shorten')}
            trailing={<KeyCaps keys={[DEFAULT_SHORTEN_SHORTCUT]} />}
          />
        )}
      </CardList>
    </>
  );
}
