import { CardList, ListRow, Tag } from '@tiledrop/ui';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { useIsFeatureLocked } from '../../hooks/selectorHooks';
import type { Tile } from '../../models/tile';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ShortcutRow({ tile }: { tile: Tile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = useIsFeatureLocked('shortcuts');
  return (
    <CardList>
      <ListRow
        icon={Keyboard}
        title={t('editor.shortcut')}
        titleVariant="body"
        subtitle={tile.shortcut}
        trailing={isLocked && <Tag label={t('common.pro')} />}
        onPress={() =>
          isLocked
            ? navigation.navigate('Subscription')
            : navigation.navigate('ShortcutEditor', { tileId: tile.id })
        }
      />
    </CardList>
  );
}
