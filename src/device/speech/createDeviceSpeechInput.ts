import type { SpeechEvent, SpeechInput } from '../../services/SpeechInput';
import { createRecognitionSession, type RecognitionSession } from './createRecognitionSession';

export function createDeviceSpeechInput(): SpeechInput {
  const listeners = new Set<(event: SpeechEvent) => void>();
  let activeSession: RecognitionSession | null = null;

  function emitEvent(event: SpeechEvent): void {
    if (event.type === 'end') activeSession = null;
    for (const listener of listeners) listener(event);
  }

  return {
    start: async () => {
      // The device has one recognizer, so a second call shares the active session and its end event.
      if (activeSession !== null) return;
      activeSession = createRecognitionSession(emitEvent);
      await activeSession.start();
    },
    stop: () => activeSession?.stop(),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
