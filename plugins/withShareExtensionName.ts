import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type ConfigPlugin, withFinalizedMod } from 'expo/config-plugins';

const DISPLAY_NAME_VALUE = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** Names the iOS share extension after the app. expo-sharing calls it "expo-sharing-extension". */
export const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const plistPath = path.join(platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const plist = await readFile(plistPath, 'utf8');
      await writeFile(plistPath, plist.replace(DISPLAY_NAME_VALUE, modConfig.name));
      return modConfig;
    },
  ]);
