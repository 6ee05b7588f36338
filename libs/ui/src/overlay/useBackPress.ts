import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Consumes Android's back button while `isEnabled`. Only the caller that was
 * enabled last receives a press.
 */
export function useBackPress(
  isEnabled: boolean,
  onBackPress: () => void
): void {
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBackPress();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
