export interface ScreenPrivacy {
  /**
   * Hides the app's content in the app switcher. On Android this applies to the current activity
   * and also blocks screenshots, so each React root calls it.
   */
  setProtectionEnabled: (isEnabled: boolean) => Promise<void>;
}
