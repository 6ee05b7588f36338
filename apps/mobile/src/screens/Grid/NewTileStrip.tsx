import { Box, PressableBox, Text, useTheme } from '@tiledrop/ui';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ACTION_CATALOG } from '../../actions/registry';
import { buildTileDraft, type TileSource } from '../../actions/tileDefaults';
import { useDragSource } from '../../components/drag/useDragSource';
import { TileLabel } from '../../components/TileButton';
import { TileIcon } from '../../components/TileIcon';
import { useInstalledAppStore } from '../../hooks/storeHooks';
import { logUnexpectedError } from '../../services/failures';
import { useAddTile } from './useAddTile';

const OPTION_WIDTH = 76;

interface NewTileOptionProps {
  /** Is null for a directory that is yet to be picked. */
  source: TileSource | null;
  onPress: () => void;
}

function NewTileOption({ source, onPress }: NewTileOptionProps) {
  const { t } = useTranslation();
  const tile = buildTileDraft(
    source ?? { kind: 'directory', uri: '', name: t('grid.sources.directory') },
    { presets: [], destinations: [] }
  );
  const gesture = useDragSource({
    activation: 'vertical',
    getPayload: () => ({ kind: 'newTile', tile, source }),
  });

  return (
    <GestureDetector gesture={gesture}>
      <Box collapsable={false} width={OPTION_WIDTH}>
        <PressableBox
          aria-label={t('grid.editMode.add', { label: tile.label })}
          feedback="scale"
          alignItems="center"
          onPress={onPress}
        >
          <TileIcon tile={tile} size={44} />
          <TileLabel label={tile.label} lineCount={1} />
        </PressableBox>
      </Box>
    </GestureDetector>
  );
}

/** Offers a directory, the actions and the apps, to drag onto Add to Grid. */
export function NewTileStrip({ gridId }: { gridId: string }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const addTile = useAddTile(gridId);
  const apps = useInstalledAppStore((state) => state.apps);
  const loadApps = useInstalledAppStore((state) => state.loadApps);
  useEffect(() => {
    loadApps().catch(logUnexpectedError);
  }, [loadApps]);

  const options = useMemo(
    (): { key: string; source: TileSource | null }[] => [
      { key: 'directory', source: null },
      ...ACTION_CATALOG.flatMap(({ actionTypes }) => actionTypes).map(
        (actionType) => ({
          key: actionType,
          source: { kind: 'action' as const, actionType },
        })
      ),
      ...(apps ?? []).map((app) => ({
        key: app.appPackage,
        source: { kind: 'app' as const, ...app },
      })),
    ],
    [apps]
  );

  return (
    <Box
      gap="s"
      paddingVertical="m"
      borderRadius="card"
      backgroundColor="surface"
    >
      <Text variant="overline" paddingHorizontal="l">
        {t('grid.editMode.stripTitle')}
      </Text>
      <FlatList
        testID="new-tile-strip"
        horizontal
        showsHorizontalScrollIndicator={false}
        windowSize={5}
        contentContainerStyle={{ paddingEnd: spacing.xs }}
        data={options}
        renderItem={({ item: { source } }) => (
          <NewTileOption source={source} onPress={() => addTile(source)} />
        )}
      />
    </Box>
  );
}
