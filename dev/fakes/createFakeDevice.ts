import type { LifecycleState } from '../../src/services/AppLifecycle';
import type { AppServices } from '../../src/services/AppServices';
import type { SharedPayload } from '../../src/services/ShareReceiver';
import { callAsynchronously } from './callAsynchronously';
import { createEventEmitter } from './createEventEmitter';
import { createFakeFileServices } from './createFakeFileServices';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLockServices } from './createFakeLockServices';
import { createFakeSpeechInput, type FakeSpeechInput } from './createFakeSpeechInput';
import { createFakeConditions, type FakeConditions } from './FakeConditions';
import { createFakeDisk, type FakeDisk } from './FakeDisk';

export interface FakeDevice {
  readonly services: AppServices;
  readonly disk: FakeDisk;
  readonly conditions: FakeConditions;
  /** The first argument of each call to an output function, such as "openUrl" or "shareText". */
  getCalls: (functionName: string) => unknown[];
  setLifecycleState: (state: LifecycleState) => void;
  emitTranscript: FakeSpeechInput['emitTranscript'];
  openDeepLink: (url: string) => void;
  /** Shares text, or images given as bytes, into the app. */
  shareContent: (items: readonly (string | Uint8Array)[]) => void;
}

export function createFakeDevice(disk: FakeDisk = createFakeDisk()): FakeDevice {
  const conditions = createFakeConditions();
  const speechInput = createFakeSpeechInput(conditions);
  const lifecycleEvents = createEventEmitter<LifecycleState>();
  const linkEvents = createEventEmitter<string>();
  const calls: { functionName: string; argument: unknown }[] = [];
  let lifecycleState: LifecycleState = 'active';
  let sharedPayloads: SharedPayload[] = [];

  function createRecorder(functionName: string): (argument?: unknown) => void {
    return (argument) => calls.push({ functionName, argument });
  }

  function createAsyncRecorder(functionName: string): (argument?: unknown) => Promise<void> {
    return (argument) => callAsynchronously(() => createRecorder(functionName)(argument));
  }

  function createPayload(item: string | Uint8Array, index: number): SharedPayload {
    if (typeof item === 'string') return { type: 'text', text: item };
    const uri = `content://gallery/${index}`;
    disk.filesByUri.set(uri, item);
    return { type: 'image', uri };
  }

  const services: AppServices = {
    ...createFakeFileServices(disk.filesByUri, conditions),
    ...createFakeLockServices(disk.secretsByKey, conditions),
    appVersion: '1.0.0',
    appLifecycle: { getState: () => lifecycleState, subscribe: lifecycleEvents.subscribe },
    appShortcuts: {
      setShortcuts: createAsyncRecorder('setShortcuts'),
      takeInitialUrl: () => null,
      subscribe: createEventEmitter<string>().subscribe,
    },
    clipboard: { copyText: createAsyncRecorder('copyText') },
    deepLinks: {
      subscribe: linkEvents.subscribe,
      takeInitialUrl: () => {
        const { initialUrl } = conditions;
        conditions.initialUrl = null;
        return initialUrl;
      },
    },
    haptics: { playEffect: createRecorder('playEffect') },
    keyValueStore: createFakeKeyValueStore(disk.valuesByKey, conditions),
    linkOpener: {
      openUrl: (url) =>
        conditions.canOpenUrls
          ? createAsyncRecorder('openUrl')(url)
          : Promise.reject(new Error(`no activity handles url ${url}`)),
      openSystemSettings: createAsyncRecorder('openSystemSettings'),
    },
    screenPrivacy: { setProtectionEnabled: createAsyncRecorder('setProtectionEnabled') },
    shareReceiver: {
      getPayloads: () => sharedPayloads,
      clearPayloads: () => {
        sharedPayloads = [];
      },
    },
    shareSheet: {
      shareText: createAsyncRecorder('shareText'),
      shareFile: createAsyncRecorder('shareFile'),
    },
    speechInput,
    systemAppearance: {
      setThemePreference: createRecorder('setThemePreference'),
      setWindowBackground: createRecorder('setWindowBackground'),
      hideSplashScreen: createRecorder('hideSplashScreen'),
    },
    taskScheduler: { waitForIdle: () => new Promise((resolve) => setTimeout(resolve, 0)) },
  };

  return {
    services,
    disk,
    conditions,
    getCalls: (functionName) =>
      calls.filter((call) => call.functionName === functionName).map((call) => call.argument),
    setLifecycleState: (state) => {
      lifecycleState = state;
      lifecycleEvents.emitEvent(state);
    },
    emitTranscript: speechInput.emitTranscript,
    openDeepLink: linkEvents.emitEvent,
    shareContent: (items) => {
      sharedPayloads = items.map(createPayload);
      linkEvents.emitEvent('fernfold://expo-sharing');
    },
  };
}
