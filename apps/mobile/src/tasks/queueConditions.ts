import { areStepsLocked } from '../actions/chain';
import { getAction } from '../actions/registry';
import type { EntitlementStatus } from '../models/entitlement';
import type { Task, WaitReason } from '../models/task';
import { createEmitter } from '../services/createEmitter';
import type { Subscribe, Unsubscribe } from '../services/events';
import { logUnexpectedError } from '../services/failures';
import type { Services } from '../services/services';

export interface EntitlementSource {
  getStatus(): EntitlementStatus;
  onChange: Subscribe;
}

/** Tracks what a step can wait for: network, foreground and subscription. */
export function createQueueConditions(
  { network, lifecycle }: Services,
  entitlement: EntitlementSource
) {
  const changes = createEmitter();
  let isOnline = true;
  let outageCount = 0;

  function setOnline(value: boolean) {
    if (value === isOnline) return;
    isOnline = value;
    if (!isOnline) outageCount += 1;
    changes.emit();
  }

  const refreshConnectivity = () =>
    network.isOnline().then(setOnline).catch(logUnexpectedError);

  return {
    onChange: changes.subscribe,
    refreshConnectivity,
    isOnline: () => isOnline,
    getOutageCount: () => outageCount,

    watchChanges: (): Unsubscribe[] => [
      network.onOnlineChange(setOnline),
      entitlement.onChange(changes.emit),
      lifecycle.onForegroundChange(() => {
        changes.emit();
        // A suspended app misses connectivity events.
        void refreshConnectivity();
      }),
    ],

    findWaitReason({ steps, stepIndex }: Task): WaitReason | null {
      if (areStepsLocked(steps, entitlement.getStatus())) return 'subscription';
      const step = steps[stepIndex];
      const requirement = step && getAction(step.type).requirement;
      if (requirement === 'network' && !isOnline) return 'network';
      if (requirement === 'foreground' && !lifecycle.isForeground())
        return 'foreground';
      return null;
    },
  };
}

export type QueueConditions = ReturnType<typeof createQueueConditions>;
