import { useIsFocused } from '@react-navigation/native';
import { Box, Button, EmptyState, ListSheet, Text } from '@tiledrop/ui';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { findSetupProblem } from '../../actions/tileStatus';
import { useStepReferences } from '../../hooks/selectorHooks';
import { useTileStore } from '../../hooks/storeHooks';
import type { ImportSummary } from '../../runtime/backup';
import { UnfinishedTileRow } from './UnfinishedTileRow';

interface ImportSummarySheetProps {
  summary: ImportSummary | null;
  onClose: () => void;
}

/** Lists the imported tiles to finish, and reopens after each one's editor. */
export function ImportSummarySheet({
  summary,
  onClose,
}: ImportSummarySheetProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const references = useStepReferences();
  const tilesByGridId = useTileStore((state) => state.tilesByGridId);
  const unfinishedTiles = (summary?.gridIds ?? [])
    .flatMap((gridId) => tilesByGridId[gridId] ?? [])
    .flatMap((tile) => {
      const problem = findSetupProblem(tile.steps, references)?.problem;
      return problem ? [{ tile, problem }] : [];
    });

  const describeSummary = ({
    gridIds,
    tileCount,
    presetCount,
    destinationCount,
  }: ImportSummary) =>
    [
      t('backup.gridCount', { count: gridIds.length }),
      tileCount > 0 && t('grids.tileCount', { count: tileCount }),
      presetCount > 0 && t('backup.presetCount', { count: presetCount }),
      destinationCount > 0 &&
        t('backup.destinationCount', { count: destinationCount }),
    ]
      .filter(Boolean)
      .join(', ');

  return (
    <ListSheet
      isOpen={summary !== null && isFocused}
      onClose={onClose}
      title={t('backup.imported')}
      subtitle={
        summary
          ? t('backup.added', { contents: describeSummary(summary) })
          : undefined
      }
      header={
        unfinishedTiles.length > 0 ? (
          <Box
            gap="xxs"
            padding="l"
            marginVertical="xs"
            borderRadius="card"
            backgroundColor="warningSurface"
          >
            <Text variant="control">
              {t('backup.unfinishedTitle', { count: unfinishedTiles.length })}
            </Text>
            <Text variant="detail" color="textSecondary">
              {t('backup.unfinishedMessage')}
            </Text>
          </Box>
        ) : undefined
      }
      items={unfinishedTiles}
      getItemKey={({ tile }) => tile.id}
      renderItem={(item) => <UnfinishedTileRow {...item} />}
      emptyState={
        <EmptyState
          icon={Check}
          tone="success"
          message={t('backup.allReady')}
        />
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
    />
  );
}
