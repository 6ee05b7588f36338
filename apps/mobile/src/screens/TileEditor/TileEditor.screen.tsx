import { EmptyState, Screen, ScreenHeader } from '@tiledrop/ui';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTile } from '../../hooks/selectorHooks';
import type { ScreenProps } from '../../navigation/routes';
import { TileForm } from './TileForm';

export function TileEditorScreen({
  navigation,
  route,
}: ScreenProps<'TileEditor'>) {
  const { tileId, isNew = false } = route.params;
  const { t } = useTranslation();
  const storedTile = useTile(tileId);
  // Keeps the form mounted between deleting the tile and leaving the screen.
  const [initialTile] = useState(storedTile);
  const tile = storedTile ?? initialTile;

  if (tile) return <TileForm tile={tile} isNew={isNew} />;
  return (
    <Screen
      header={
        <ScreenHeader title={t('editor.title')} onBack={navigation.goBack} />
      }
    >
      <EmptyState
        icon={SquareDashed}
        message={t('editor.missing.message')}
        action={{
          label: t('editor.missing.action'),
          onPress: () => navigation.popTo('Grid'),
        }}
      />
    </Screen>
  );
}
