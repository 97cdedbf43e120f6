export interface PasswordHasher {
  createSalt: () => string;
  /** Returns the SHA-256 digest of salt followed by password, in hexadecimal. */
  hashPassword: (password: string, salt: string) => Promise<string>;
}
