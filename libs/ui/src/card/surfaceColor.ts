import { createContext, useContext } from 'react';

export const SurfaceColorContext = createContext<'surface' | 'track'>(
  'surface'
);

/** Returns the neutral fill that is visible on the enclosing screen or card. */
export function useSurfaceColor() {
  return useContext(SurfaceColorContext);
}
