import { createContext, use } from 'react';

import type { Runtime } from '../runtime/createRuntime';
import type { Stores } from '../stores/createStores';

export const RuntimeContext = createContext<{
  runtime: Runtime;
  stores: Stores;
} | null>(null);

function useRuntimeContext() {
  const value = use(RuntimeContext);
  if (!value) throw new Error('RuntimeContext has no provider');
  return value;
}

export const useRuntime = () => useRuntimeContext().runtime;

export const useServices = () => useRuntime().services;

/** Returns the stores without subscribing, for `getState` in a handler. */
export const useStores = () => useRuntimeContext().stores;

export const useCommands = () => useStores().commands;
