import { IconButton, Screen, ScreenHeader } from '@tiledrop/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GridNameDialog } from '../../components/GridNameDialog';
import type { Grid } from '../../models/grid';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteGridSheet } from './DeleteGridSheet';
import { GridList } from './GridList';
import { GridMenu } from './GridMenu';

export function GridManagerScreen({ navigation }: ScreenProps<'GridManager'>) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [menuGrid, setMenuGrid] = useState<Grid | null>(null);
  const [gridToRename, setGridToRename] = useState<Grid | null>(null);
  const [gridToDelete, setGridToDelete] = useState<Grid | null>(null);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('grids.title')}
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon={Plus}
              iconSize={24}
              label={t('grids.new')}
              onPress={() => setIsCreating(true)}
            />
          }
        />
      }
    >
      <GridList onGridPress={setMenuGrid} />
      <GridMenu
        grid={menuGrid}
        onClose={() => setMenuGrid(null)}
        onRename={setGridToRename}
        onDelete={setGridToDelete}
      />
      <GridNameDialog
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
      />
      <GridNameDialog
        isOpen={gridToRename !== null}
        grid={gridToRename}
        onClose={() => setGridToRename(null)}
      />
      <DeleteGridSheet
        grid={gridToDelete}
        onClose={() => setGridToDelete(null)}
      />
    </Screen>
  );
}
