import {
  Box,
  CompactText,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
} from '@tiledrop/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getAction } from '../../actions/registry';
import type { TileSource } from '../../actions/tileDefaults';
import { useReturnHandler } from '../../components/useReturnHandler';
import { useGrid, useIsFeatureLocked } from '../../hooks/selectorHooks';
import { useTileStore } from '../../hooks/storeHooks';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useServices } from '../../hooks/useRuntime';
import type { ActionType } from '../../models/step';
import type { TileKind } from '../../models/tile';
import type { ScreenProps } from '../../navigation/routes';
import { ActionCatalog } from './ActionCatalog';
import { AppList } from './AppList';
import { DirectoryPrompt } from './DirectoryPrompt';

const TILE_KINDS: readonly TileKind[] = ['action', 'directory', 'app'];

export function AddToGridScreen({
  navigation,
  route,
}: ScreenProps<'AddToGrid'>) {
  const { gridId } = route.params;
  const { t } = useTranslation();
  const { pickers } = useServices();
  const grid = useGrid(gridId);
  const createTile = useTileStore((state) => state.createTile);
  const arePaidActionsLocked = useIsFeatureLocked('paidAction');
  const [runAction] = useRunExclusiveAction();
  const [kind, setKind] = useState<TileKind>('action');
  const [appQuery, setAppQuery] = useState('');

  async function addTile(source: TileSource) {
    if (!navigation.isFocused()) return;
    const tileId = await createTile(gridId, source);
    Keyboard.dismiss();
    navigation.navigate('TileEditor', { tileId, isNew: true });
  }

  const addOnReturn = useReturnHandler((actionType: ActionType) => {
    if (!arePaidActionsLocked)
      void runAction(() => addTile({ kind: 'action', actionType }));
  });

  function addActionTile(actionType: ActionType) {
    if (getAction(actionType).isPaid && arePaidActionsLocked) {
      addOnReturn(actionType);
      navigation.navigate('Subscription');
    } else {
      void runAction(() => addTile({ kind: 'action', actionType }));
    }
  }

  function addDirectoryTile() {
    void runAction(async () => {
      const directory = await pickers.pickDirectory();
      if (directory) await addTile(directory);
    });
  }

  function selectKind(selectedKind: TileKind) {
    setKind(selectedKind);
    if (selectedKind === 'directory') addDirectoryTile();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <CompactText>
          <ScreenHeader
            title={t('editor.add.title', { name: grid?.name ?? '' })}
            onBack={navigation.goBack}
          />
          <Box
            gap="m"
            paddingTop="xs"
            paddingBottom={kind === 'app' ? 'xs' : 'l'}
          >
            <SegmentedControl
              label={t('editor.add.kind')}
              options={TILE_KINDS.map((value) => ({
                value,
                label: t(`editor.add.kinds.${value}`),
              }))}
              value={kind}
              onChange={selectKind}
            />
            {kind === 'app' && (
              <SearchField
                label={t('editor.add.apps.search')}
                value={appQuery}
                onChangeText={setAppQuery}
              />
            )}
          </Box>
        </CompactText>
      }
    >
      {kind === 'action' && <ActionCatalog onSelect={addActionTile} />}
      {kind === 'directory' && <DirectoryPrompt onChoose={addDirectoryTile} />}
      {kind === 'app' && (
        <AppList
          query={appQuery}
          onSelect={(app) => runAction(() => addTile({ kind: 'app', ...app }))}
        />
      )}
    </Screen>
  );
}
