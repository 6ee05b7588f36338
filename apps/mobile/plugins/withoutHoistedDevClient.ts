import { getPackageJson } from 'expo/config';
import { type ConfigPlugin, createRunOncePlugin } from 'expo/config-plugins';

const DEV_CLIENT = 'expo-dev-client';

/**
 * Keeps the development client's URL scheme and local network access out of a
 * project that does not depend on it. Expo applies that plugin wherever the
 * package resolves, which is every workspace, unless it is recorded as run.
 */
const withoutHoistedDevClient: ConfigPlugin = (config) => {
  const { dependencies } = getPackageJson(config._internal?.projectRoot);
  return dependencies?.[DEV_CLIENT]
    ? config
    : createRunOncePlugin(() => config, DEV_CLIENT)(config, undefined);
};

export default withoutHoistedDevClient;
