import type { SpeechEvent, SpeechInput } from '../../src/services/SpeechInput';
import { callAsynchronously } from './callAsynchronously';
import { createEventEmitter } from './createEventEmitter';
import type { FakeConditions } from './FakeConditions';

export interface FakeSpeechInput extends SpeechInput {
  /** Has no effect unless the app is listening. */
  emitTranscript: (type: 'interim' | 'result', text: string) => void;
}

export function createFakeSpeechInput(conditions: FakeConditions): FakeSpeechInput {
  const { subscribe, emitEvent } = createEventEmitter<SpeechEvent>();
  let isListening = false;
  let interimText = '';

  function emitTranscript(type: 'interim' | 'result', text: string): void {
    if (!isListening) return;
    interimText = type === 'interim' ? text : '';
    emitEvent({ type, text });
  }

  function stopListening(): void {
    if (!isListening) return;
    if (interimText !== '') emitTranscript('result', interimText);
    isListening = false;
    emitEvent({ type: 'end' });
  }

  return {
    subscribe,
    emitTranscript,
    start: () =>
      callAsynchronously(() => {
        isListening = true;
        if (conditions.speechError === null) return;
        emitEvent({ type: 'error', code: conditions.speechError });
        stopListening();
      }),
    // As on a phone, the last result arrives after stop() has returned.
    stop: () => void callAsynchronously(stopListening),
  };
}
