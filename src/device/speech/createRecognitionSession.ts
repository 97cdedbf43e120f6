import {
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import type { SpeechErrorCode, SpeechEvent, SpeechInput } from '../../services/SpeechInput';
import { getLanguageOptions, type LanguageOptions } from './getLanguageOptions';
import { mapRecognitionError } from './mapRecognitionError';

export const STOP_TIMEOUT_MS = 3000;

export type RecognitionSession = Pick<SpeechInput, 'start' | 'stop'>;

type SessionState = 'preparing' | 'starting' | 'listening' | 'stopping' | 'ended';

// A request can pause the Android activity, so it is made only when the permission is missing.
async function ensurePermission(): Promise<boolean> {
  if ((await Recognizer.getPermissionsAsync()).granted) return true;
  return (await Recognizer.requestPermissionsAsync()).granted;
}

/** One run of the recognizer, from the permission request to exactly one end event. */
export function createRecognitionSession(
  emitEvent: (event: SpeechEvent) => void,
): RecognitionSession {
  let state: SessionState = 'preparing';
  let interimText = '';
  let subscriptions: { remove: () => void }[] = [];
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function emitResult(text: string): void {
    interimText = '';
    if (text !== '') emitEvent({ type: 'result', text });
  }

  function endSession(errorCode: SpeechErrorCode | null): void {
    if (state === 'ended') return;
    state = 'ended';
    clearTimeout(stopTimer);
    for (const subscription of subscriptions) subscription.remove();
    emitResult(interimText);
    if (errorCode !== null) emitEvent({ type: 'error', code: errorCode });
    emitEvent({ type: 'end' });
  }

  function handleStart(): void {
    if (state === 'stopping') Recognizer.stop();
    else state = 'listening';
  }

  function handleResult({ isFinal, results }: ExpoSpeechRecognitionResultEvent): void {
    const text = results[0]?.transcript.trim() ?? '';
    if (isFinal) {
      emitResult(text || interimText);
    } else if (text !== '') {
      interimText = text;
      emitEvent({ type: 'interim', text });
    }
  }

  function startRecognizer(languageOptions: LanguageOptions): void {
    state = 'starting';
    subscriptions = [
      Recognizer.addListener('start', handleStart),
      Recognizer.addListener('result', handleResult),
      // iOS sends no end event after some errors.
      Recognizer.addListener('error', ({ error }) => {
        endSession(mapRecognitionError(error, state === 'stopping'));
      }),
      Recognizer.addListener('end', () => endSession(null)),
    ];
    Recognizer.start({
      ...languageOptions,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
  }

  async function startSession(): Promise<void> {
    try {
      if (!(await ensurePermission())) return endSession('denied');
      const languageOptions = await getLanguageOptions();
      if (state === 'stopping') return endSession(null);
      startRecognizer(languageOptions);
    } catch {
      endSession('failed');
    }
  }

  function abortSession(): void {
    Recognizer.abort();
    endSession(null);
  }

  function stopSession(): void {
    if (state === 'stopping' || state === 'ended') return;
    const previousState = state;
    state = 'stopping';
    // startSession ends the session when the permission dialog closes, so a denial is reported.
    if (previousState === 'preparing') return;
    stopTimer = setTimeout(abortSession, STOP_TIMEOUT_MS);
    // On iOS, a stop before the start event can leave the microphone on; handleStart sends it then.
    if (previousState === 'listening') Recognizer.stop();
  }

  return { start: startSession, stop: stopSession };
}
