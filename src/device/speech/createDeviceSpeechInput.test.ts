import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createDeviceSpeechInput } from './createDeviceSpeechInput';
import { STOP_TIMEOUT_MS } from './createRecognitionSession';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const END_EVENT = { type: 'end' };

let nativeListeners;
let speechInput;
let events;

function emitNativeEvent(name, payload = null) {
  nativeListeners.get(name)?.(payload);
}

function emitTranscript(transcript, isFinal) {
  emitNativeEvent('result', { isFinal, results: [{ transcript }] });
}

function setDeviceLocale(languageTag) {
  const subtags = languageTag.split('-');
  getLocales.mockReturnValue([
    { languageTag, languageCode: subtags[0], regionCode: subtags.at(-1) },
  ]);
}

async function startListening() {
  await speechInput.start();
  emitNativeEvent('start');
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeListeners = new Map();
  Object.assign(Recognizer, {
    getPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getSupportedLocales: jest.fn(async () => ({
      installedLocales: ['en-AU', 'en-GB', 'en-US', 'sv-SE', 'zh-CN', 'zh-TW'],
    })),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener: (name, listener) => {
      nativeListeners.set(name, listener);
      return { remove: () => nativeListeners.delete(name) };
    },
  });
  setDeviceLocale('en-GB');
  events = [];
  speechInput = createDeviceSpeechInput();
  speechInput.subscribe((event) => events.push(event));
});

afterEach(() => jest.clearAllTimers());

describe('start', () => {
  test.each([
    ['en-GB', 'en-GB', true],
    ['en-DE', 'en-US', true],
    ['sv-FI', 'sv-SE', true],
    ['zh-Hant-TW', 'zh-TW', true],
    ['pl-PL', 'pl-PL', false],
  ])('device locale %s is recognized as %s, on-device: %s', async (tag, lang, isOnDevice) => {
    setDeviceLocale(tag);

    await speechInput.start();

    expect(Recognizer.start).toHaveBeenCalledWith({
      lang,
      requiresOnDeviceRecognition: isOnDevice,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
  });

  test('uses the default recognizer when the locale query rejects', async () => {
    Recognizer.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    await speechInput.start();

    expect(Recognizer.start.mock.lastCall).toMatchObject([
      { lang: 'en-GB', requiresOnDeviceRecognition: false },
    ]);
  });

  test('does not request a permission that is granted', async () => {
    Recognizer.getPermissionsAsync.mockResolvedValue({ granted: true });

    await speechInput.start();

    expect(Recognizer.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports a denied permission', async () => {
    Recognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });

    await speechInput.start();

    expect(events).toEqual([{ type: 'error', code: 'denied' }, END_EVENT]);
  });

  test('reports a native exception as an event', async () => {
    Recognizer.requestPermissionsAsync.mockRejectedValue(new Error('no activity'));

    await speechInput.start();

    expect(events).toEqual([{ type: 'error', code: 'failed' }, END_EVENT]);
  });

  test('does not restart an active session', async () => {
    await startListening();

    await speechInput.start();

    expect(Recognizer.start).toHaveBeenCalledTimes(1);
  });

  test('starts a new session after the previous one ended', async () => {
    await startListening();
    emitNativeEvent('end');

    await speechInput.start();

    expect(Recognizer.start).toHaveBeenCalledTimes(2);
  });
});

describe('stop before the recognizer listens', () => {
  test('during the permission dialog, ends without opening the microphone', async () => {
    const startPromise = speechInput.start();

    speechInput.stop();
    await startPromise;

    expect(Recognizer.start).not.toHaveBeenCalled();
    expect(events).toEqual([END_EVENT]);
  });

  test('is deferred until the native start event', async () => {
    await speechInput.start();

    speechInput.stop();
    expect(Recognizer.stop).not.toHaveBeenCalled();
    emitNativeEvent('start');

    expect(Recognizer.stop).toHaveBeenCalledTimes(1);
  });
});

describe('while listening', () => {
  beforeEach(startListening);

  test('a final result replaces the interim text', () => {
    emitTranscript('by', false);
    emitTranscript(' buy milk', true);
    emitNativeEvent('end');

    expect(events).toEqual([
      { type: 'interim', text: 'by' },
      { type: 'result', text: 'buy milk' },
      END_EVENT,
    ]);
  });

  test('an empty final result is not reported', () => {
    emitNativeEvent('result', { isFinal: true, results: [] });

    expect(events).toEqual([]);
  });

  test('an empty final result finalizes the interim text', () => {
    emitTranscript('tea', false);
    emitTranscript('', true);

    expect(events.at(-1)).toEqual({ type: 'result', text: 'tea' });
  });

  test('the client error that follows stop keeps the interim text and is not reported', () => {
    emitTranscript('eggs', false);

    speechInput.stop();
    emitNativeEvent('error', { error: 'client' });

    expect(events.slice(1)).toEqual([{ type: 'result', text: 'eggs' }, END_EVENT]);
  });

  test('a result that arrives after stop is reported', () => {
    speechInput.stop();
    emitTranscript('bread', true);

    expect(events).toEqual([{ type: 'result', text: 'bread' }]);
  });

  test('a recognizer that ignores stop is aborted after the timeout', () => {
    speechInput.stop();
    jest.advanceTimersByTime(STOP_TIMEOUT_MS);

    expect(Recognizer.abort).toHaveBeenCalled();
    expect(events).toEqual([END_EVENT]);
  });

  test.each([
    ['not-allowed', 'denied'],
    ['service-not-allowed', Platform.select({ android: 'denied', ios: 'offlineUnavailable' })],
    ['network', 'offlineUnavailable'],
    ['language-not-supported', 'offlineUnavailable'],
    ['client', 'failed'],
    ['audio-capture', 'failed'],
  ])('native error %s is reported as %s, before one end event', (error, code) => {
    emitNativeEvent('error', { error });
    emitNativeEvent('end');

    expect(events).toEqual([{ type: 'error', code }, END_EVENT]);
  });

  test.each(['aborted', 'no-speech', 'speech-timeout'])(
    'native error %s only ends the session',
    (error) => {
      emitNativeEvent('error', { error });

      expect(events).toEqual([END_EVENT]);
    },
  );
});
