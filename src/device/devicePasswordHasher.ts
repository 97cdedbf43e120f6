import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import type { PasswordHasher } from '../services/PasswordHasher';

const SALT_SIZE_BYTES = 16;

export const devicePasswordHasher: PasswordHasher = {
  createSalt: () => {
    const bytes = getRandomValues(new Uint8Array(SALT_SIZE_BYTES));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  hashPassword: (password, salt) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + password),
};
