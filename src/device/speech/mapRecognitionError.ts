import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechErrorCode } from '../../services/SpeechInput';

/** Returns null for a nativeCode that ends the session without being a failure. */
export function mapRecognitionError(
  nativeCode: ExpoSpeechRecognitionErrorCode,
  isStopRequested: boolean,
): SpeechErrorCode | null {
  switch (nativeCode) {
    case 'aborted':
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'client':
      // In continuous mode, Android responds to stop() with this error and no final result.
      return isStopRequested ? null : 'failed';
    case 'not-allowed':
      return 'denied';
    case 'service-not-allowed':
      // Android: the recognizer lacks a permission. iOS: the recognizer is unavailable.
      return Platform.OS === 'android' ? 'denied' : 'offlineUnavailable';
    case 'network':
    case 'language-not-supported':
      return 'offlineUnavailable';
    default:
      return 'failed';
  }
}
