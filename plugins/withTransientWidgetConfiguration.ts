import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const ACTIVITY_NAME = '.WidgetConfigurationActivity';

/**
 * Finishes the widget configuration activity when the user leaves it. Both React roots share
 * BackHandler, so one that stayed mounted would handle Back for the main activity.
 */
export const withTransientWidgetConfiguration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const activity = application.activity?.find(({ $ }) => $['android:name'] === ACTIVITY_NAME);
    if (activity === undefined) throw new Error(`The manifest has no activity ${ACTIVITY_NAME}`);
    activity.$['android:noHistory'] = 'true';
    return modConfig;
  });
