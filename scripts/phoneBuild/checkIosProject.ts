import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// Sorted. docs/phone-build.md gives the reason for each.
const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

export function checkIosProject(projectDirectory: string): void {
  function readProjectFile(filePath: string): string {
    return readFileSync(path.join(projectDirectory, filePath), 'utf8');
  }

  const infoPlist = readProjectFile('Fernfold/Info.plist');
  const usageKeys = infoPlist.match(/(?<=<key>)\w+UsageDescription/g) ?? [];
  assert.deepEqual([...usageKeys].sort(), EXPECTED_USAGE_KEYS);
  assert.ok(
    !infoPlist.includes('Allow $(PRODUCT_NAME)'),
    "Info.plist has a library's default usage text",
  );

  assert.match(
    readProjectFile('Fernfold.xcodeproj/project.pbxproj'),
    /com\.apple\.product-type\.app-extension/,
    'The Xcode project has no extension target',
  );
  const extensionPlist = readProjectFile('expo-sharing-extension/Info.plist');
  assert.match(extensionPlist, /CFBundleDisplayName<\/key>\s*<string>Fernfold</);
  assert.match(extensionPlist, /com\.apple\.share-services/);
  assert.match(extensionPlist, /NSExtensionActivationSupportsImageWithMaxCount/);
  assert.match(extensionPlist, /NSExtensionActivationSupportsText/);
  assert.match(extensionPlist, /NSExtensionActivationSupportsWebURLWithMaxCount/);
}
