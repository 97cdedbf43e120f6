import { openSettings, openURL } from 'expo-linking';
import type { LinkOpener } from '../services/LinkOpener';

export const deviceLinkOpener: LinkOpener = {
  openUrl: async (url) => {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
