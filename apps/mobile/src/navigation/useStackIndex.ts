import { useSyncExternalStore } from 'react';

import { navigationRef } from './navigationRef';

const subscribeToState = (onChange: () => void) =>
  navigationRef.addListener('state', onChange);

const getStackIndex = () =>
  navigationRef.isReady() ? (navigationRef.getRootState()?.index ?? 0) : 0;

/** Returns the number of screens above the Grid, also outside the navigator. */
export function useStackIndex(): number {
  return useSyncExternalStore(subscribeToState, getStackIndex);
}
