// Lets this file import the app's TypeScript configuration.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../apps/mobile/app.config';

const config: ExpoConfig = {
  ...appConfig,
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single' },
};

export default config;
