import { EmptyState, Screen, ScreenHeader } from '@tiledrop/ui';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { LockedState } from '../../components/LockedState';
import { useIsFeatureLocked, useTile } from '../../hooks/selectorHooks';
import type { ScreenProps } from '../../navigation/routes';
import { ShortcutForm } from './ShortcutForm';

export function ShortcutEditorScreen({
  navigation,
  route,
}: ScreenProps<'ShortcutEditor'>) {
  const { t } = useTranslation();
  const tile = useTile(route.params.tileId);
  const isLocked = useIsFeatureLocked('shortcuts');
  const header = (
    <ScreenHeader
      title={t('shortcuts.editor.title')}
      subtitle={tile?.label}
      onBack={navigation.goBack}
    />
  );

  if (tile && !isLocked)
    return <ShortcutForm key={tile.id} tile={tile} header={header} />;
  return (
    <Screen header={header}>
      {tile ? (
        <LockedState message={t('shortcuts.locked')} />
      ) : (
        <EmptyState
          icon={Keyboard}
          tone="neutral"
          message={t('shortcuts.editor.missing')}
        />
      )}
    </Screen>
  );
}
