import { createStore, type StoreApi } from 'zustand';
import type { SpeechErrorCode } from '../../services/SpeechInput';
import { VOICE_STRINGS } from '../../strings/editorStrings';
import type { CoreStores } from '../createCoreStores';
import { createSystemSettingsAction } from '../createSystemSettingsAction';

export interface VoiceState {
  readonly isListening: boolean;
  readonly interimText: string;
  startListening: () => Promise<void>;
  stopListening: () => void;
}

export function createVoiceStore(
  core: CoreStores,
  onTranscript: (transcript: string) => void,
): StoreApi<VoiceState> {
  const { services, systemUi, notices } = core;
  const { appLifecycle, speechInput } = services;

  function showSpeechError(code: SpeechErrorCode): void {
    notices
      .getState()
      .showError(
        VOICE_STRINGS.errors[code],
        code === 'denied' ? createSystemSettingsAction(core) : undefined,
      );
  }

  return createStore((set, get) => ({
    isListening: false,
    interimText: '',

    startListening: async () => {
      if (get().isListening) return;
      set({ isListening: true, interimText: '' });

      // Android reports its permission dialog as backgrounding, which must not end the session.
      let isRequestingPermission = true;
      const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
        if (state === 'background' && !isRequestingPermission) speechInput.stop();
      });
      // The subscription outlasts the screen, so words spoken just before leaving are still saved.
      const unsubscribeFromSpeech = speechInput.subscribe((event) => {
        set({
          isListening: event.type !== 'end',
          interimText: event.type === 'interim' ? event.text : '',
        });
        if (event.type === 'result') onTranscript(event.text);
        if (event.type === 'error') showSpeechError(event.code);
        if (event.type === 'end') {
          unsubscribeFromSpeech();
          unsubscribeFromLifecycle();
        }
      });

      await systemUi.openSystemUi(speechInput.start);
      isRequestingPermission = false;
    },

    stopListening: () => {
      if (get().isListening) speechInput.stop();
    },
  }));
}
