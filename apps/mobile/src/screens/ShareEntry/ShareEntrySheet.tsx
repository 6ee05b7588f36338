import { StackActions } from '@react-navigation/native';
import { Banner, Box, Button, Sheet } from '@tiledrop/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useIsFeatureLocked } from '../../hooks/selectorHooks';
import { useGridStore, useInputStore } from '../../hooks/storeHooks';
import { useCommands } from '../../hooks/useRuntime';
import type { InputItem } from '../../models/inputItem';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useStackIndex } from '../../navigation/useStackIndex';
import { GridChooser } from './GridChooser';
import { SharedItemsPreview } from './SharedItemsPreview';
import { ShareTargets } from './ShareTargets';

/** Returns whether a screen was pushed after `items` arrived, and is still open. */
function useHasPushedScreen(items: readonly InputItem[]) {
  const stackIndex = useStackIndex();
  const [arrival, setArrival] = useState({ items, stackIndex });
  if (arrival.items !== items || stackIndex < arrival.stackIndex)
    setArrival({ items, stackIndex });
  return stackIndex > arrival.stackIndex;
}

/**
 * Offers targets for items from another app's share menu. It hides while the
 * user is on a screen that it led to, such as Subscription, and then returns.
 */
export function ShareEntrySheet() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sendSharedItems } = useCommands();
  const items = useInputStore((state) => state.sharedItems);
  const closeShareEntry = useInputStore((state) => state.closeShareEntry);
  const isLocked = useIsFeatureLocked('shareEntry');
  const hasPushedScreen = useHasPushedScreen(items);
  const hasSeveralGrids = useGridStore(({ grids }) => grids.length > 1);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const cellLayout = {
    flex: isLandscape ? 1 : undefined,
    justifyContent: 'center',
  } as const;
  const count = items.length;

  // A push also hides the sheet if the share arrived over Subscription.
  const openSubscription = () =>
    navigation.dispatch(StackActions.push('Subscription'));

  return (
    <Sheet
      isOpen={count > 0 && !hasPushedScreen}
      onClose={closeShareEntry}
      title={t('shelf.shareEntry.title', { count })}
      hasCloseButton
      footer={
        isLocked && (
          <Button label={t('common.subscribe')} onPress={openSubscription} />
        )
      }
      testID="share-entry"
    >
      <Box gap="gutter" paddingBottom="s">
        {/* In landscape, two rows would push the tiles out of view. */}
        <Box flexDirection={isLandscape ? 'row' : 'column'} gap="gutter">
          <Box {...cellLayout}>
            <SharedItemsPreview items={items} />
          </Box>
          {hasSeveralGrids && (
            <Box {...cellLayout}>
              <GridChooser />
            </Box>
          )}
        </Box>
        {isLocked && (
          <Banner
            icon={Sparkles}
            title={t('shelf.shareEntry.lockedTitle')}
            message={t('shelf.shareEntry.lockedMessage', { count })}
          />
        )}
        <ShareTargets
          items={items}
          isLocked={isLocked}
          onChoose={isLocked ? openSubscription : sendSharedItems}
        />
      </Box>
    </Sheet>
  );
}
