import Constants from 'expo-constants';
import {
  type LiveActivityState,
  startActivity,
  stopActivity,
  updateActivity,
} from 'expo-live-activity';

import { i18n } from '../../i18n';
import type { ProgressIndicator } from './progressIndicator';

const SUSPENSION_WARNING_SECONDS = 10;

/**
 * Ignores a failure, because the library throws in ordinary cases: when Live
 * Activities are turned off, when one starts in the background, and when the
 * user has dismissed it.
 */
function tryActivityCall(call: () => void): void {
  try {
    call();
  } catch {
    // The tasks continue without a system indicator.
  }
}

/** Shows progress in an iOS Live Activity. */
export function createLiveActivity(): ProgressIndicator {
  let activityId: string | null = null;
  let state: LiveActivityState = { title: '' };

  return {
    async show({ title, body, progress, deepLink }, secondsUntilSuspension) {
      // The last state stays on screen while the app is suspended.
      const isSuspending = secondsUntilSuspension < SUSPENSION_WARNING_SECONDS;
      state = {
        title,
        subtitle: isSuspending ? i18n.t('device.openToContinue') : body,
        progressBar: { progress },
      };
      tryActivityCall(() => {
        if (activityId) {
          updateActivity(activityId, state);
        } else {
          const config = {
            deepLinkUrl: deepLink,
            progressViewTint: Constants.expoConfig?.primaryColor,
          };
          activityId = startActivity(state, config) ?? null;
        }
      });
    },

    async hide() {
      const stoppedId = activityId;
      activityId = null;
      if (stoppedId) {
        tryActivityCall(() => stopActivity(stoppedId, state));
      }
    },
  };
}
