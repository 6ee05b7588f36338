import { Button, ButtonRow, useIsLargeText } from '@tiledrop/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemSource } from '../../actions/chain';
import { useInputStore } from '../../hooks/storeHooks';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { SOURCE_ICONS } from './sourceIcons';

/** Shows a row of buttons that add items to the input bar. */
export function SourceButtons({ sources }: { sources: readonly ItemSource[] }) {
  const { t } = useTranslation();
  const addPickedItems = useInputStore((state) => state.addPickedItems);
  const [runAction, isPicking] = useRunExclusiveAction();
  // Icons would wrap enlarged labels onto a row that the tiles need.
  const hasIcons = !useIsLargeText();
  const [lastSource, setLastSource] = useState<ItemSource | null>(null);

  const pickItems = (source: ItemSource) =>
    runAction(() => {
      setLastSource(source);
      return addPickedItems(source);
    });

  return (
    <ButtonRow>
      {sources.map((source) => (
        <Button
          key={source}
          variant="tonal"
          size="medium"
          icon={hasIcons ? SOURCE_ICONS[source] : undefined}
          label={t(`grid.sources.${source}`)}
          isLoading={isPicking && source === lastSource}
          onPress={() => pickItems(source)}
        />
      ))}
    </ButtonRow>
  );
}
