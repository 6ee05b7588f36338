import { App } from '@tiledrop/mobile/src/app/App';
import { createDeviceServices } from '@tiledrop/mobile/src/device/createDeviceServices';
import { createRuntime } from '@tiledrop/mobile/src/runtime/createRuntime';
import { createStores } from '@tiledrop/mobile/src/stores/createStores';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { getApiUrl } from '../apiAddress';
import { createDevMenuBilling } from './createDevMenuBilling';

const { hostname } = new URL(
  `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`
);

const runtime = createRuntime({
  ...createDeviceServices({ apiUrl: getApiUrl(hostname) }),
  billing: createDevMenuBilling(),
});
const stores = createStores(runtime);

registerRootComponent(() => <App runtime={runtime} stores={stores} />);
