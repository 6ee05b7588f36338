import { useCallback, useState } from 'react';

/** Adds `value` to a stack, and returns the function that removes it. */
export type PushValue<Value> = (value: Value) => () => void;

/** Returns the top value of a stack whose entries may leave in any order. */
export function useStack<Value>(): [Value | undefined, PushValue<Value>] {
  const [entries, setEntries] = useState<{ value: Value }[]>([]);

  const pushValue = useCallback((value: Value) => {
    const entry = { value };
    setEntries((current) => [...current, entry]);
    return () =>
      setEntries((current) => current.filter((other) => other !== entry));
  }, []);

  return [entries.at(-1)?.value, pushValue];
}
