import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';
import type { CredentialStore } from '../services/CredentialStore';

// One value, so that an interrupted write cannot pair a new salt with an old hash.
const CREDENTIAL_KEY = 'passwordCredential';

const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

const credentialSchema = z.object({ salt: z.string(), passwordHash: z.string() });

export const deviceCredentialStore: CredentialStore = {
  readCredential: async () => {
    const json = await SecureStore.getItemAsync(CREDENTIAL_KEY, STORE_OPTIONS);
    return json === null ? null : credentialSchema.parse(JSON.parse(json));
  },
  writeCredential: (credential) =>
    SecureStore.setItemAsync(CREDENTIAL_KEY, JSON.stringify(credential), STORE_OPTIONS),
  removeCredential: () => SecureStore.deleteItemAsync(CREDENTIAL_KEY, STORE_OPTIONS),
};
