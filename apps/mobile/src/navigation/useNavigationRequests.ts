import { useEffect } from 'react';

import { useNavigationStore } from '../hooks/storeHooks';
import type { NavigationRequest } from '../stores/navigationStore';
import { navigationRef } from './navigationRef';

// Returns to the route if it is already in the stack.
const POP_OPTIONS = { pop: true };

function showRequestedScreen(request: NavigationRequest) {
  switch (request.target) {
    case 'grid':
    case 'shelf':
    case 'tile':
      return navigationRef.navigate('Grid', undefined, POP_OPTIONS);
    case 'tasks':
      return navigationRef.navigate('TaskStatus');
    case 'subscription':
      return navigationRef.navigate('Subscription');
    case 'tileEditor':
      return navigationRef.navigate('TileEditor', { tileId: request.tileId });
    case 'destinationEditor':
      return navigationRef.navigate('DestinationEditor', {
        destinationId: request.destinationId,
      });
  }
}

/**
 * Shows the screen that a store or a deep link requests. A `shelf` or `tile`
 * request stays set, because its sheet is open until it clears the request.
 */
export function useNavigationRequests(isNavigatorReady: boolean): void {
  const request = useNavigationStore((state) => state.request);
  const clearRequest = useNavigationStore((state) => state.clearRequest);

  useEffect(() => {
    if (!request || !isNavigatorReady) return;
    showRequestedScreen(request);
    if (request.target !== 'shelf' && request.target !== 'tile') clearRequest();
  }, [request, isNavigatorReady, clearRequest]);
}
