import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import type { UiServices } from '../services/AppServices';
import { createDeviceAppShortcuts } from './createDeviceAppShortcuts';
import { createDeviceFileStore } from './createDeviceFileStore';
import { createDeviceScreenPrivacy } from './createDeviceScreenPrivacy';
import { createDeviceTaskScheduler } from './createDeviceTaskScheduler';
import { deviceAppLifecycle } from './deviceAppLifecycle';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceClipboard } from './deviceClipboard';
import { deviceCredentialStore } from './deviceCredentialStore';
import { deviceDeepLinks } from './deviceDeepLinks';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceExternalStorage } from './deviceExternalStorage';
import { deviceHaptics } from './deviceHaptics';
import { deviceImageCompressor } from './deviceImageCompressor';
import { deviceImagePicker } from './deviceImagePicker';
import { deviceLinkOpener } from './deviceLinkOpener';
import { devicePasswordHasher } from './devicePasswordHasher';
import { DevicePopupMenu } from './DevicePopupMenu';
import { deviceShareReceiver } from './deviceShareReceiver';
import { deviceShareSheet } from './deviceShareSheet';
import { deviceSystemAppearance } from './deviceSystemAppearance';
import { createDeviceSpeechInput } from './speech/createDeviceSpeechInput';

/**
 * Keeps the splash screen visible until systemAppearance.hideSplashScreen is called. Nothing here
 * may need an activity: a widget update starts the app without one.
 */
export function createDeviceServices(): UiServices {
  void preventAutoHideAsync();

  return {
    appVersion: version,
    appLifecycle: deviceAppLifecycle,
    appShortcuts: createDeviceAppShortcuts(),
    cacheFiles: createDeviceFileStore(Paths.cache),
    clipboard: deviceClipboard,
    credentialStore: deviceCredentialStore,
    deepLinks: deviceDeepLinks,
    deviceAuthenticator,
    documentFiles: createDeviceFileStore(Paths.document),
    documentPicker: deviceDocumentPicker,
    externalStorage: Platform.OS === 'android' ? deviceExternalStorage : null,
    haptics: deviceHaptics,
    imageCompressor: deviceImageCompressor,
    imagePicker: deviceImagePicker,
    // The default export is the legacy store, which Android caps at 6 MB.
    keyValueStore: createAsyncStorage('fernfold'),
    linkOpener: deviceLinkOpener,
    passwordHasher: devicePasswordHasher,
    screenPrivacy: createDeviceScreenPrivacy(),
    shareReceiver: deviceShareReceiver,
    shareSheet: deviceShareSheet,
    speechInput: createDeviceSpeechInput(),
    systemAppearance: deviceSystemAppearance,
    taskScheduler: createDeviceTaskScheduler(),
    PopupMenu: DevicePopupMenu,
  };
}
