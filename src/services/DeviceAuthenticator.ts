/** The confirm functions resolve to false when the user cancels or is not recognized. */
export interface DeviceAuthenticator {
  hasBiometrics: () => Promise<boolean>;
  /** Does not accept the device passcode. */
  confirmWithBiometrics: (prompt: string) => Promise<boolean>;
  hasScreenLock: () => Promise<boolean>;
  confirmWithScreenLock: (prompt: string) => Promise<boolean>;
}
