import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from 'expo/config-plugins';

/**
 * Keeps the open screen when a keyboard connects. Its arrow keys change the
 * `navigation` configuration, for which Android would recreate the activity.
 */
const withHardwareKeyboard: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults
    );
    const changes = new Set(attributes['android:configChanges']?.split('|'));
    changes.add('navigation');
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });

export default withHardwareKeyboard;
