import type { Unsubscribe } from './Unsubscribe';

export type SpeechErrorCode = 'denied' | 'offlineUnavailable' | 'failed';

export type SpeechEvent =
  /** Provisional text, for display only. It replaces the previous interim text. */
  | { readonly type: 'interim'; readonly text: string }
  /** Final, non-empty text. Each utterance is reported once, and clears the interim text. */
  | { readonly type: 'result'; readonly text: string }
  | { readonly type: 'error'; readonly code: SpeechErrorCode }
  /** The last event after every start(), also after an error. */
  | { readonly type: 'end' };

export interface SpeechInput {
  /** Requests permission and starts listening. Failures arrive as events, not as a rejection. */
  start: () => Promise<void>;
  /** A pending result may still arrive before the end event. */
  stop: () => void;
  subscribe: (listener: (event: SpeechEvent) => void) => Unsubscribe;
}
