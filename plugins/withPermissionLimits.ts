import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

// expo-image-picker requests this before it opens the camera, up to Android 9 (API level 28).
const STORAGE_PERMISSION_ATTRIBUTES = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

// Google Play infers from CAMERA and RECORD_AUDIO that these are required, unless they are declared.
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
];

/** Limits the Android versions and the hardware that the app's permissions apply to. */
export const withPermissionLimits: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) =>
        permission.$['android:name'] !== STORAGE_PERMISSION_ATTRIBUTES['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, { $: STORAGE_PERMISSION_ATTRIBUTES }];
    manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });
