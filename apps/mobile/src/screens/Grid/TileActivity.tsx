import { Box, CornerBadge, ProgressRing } from '@tiledrop/ui';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTileProgress } from '../../hooks/selectorHooks';
import { useQueueStore } from '../../hooks/storeHooks';
import { useRuntime } from '../../hooks/useRuntime';
import type { Tile } from '../../models/tile';

const CHECK_MARK_DURATION_MS = 1800;

function useHasJustSucceeded(tileId: string) {
  const { queue } = useRuntime();
  const [hasJustSucceeded, setHasJustSucceeded] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queue.onTaskEnded((task) => {
      if (task.tileId !== tileId || task.state !== 'succeeded') return;
      setHasJustSucceeded(true);
      clearTimeout(timer);
      timer = setTimeout(
        () => setHasJustSucceeded(false),
        CHECK_MARK_DURATION_MS
      );
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [queue, tileId]);

  return hasJustSucceeded;
}

/** Shows the progress of a tile's tasks on its icon, then a brief check mark. */
export function TileActivity({ tile }: { tile: Tile }) {
  const { t } = useTranslation();
  const progress = useTileProgress(tile.id);
  const isWaiting = useQueueStore(
    ({ summary }) => progress !== null && summary.waitReason === 'network'
  );
  const hasJustSucceeded = useHasJustSucceeded(tile.id);

  if (isWaiting) return <CornerBadge icon={Clock} tone="warning" />;
  if (progress !== null) {
    return (
      <Box
        position="absolute"
        top={-8}
        right={-8}
        padding="xs"
        borderRadius="full"
        backgroundColor="background"
      >
        <ProgressRing
          progress={progress}
          label={t('grid.tile.progress', { label: tile.label })}
          size={22}
          strokeWidth={3.5}
        />
      </Box>
    );
  }
  return (
    hasJustSucceeded && (
      <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
        <CornerBadge icon={Check} tone="success" testID="tile-check-mark" />
      </Animated.View>
    )
  );
}
