import { createStore } from 'zustand/vanilla';

/** Names what the screens should show. Its grid is already the active one. */
export type NavigationRequest =
  | { target: 'grid' | 'shelf' | 'tasks' | 'subscription' }
  /** Presents the tile and waits for a tap. It must not run anything. */
  | { target: 'tile'; tileId: string }
  | { target: 'tileEditor'; tileId: string }
  | { target: 'destinationEditor'; destinationId: string };

export interface NavigationState {
  /** Stays until it is cleared, so a request can precede the navigator. */
  request: NavigationRequest | null;
  requestNavigation(request: NavigationRequest): void;
  clearRequest(): void;
}

export function createNavigationStore() {
  return createStore<NavigationState>((set) => ({
    request: null,
    requestNavigation: (request) => set({ request }),
    clearRequest: () => set({ request: null }),
  }));
}
