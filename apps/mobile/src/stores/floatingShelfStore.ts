import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { i18n } from '../i18n';
import { buildDeepLink } from '../models/deepLink';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';
import type { SettingsStore } from './settingsStore';
import type { ShelfStore } from './shelfStore';

/** Changes `isShelfFloating` of the settings, and synchronises the bubble. */
export interface FloatingShelfState {
  /** True once, after the first pop-out on a system that offers a bubble. */
  isOverlayHintVisible: boolean;
  setShelfFloating(isShelfFloating: boolean): Promise<void>;
  /** Opens the system's permission screen, and returns the user's choice. */
  requestOverlayPermission(): Promise<boolean>;
  dismissOverlayHint(): void;
}

export function createFloatingShelfStore(
  runtime: Runtime,
  { settings, shelf }: { settings: SettingsStore; shelf: ShelfStore }
) {
  const { lifecycle, overlay } = runtime.services;
  const serialize = pLimit(1);
  let shownItemCount: number | null = null;

  async function updateBubble() {
    const { isShelfFloating, activeGridId } = settings.getState();
    // In the foreground, the app shows its own panel.
    const isVisible =
      isShelfFloating &&
      !lifecycle.isForeground() &&
      (await overlay.hasPermission());
    const itemCount = isVisible
      ? (shelf.getState().summaries[activeGridId]?.itemCount ?? 0)
      : null;
    if (itemCount === shownItemCount) return;

    await (itemCount === null
      ? overlay.hideBubble()
      : overlay.showBubble({
          itemCount,
          accessibilityLabel: i18n.t('notifications.bubbleLabel', {
            count: itemCount,
          }),
          deepLink: buildDeepLink({ target: 'shelf' }),
        }));
    shownItemCount = itemCount;
  }

  const store = createStore<FloatingShelfState>((set) => ({
    isOverlayHintVisible: false,

    async setShelfFloating(isShelfFloating) {
      const { updateSettings, markHintSeen, seenHints } = settings.getState();
      await updateSettings({ isShelfFloating });
      const needsHint =
        isShelfFloating &&
        overlay.isSupported &&
        !seenHints.includes('overlayPermission') &&
        !(await overlay.hasPermission());
      if (!needsHint) return;
      set({ isOverlayHintVisible: true });
      await markHintSeen('overlayPermission');
    },

    requestOverlayPermission() {
      set({ isOverlayHintVisible: false });
      return overlay.requestPermission();
    },

    dismissOverlayHint: () => set({ isOverlayHintVisible: false }),
  }));

  if (overlay.isSupported) {
    const syncBubble = () => serialize(updateBubble).catch(logUnexpectedError);
    runtime.addSubscriptions(
      settings.subscribe(syncBubble),
      shelf.subscribe(syncBubble),
      lifecycle.onForegroundChange(syncBubble),
      overlay.onBubbleDismissed(() =>
        store.getState().setShelfFloating(false).catch(logUnexpectedError)
      )
    );
  }
  return store;
}
