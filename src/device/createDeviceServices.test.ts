import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import * as QuickActions from 'expo-quick-actions';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUi from 'expo-system-ui';
import { Appearance, AppState, Platform, Share } from 'react-native';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-menu/menu', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto');
jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-linking');
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock('expo-quick-actions', () => ({
  initial: { params: { url: 'fernfold://initial' } },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));
jest.mock('expo-sharing');
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

let services;

function emitEvent(addListenerMock, payload) {
  const listener = addListenerMock.mock.lastCall.at(-1);
  listener(payload);
}

function collectEvents(source) {
  const events = [];
  source.subscribe((event) => events.push(event));
  return events;
}

beforeEach(() => {
  jest.clearAllMocks();
  services = createDeviceServices();
});

describe('createDeviceServices', () => {
  test('keeps the splash screen visible', () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('opens a named database, not the legacy store', () => {
    expect(createAsyncStorage).toHaveBeenCalledWith('fernfold');
  });

  test.each([
    ['documentFiles', 'document'],
    ['cacheFiles', 'cache'],
  ])('roots %s in the %s directory', (serviceName, directoryName) => {
    expect(services[serviceName].getUri('file')).toBe(`${Paths[directoryName].uri}file`);
  });

  test('offers external storage on Android only', () => {
    expect(services.externalStorage !== null).toBe(Platform.OS === 'android');
  });
});

describe('appLifecycle', () => {
  test.each([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
  ])('reports the native state %s as %s', (nativeState, expectedState) => {
    const states = collectEvents(services.appLifecycle);

    emitEvent(AppState.addEventListener, nativeState);

    expect(states).toEqual([expectedState]);
  });
});

describe('deepLinks', () => {
  beforeEach(() => {
    Linking.getLinkingURL.mockReturnValue('fernfold://note');
    Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  });

  test('returns the initial URL once', () => {
    const { takeInitialUrl } = services.deepLinks;

    expect([takeInitialUrl(), takeInitialUrl()]).toEqual(['fernfold://note', null]);
  });

  test('delivers a link that created the activity without a url event', () => {
    const urls = collectEvents(services.deepLinks);

    emitEvent(AppState.addEventListener, 'active');

    expect(urls).toEqual(['fernfold://note']);
  });

  test('does not repeat a url event when the app becomes active', () => {
    const urls = collectEvents(services.deepLinks);

    emitEvent(Linking.addEventListener, { url: 'fernfold://note' });
    emitEvent(AppState.addEventListener, 'active');

    expect(urls).toHaveLength(1);
  });
});

describe('appShortcuts', () => {
  test('registers a shortcut with its URL and the icon of the platform', async () => {
    await services.appShortcuts.setShortcuts([
      { id: 'search', title: 'Search', url: 'fernfold://search' },
    ]);

    const icon = Platform.select({ android: 'shortcut_search', ios: 'symbol:magnifyingglass' });
    expect(QuickActions.setItems).toHaveBeenCalledWith([
      { id: 'search', title: 'Search', icon, params: { url: 'fernfold://search' } },
    ]);
  });

  test('returns the launching shortcut once', () => {
    const { takeInitialUrl } = services.appShortcuts;

    expect([takeInitialUrl(), takeInitialUrl()]).toEqual(['fernfold://initial', null]);
  });

  test('delivers a chosen shortcut as its URL', () => {
    const urls = collectEvents(services.appShortcuts);

    emitEvent(QuickActions.addListener, { params: { url: 'fernfold://search' } });

    expect(urls).toEqual(['fernfold://search']);
  });
});

describe('credentialStore', () => {
  const credential = { salt: '01', passwordHash: 'ff' };
  const expectedOptions = { keychainAccessible: 'thisDeviceOnly' };

  test('writes salt and hash as one value that stays on this device', async () => {
    await services.credentialStore.writeCredential(credential);

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      'passwordCredential',
      JSON.stringify(credential),
      expectedOptions,
    );
  });

  test.each([
    [JSON.stringify(credential), credential],
    [null, null],
  ])('reads the stored value %s', async (storedValue, expectedCredential) => {
    SecureStore.getItemAsync.mockResolvedValue(storedValue);

    expect(await services.credentialStore.readCredential()).toEqual(expectedCredential);
  });

  test('does not report a failed read as a missing credential', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('keystore busy'));

    await expect(services.credentialStore.readCredential()).rejects.toThrow('keystore busy');
  });

  test('rejects a malformed value', async () => {
    SecureStore.getItemAsync.mockResolvedValue('{"salt":"01"}');

    await expect(services.credentialStore.readCredential()).rejects.toThrow('passwordHash');
  });

  test('removes the value', async () => {
    await services.credentialStore.removeCredential();

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('passwordCredential', expectedOptions);
  });
});

describe('passwordHasher', () => {
  test('encodes 16 random bytes as the salt', () => {
    Crypto.getRandomValues.mockImplementation((bytes) => bytes.fill(10));

    expect(services.passwordHasher.createSalt()).toBe('0a'.repeat(16));
  });

  test('hashes the salt followed by the password with SHA-256', async () => {
    await services.passwordHasher.hashPassword('abcd', '01');

    expect(Crypto.digestStringAsync).toHaveBeenCalledWith('SHA-256', '01abcd');
  });
});

describe('deviceAuthenticator', () => {
  describe.each([
    ['confirmWithBiometrics', { disableDeviceFallback: true, fallbackLabel: '' }],
    ['confirmWithScreenLock', {}],
  ])('%s', (method, passcodeOptions) => {
    test('prompts with its passcode options', async () => {
      LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

      expect(await services.deviceAuthenticator[method]('Unlock')).toBe(true);
      expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
        promptMessage: 'Unlock',
        ...passcodeOptions,
      });
    });

    test('resolves to false when the user cancels', async () => {
      LocalAuthentication.authenticateAsync.mockResolvedValue({
        success: false,
        error: 'user_cancel',
      });

      expect(await services.deviceAuthenticator[method]('Unlock')).toBe(false);
    });
  });

  test.each([
    ['NONE', false],
    ['SECRET', true],
  ])('hasScreenLock maps the security level %s to %s', async (level, expected) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
      LocalAuthentication.SecurityLevel[level],
    );

    expect(await services.deviceAuthenticator.hasScreenLock()).toBe(expected);
  });
});

describe('screenPrivacy', () => {
  beforeEach(() => services.screenPrivacy.setProtectionEnabled(true));

  if (Platform.OS === 'ios') {
    test('blurs the app switcher at full intensity', () => {
      expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
    });

    test('removes the blur when disabled', async () => {
      await services.screenPrivacy.setProtectionEnabled(false);

      expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalled();
    });
  } else {
    test('protects a second activity under a new key', async () => {
      await services.screenPrivacy.setProtectionEnabled(true);

      expect(new Set(ScreenCapture.preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
    });

    test('releases every key when disabled', async () => {
      await services.screenPrivacy.setProtectionEnabled(true);

      await services.screenPrivacy.setProtectionEnabled(false);

      expect(ScreenCapture.allowScreenCaptureAsync.mock.calls).toEqual(
        ScreenCapture.preventScreenCaptureAsync.mock.calls,
      );
    });
  }
});

describe('shareReceiver', () => {
  test.each([
    ['text', { type: 'text', text: 'value' }],
    ['url', { type: 'text', text: 'value' }],
    ['image', { type: 'image', uri: 'value' }],
    ['file', { type: 'image', uri: 'value' }],
  ])('maps the share type %s', (shareType, expectedPayload) => {
    Sharing.getSharedPayloads.mockReturnValue([{ shareType, value: 'value' }]);

    expect(services.shareReceiver.getPayloads()).toEqual([expectedPayload]);
  });

  test('clears the native payloads', () => {
    services.shareReceiver.clearPayloads();

    expect(Sharing.clearSharedPayloads).toHaveBeenCalled();
  });
});

describe('shareSheet', () => {
  test('shares text as the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await services.shareSheet.shareText('Milk');

    expect(share).toHaveBeenCalledWith({ message: 'Milk' });
  });

  test('shares a file with its MIME type', async () => {
    await services.shareSheet.shareFile('file:///a.json', 'application/json');

    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///a.json', {
      mimeType: 'application/json',
    });
  });
});

describe('documentPicker', () => {
  test('returns a cached copy of a file of any type', async () => {
    const document = { uri: 'file:///cache/1.json', name: 'notes.json' };
    DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ ...document, size: 1 }] });

    expect(await services.documentPicker.pickDocument()).toEqual(document);
    expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      copyToCacheDirectory: true,
    });
  });

  test('resolves to null when the user cancels', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await services.documentPicker.pickDocument()).toBeNull();
  });
});

describe('linkOpener', () => {
  test('rejects when no app can open the URL', async () => {
    Linking.openURL.mockImplementation((url) => Promise.reject(new Error(`no app for ${url}`)));

    await expect(services.linkOpener.openUrl('tel:123456')).rejects.toThrow(
      'no app for tel:123456',
    );
  });

  test('opens the system settings', async () => {
    await services.linkOpener.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('systemAppearance', () => {
  test.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('applies the theme %s as the colour scheme %s', (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    services.systemAppearance.setThemePreference(preference);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test('sets the window background', () => {
    services.systemAppearance.setWindowBackground('#000000');

    expect(SystemUi.setBackgroundColorAsync).toHaveBeenCalledWith('#000000');
  });

  test('hides the splash screen', () => {
    services.systemAppearance.hideSplashScreen();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

test.each([
  ['dragPickup', 'impactAsync', ['medium']],
  ['tick', 'selectionAsync', []],
  ['error', 'notificationAsync', ['error']],
])('haptics plays %s through %s', (effect, functionName, expectedArguments) => {
  services.haptics.playEffect(effect);

  expect(Haptics[functionName].mock.calls).toEqual([expectedArguments]);
});

test('clipboard copies text', async () => {
  await services.clipboard.copyText('Milk');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Milk');
});
