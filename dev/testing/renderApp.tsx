import { act, configure, render, waitFor } from '@testing-library/react-native';
import { App } from '@tiledrop/mobile/src/app/App';
import { navigationRef } from '@tiledrop/mobile/src/navigation/navigationRef';
import type { RootStackParamList } from '@tiledrop/mobile/src/navigation/routes';

import type { DeviceState } from '../fakes/deviceState';
import { createTestApp } from './createTestApp';

// Screens wait for real SQL and image work, which can exceed the default 1 s.
configure({ asyncUtilTimeout: 10_000 });

type TestApp = Awaited<ReturnType<typeof createTestApp>>;
type Route = [name: keyof RootStackParamList, params?: object];

interface RenderOptions {
  /** An app that the test has started and filled. Defaults to a new one. */
  app?: TestApp;
  /** The state of the phone, if `app` is not given. */
  device?: Partial<DeviceState>;
  /** The screen to open above the Grid. */
  route?: Route;
}

const navigate = (...route: Route) =>
  act(() => navigationRef.navigate(...route));

/** Renders the whole app on fake services, and waits for its first screen. */
export async function renderApp({ app, device, route }: RenderOptions = {}) {
  const testApp = app ?? (await createTestApp(device));
  await render(<App runtime={testApp.runtime} stores={testApp.stores} />);
  await waitFor(() =>
    expect(testApp.device.getState().isSplashScreenVisible).toBe(false)
  );
  if (route) await navigate(...route);
  return {
    ...testApp,
    navigate,
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
  };
}
