export interface PasswordCredential {
  readonly salt: string;
  readonly passwordHash: string;
}

export interface CredentialStore {
  /** Resolves to null when none is stored or the system lost it. Other failures reject. */
  readCredential: () => Promise<PasswordCredential | null>;
  writeCredential: (credential: PasswordCredential) => Promise<void>;
  removeCredential: () => Promise<void>;
}
