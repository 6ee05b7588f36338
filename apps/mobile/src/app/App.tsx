import { useEffect } from 'react';
import { View } from 'react-native';

import type { Runtime } from '../runtime/createRuntime';

export function App({ runtime }: { runtime: Runtime }) {
  useEffect(() => {
    const { hideSplashScreen } = runtime.services.lifecycle;
    runtime.start().then(hideSplashScreen, hideSplashScreen);
  }, [runtime]);

  return <View />;
}
