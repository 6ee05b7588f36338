import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from 'expo/config-plugins';

/**
 * Keeps Android from mirroring the English screens when the system language is
 * right-to-left. Drags and the pager take their coordinates from the left edge.
 * iOS mirrors an app only if it has a right-to-left localization.
 */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    );
    attributes['android:supportsRtl'] = 'false';
    // The manifest merger fails on a library that declares `true`.
    attributes['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });

export default withLeftToRightLayout;
