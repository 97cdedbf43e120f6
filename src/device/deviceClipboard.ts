import { setStringAsync } from 'expo-clipboard';
import type { TextClipboard } from '../services/TextClipboard';

export const deviceClipboard: TextClipboard = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
};
