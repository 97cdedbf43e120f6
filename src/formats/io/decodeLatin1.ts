import { strFromU8 } from 'fflate';

/** Maps each byte to one character, without the per-byte JavaScript loop of Expo's TextDecoder. */
export function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}
