import { Platform } from 'react-native';

/** Defines the suite under the android preset only, because iOS has no widget. */
export function describeOnAndroid(name, defineTests) {
  if (Platform.OS === 'android') describe(name, defineTests);
  else describe.skip(name, defineTests);
}
