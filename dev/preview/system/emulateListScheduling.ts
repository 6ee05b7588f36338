import { InteractionManager } from 'react-native-web';

const BATCH_DEADLINE_MS = 100;

/**
 * Makes virtualized lists render new rows from a timer, as on a phone. Without
 * a deadline they wait for an idle callback, which a drag can starve.
 */
export function emulateListScheduling(): void {
  InteractionManager.setDeadline(BATCH_DEADLINE_MS);
}
