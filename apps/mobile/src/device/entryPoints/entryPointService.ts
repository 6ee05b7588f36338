import { setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createBufferedEmitter } from '../../services/createBufferedEmitter';
import {
  MAX_LAUNCHER_SHORTCUT_COUNT,
  type EntryPointService,
} from '../../services/entryPointService';
import { watchDeepLinks } from './deepLinkSources';

const IOS_SHORTCUT_ICONS = {
  shelf: 'symbol:tray.full',
  grid: 'symbol:square.grid.2x2',
  tile: 'symbol:bolt',
};

export function createEntryPointService(): EntryPointService {
  const deepLinks = createBufferedEmitter<string>();
  watchDeepLinks(deepLinks.emit);

  return {
    onDeepLink: deepLinks.subscribe,

    setLauncherShortcuts: (shortcuts) =>
      setItems(
        shortcuts
          .slice(0, MAX_LAUNCHER_SHORTCUT_COUNT)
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
