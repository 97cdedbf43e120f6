export const PREFERENCE_STRINGS = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  fontSize: 'Font size',
  defaultColors: 'Default note colours',
  sampleTitle: 'Your next note',
  sampleBody: 'This is how its text will look.',
  privacy: 'Privacy',
  yourNotes: 'Your notes',
  on: 'On',
  off: 'Off',
} as const;

export const APP_INFO_STRINGS = {
  title: 'About Fernfold',
  privacyTitle: 'Your privacy',
  offlineTitle: 'Your notes stay on this phone',
  offline:
    'Fernfold has no account, server, ads or analytics. It shares a note only when you ask it to.',
  lockTitle: 'The password locks the app',
  lock: 'It keeps out other people who use this phone. It doesn’t encrypt your notes, backups or exports.',
  voiceTitle: 'Voice input uses your phone’s speech service',
  voice: 'Depending on the phone and language, that service may send audio to its maker.',
  deviceBackupTitle: 'A device backup includes your notes',
  deviceBackup:
    'iCloud and computer backups contain Fernfold’s pictures and backup files, which open on a new phone without your password.',
  credits:
    'Free, with no ads. Icons by Lucide (ISC licence). Inter typeface by Rasmus Andersson (SIL Open Font Licence).',
  formatVersion: (version: string): string => `Version ${version}`,
} as const;
