import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/app/App';
import { createDeviceServices } from './src/device/createDeviceServices';
import { parseApiUrl } from './src/device/parseApiUrl';
import { createRuntime } from './src/runtime/createRuntime';
import { createStores } from './src/stores/createStores';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, {
  isDevelopment: __DEV__,
});

// A background start mounts no component, so the runtime lives at module scope.
const runtime = createRuntime(createDeviceServices({ apiUrl }));
const stores = createStores(runtime);

registerRootComponent(() => createElement(App, { runtime, stores }));
