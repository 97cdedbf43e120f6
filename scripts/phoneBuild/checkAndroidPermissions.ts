import assert from 'node:assert/strict';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { findLibraryManifests } from './findLibraryManifests';

// Sorted. docs/phone-build.md gives the reason for each.
const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.RECORD_AUDIO',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

export async function checkAndroidPermissions(sourceDirectory: string): Promise<void> {
  // In ascending order of Gradle's merge priority.
  const manifestPaths = [
    ...findLibraryManifests(),
    path.join(sourceDirectory, 'main/AndroidManifest.xml'),
    path.join(sourceDirectory, 'release/AndroidManifest.xml'),
  ];

  const permissionNames = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissionNames.delete(attributes['android:name']);
      else permissionNames.add(attributes['android:name']);
    }
  }

  assert.deepEqual([...permissionNames].sort(), EXPECTED_RELEASE_PERMISSIONS);
}
