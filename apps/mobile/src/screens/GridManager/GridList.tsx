import { Card, motion, Text, useContentStyle } from '@tiledrop/ui';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useGridStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useRuntime';
import type { Grid } from '../../models/grid';
import { GridRow } from './GridRow';

/** Lists the grids, and saves their order when one is dragged. */
export function GridList({
  onGridPress,
}: {
  onGridPress: (grid: Grid) => void;
}) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const runAction = useRunAction();
  const contentStyle = useContentStyle();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const grids = useGridStore((state) => state.grids);
  const reorderGrids = useGridStore((state) => state.reorderGrids);
  // The list holds its own order, so a failed save remounts it.
  const [failureCount, setFailureCount] = useState(0);

  async function saveOrder(orderedGrids: Grid[]) {
    const isSaved = await runAction(() =>
      reorderGrids(orderedGrids.map(({ id }) => id))
    );
    if (!isSaved) setFailureCount((count) => count + 1);
  }

  const renderRow = useCallback(
    ({ item }: { item: Grid }) => <GridRow grid={item} onPress={onGridPress} />,
    [onGridPress]
  );

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={contentStyle}>
      <Card padding="none">
        <Sortable.Grid
          key={failureCount}
          data={grids}
          renderItem={renderRow}
          customHandle
          scrollableRef={scrollRef}
          overDrag="vertical"
          dragActivationDelay={0}
          activationAnimationDuration={motion.transitionDuration}
          activeItemScale={1.03}
          enableActiveItemSnap={false}
          onDragStart={() => playHaptic('impact')}
          onOrderChange={() => playHaptic('selection')}
          onDragEnd={({ data }) => void saveOrder(data)}
        />
      </Card>
      <Text variant="detail" marginTop="m">
        {t(grids.length > 1 ? 'grids.reorderHint' : 'grids.singleGridHint')}
      </Text>
    </Animated.ScrollView>
  );
}
