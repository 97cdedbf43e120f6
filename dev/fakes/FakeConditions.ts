import type { SpeechErrorCode } from '../../src/services/SpeechInput';

export interface FakeFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** How the fake device behaves. Tests and the preview's controls assign to these fields. */
export interface FakeConditions {
  isStorageFull: boolean;
  /** Called before each storage operation, such as "setItem", with its key or path. It may throw. */
  beforeOperation: (operationName: string, target: string) => void;
  isCameraDenied: boolean;
  speechError: SpeechErrorCode | null;
  canOpenUrls: boolean;
  hasBiometrics: boolean;
  hasScreenLock: boolean;
  isOwnerRecognized: boolean;
  /** The user's choice in a picker; null cancels it. */
  chooseFile: (source: 'gallery' | 'camera' | 'documents') => Promise<FakeFile | null>;
  pendingImageUri: string | null;
  initialUrl: string | null;
}

export function createFakeConditions(): FakeConditions {
  return {
    isStorageFull: false,
    beforeOperation: () => undefined,
    isCameraDenied: false,
    speechError: null,
    canOpenUrls: true,
    hasBiometrics: true,
    hasScreenLock: true,
    isOwnerRecognized: true,
    chooseFile: () => Promise.resolve(null),
    pendingImageUri: null,
    initialUrl: null,
  };
}

export function assertFreeSpace(conditions: FakeConditions): void {
  if (conditions.isStorageFull) throw new Error('ENOSPC: no space left on device');
}
