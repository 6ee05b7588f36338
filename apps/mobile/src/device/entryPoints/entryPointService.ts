import { setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { EntryPointService } from '../../services/entryPointService';
import { createBufferedEvent } from '../createBufferedEvent';
import { watchDeepLinks } from './deepLinkSources';

// Launchers show four, and Android throws past a limit that varies by device.
const MAX_SHORTCUT_COUNT = 4;

const IOS_SHORTCUT_ICONS = {
  shelf: 'symbol:tray.full',
  grid: 'symbol:square.grid.2x2',
  tile: 'symbol:bolt',
};

export function createEntryPointService(): EntryPointService {
  const deepLinks = createBufferedEvent<string>();
  watchDeepLinks(deepLinks.emit);

  return {
    onDeepLink: deepLinks.subscribe,

    setLauncherShortcuts: (shortcuts) =>
      setItems(
        shortcuts
          .slice(0, MAX_SHORTCUT_COUNT)
          .map(({ kind, title, deepLink }) => ({
            id: deepLink,
            title,
            icon:
              Platform.OS === 'android'
                ? `tiledrop_shortcut_${kind}`
                : IOS_SHORTCUT_ICONS[kind],
          }))
      ),
  };
}
