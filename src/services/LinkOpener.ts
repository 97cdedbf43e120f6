export interface LinkOpener {
  /** Rejects when no installed app can open the URL. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
