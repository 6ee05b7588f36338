import { useContext, type Context } from 'react';

/** Returns the value of `context`, which `UiProvider` must supply. */
export function useRequiredContext<Value>(
  context: Context<Value | null>
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('This component must be rendered inside UiProvider.');
  }
  return value;
}
