import { Button, ButtonRow, useIsLargeText } from '@tiledrop/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemSource } from '../../actions/chain';
import { useInputStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { SOURCE_ICONS } from './sourceIcons';

/** Shows a row of buttons that add items to the input bar. */
export function SourceButtons({ sources }: { sources: readonly ItemSource[] }) {
  const { t } = useTranslation();
  const addPickedItems = useInputStore((state) => state.addPickedItems);
  const runAction = useRunAction();
  // Icons would wrap enlarged labels onto a row that the tiles need.
  const hasIcons = !useIsLargeText();
  const [pendingSource, setPendingSource] = useState<ItemSource | null>(null);

  async function pickItems(source: ItemSource) {
    if (pendingSource) return;
    setPendingSource(source);
    await runAction(() => addPickedItems(source));
    setPendingSource(null);
  }

  return (
    <ButtonRow>
      {sources.map((source) => (
        <Button
          key={source}
          variant="tonal"
          size="medium"
          icon={hasIcons ? SOURCE_ICONS[source] : undefined}
          label={t(`grid.sources.${source}`)}
          isLoading={source === pendingSource}
          onPress={() => pickItems(source)}
        />
      ))}
    </ButtonRow>
  );
}
