// Lets this file import the TypeScript config plugins.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { version } from './package.json';
import { withAccentColor } from './plugins/withAccentColor';
import { withLaunchIntentHandling } from './plugins/withLaunchIntentHandling';
import { withOfflineRelease } from './plugins/withOfflineRelease';
import { withPermissionLimits } from './plugins/withPermissionLimits';
import { withShareExtensionName } from './plugins/withShareExtensionName';
import { withTransientWidgetConfiguration } from './plugins/withTransientWidgetConfiguration';

const APPLICATION_ID = 'app.fernfold';
const BRAND_COLOR = '#007AFF';
const FONT_DIRECTORY = './node_modules/@expo-google-fonts/inter';
const MAX_SHARED_IMAGE_COUNT = 100;
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const IOS_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'Fernfold uses the camera when you take a photo for a note.',
  NSFaceIDUsageDescription: 'Fernfold uses Face ID to unlock your notes.',
  NSMicrophoneUsageDescription: 'Fernfold uses the microphone while you dictate a note.',
  NSPhotoLibraryAddUsageDescription:
    'Fernfold adds a note’s picture to your photos when you choose Save Image.',
  NSPhotoLibraryUsageDescription: 'Fernfold reads only the photos that you choose for your notes.',
  NSSpeechRecognitionUsageDescription:
    'Fernfold turns what you dictate into text. If this device can’t do that by itself, the audio is sent to Apple.',
};

const WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    `${FONT_DIRECTORY}/500Medium/Inter_500Medium.ttf`,
    `${FONT_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf`,
  ],
  widgets: [
    {
      name: 'Notes',
      label: 'Notes',
      description: 'See your notes, open one of them or start a new one.',
      previewImage: './assets/widget-preview.png',
      // Two cells by one.
      minWidth: '110dp',
      minHeight: '40dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      widgetFeatures: 'reconfigurable',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
  ],
};

const SHARING_OPTIONS = {
  android: {
    enabled: true,
    singleShareMimeTypes: ['image/*', 'text/plain'],
    multipleShareMimeTypes: ['image/*'],
  },
  ios: {
    enabled: true,
    appGroupId: `group.${APPLICATION_ID}`,
    extensionBundleIdentifier: `${APPLICATION_ID}.share`,
    activationRule: {
      supportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT,
      supportsText: true,
      supportsWebUrlWithMaxCount: 1,
    },
  },
};

const SHORTCUT_OPTIONS = {
  androidIcons: {
    shortcut_new_note: { foregroundImage: './assets/shortcut-new-note.png' },
    shortcut_new_checklist: { foregroundImage: './assets/shortcut-new-checklist.png' },
    shortcut_search: { foregroundImage: './assets/shortcut-search.png' },
  },
};

const SPLASH_OPTIONS = {
  image: './assets/splash.png',
  imageWidth: 96,
  backgroundColor: '#F2F2F7',
  dark: { image: './assets/splash.png', backgroundColor: '#000000' },
};

const config: ExpoConfig = {
  name: 'Fernfold',
  slug: 'fernfold',
  scheme: 'fernfold',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  android: {
    package: APPLICATION_ID,
    // Auto Backup would restore the notes without the password credential.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Declared by the project template or by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: IOS_USAGE_DESCRIPTIONS,
  },
  plugins: [
    'expo-image-picker',
    'expo-local-authentication',
    // Its data extraction rules keep notes out of a device-to-device transfer, which ignores allowBackup.
    'expo-secure-store',
    'expo-speech-recognition',
    ['expo-quick-actions', SHORTCUT_OPTIONS],
    ['expo-sharing', SHARING_OPTIONS],
    ['expo-splash-screen', SPLASH_OPTIONS],
    ['react-native-android-widget', WIDGET_OPTIONS],
  ],
};

const LOCAL_PLUGINS = [
  withAccentColor,
  withLaunchIntentHandling,
  withOfflineRelease,
  withPermissionLimits,
  withShareExtensionName,
  withTransientWidgetConfiguration,
];

export default LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
