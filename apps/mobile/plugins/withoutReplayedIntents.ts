import {
  CodeGenerator,
  type ConfigPlugin,
  withMainActivity,
} from 'expo/config-plugins';

const RESET_INTENT_SOURCE = `    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

/**
 * Discards the share, link or shortcut that Android delivers again when it
 * recreates the activity. No library can do this, because Expo's activity
 * passes them null for `savedInstanceState`.
 */
const withoutReplayedIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: RESET_INTENT_SOURCE,
      tag: 'tiledrop-replayed-intents',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withoutReplayedIntents;
