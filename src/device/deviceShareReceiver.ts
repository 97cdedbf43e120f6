import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import type { SharedPayload, ShareReceiver } from '../services/ShareReceiver';

// The share targets accept no files but images, and providers label some of those as generic data.
function toSharedPayload({ shareType, value }: SharePayload): SharedPayload {
  const isText = shareType === 'text' || shareType === 'url';
  return isText ? { type: 'text', text: value } : { type: 'image', uri: value };
}

export const deviceShareReceiver: ShareReceiver = {
  // getResolvedSharedPayloadsAsync would send a request to a shared URL.
  getPayloads: () => getSharedPayloads().map(toSharedPayload),
  // On iOS this also deletes the shared files.
  clearPayloads: clearSharedPayloads,
};
