import { Box, Chip, SegmentedControl, sizes, useTheme } from '@tiledrop/ui';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type LayoutChangeEvent } from 'react-native';

import { useActiveGridId } from '../../hooks/selectorHooks';
import { useGridStore, useSettingsStore } from '../../hooks/storeHooks';

const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_NAME_LENGTH = 10;

/** Switches the active grid, with scrolling chips if segments would not fit. */
export function GridChooser() {
  const { t } = useTranslation();
  const { gutter } = useTheme().spacing;
  const grids = useGridStore((state) => state.grids);
  const activeGridId = useActiveGridId();
  const selectGrid = useSettingsStore((state) => state.selectGrid);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  const fitsSegments =
    grids.length <= MAX_SEGMENT_COUNT &&
    grids.every(({ name }) => name.length <= MAX_SEGMENT_NAME_LENGTH);
  if (fitsSegments) {
    return (
      <SegmentedControl
        label={t('shelf.shareEntry.grid')}
        options={grids.map(({ id, name }) => ({ value: id, label: name }))}
        value={activeGridId}
        onChange={selectGrid}
      />
    );
  }

  const scrollToChip = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - sizes.touchTarget),
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
    >
      <Box
        role="radiogroup"
        aria-label={t('shelf.shareEntry.grid')}
        flexDirection="row"
        gap="s"
        paddingHorizontal="gutter"
      >
        {grids.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            maxWidth={200}
            isSelected={id === activeGridId}
            onPress={() => selectGrid(id)}
            onLayout={(event) => id === activeGridId && scrollToChip(event)}
          />
        ))}
      </Box>
    </ScrollView>
  );
}
