import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppNavigation } from '../navigation/useAppNavigation';

/**
 * Returns a function to call before opening another screen. `onReturn` receives
 * its argument once, when this screen has the focus again.
 */
export function useReturnHandler<Value>(onReturn: (value: Value) => void) {
  const navigation = useAppNavigation();
  const pendingValue = useRef<Value | null>(null);
  const handleReturn = useEffectEvent(onReturn);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const value = pendingValue.current;
        pendingValue.current = null;
        if (value !== null) handleReturn(value);
      }),
    [navigation]
  );

  return (value: Value) => {
    pendingValue.current = value;
  };
}
