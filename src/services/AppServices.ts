import type { ComponentType } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { AppShortcuts } from './AppShortcuts';
import type { CredentialStore } from './CredentialStore';
import type { DeviceAuthenticator } from './DeviceAuthenticator';
import type { DocumentPicker } from './DocumentPicker';
import type { ExternalStorage } from './ExternalStorage';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { ImageCompressor } from './ImageCompressor';
import type { ImagePicker } from './ImagePicker';
import type { KeyValueStore } from './KeyValueStore';
import type { LinkOpener } from './LinkOpener';
import type { LinkSource } from './LinkSource';
import type { PasswordHasher } from './PasswordHasher';
import type { PopupMenuProps } from './PopupMenu';
import type { ScreenPrivacy } from './ScreenPrivacy';
import type { ShareReceiver } from './ShareReceiver';
import type { ShareSheet } from './ShareSheet';
import type { SpeechInput } from './SpeechInput';
import type { SystemAppearance } from './SystemAppearance';
import type { TaskScheduler } from './TaskScheduler';
import type { TextClipboard } from './TextClipboard';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface AppServices {
  readonly appVersion: string;
  readonly appLifecycle: AppLifecycle;
  readonly appShortcuts: AppShortcuts;
  /** Temporary files, which the system may remove. */
  readonly cacheFiles: FileStore;
  readonly clipboard: TextClipboard;
  readonly credentialStore: CredentialStore;
  readonly deepLinks: LinkSource;
  readonly deviceAuthenticator: DeviceAuthenticator;
  /** Permanent files: images and backups. */
  readonly documentFiles: FileStore;
  readonly documentPicker: DocumentPicker;
  /** Null on iOS, where a directory grant does not outlast the process. */
  readonly externalStorage: ExternalStorage | null;
  readonly haptics: Haptics;
  readonly imageCompressor: ImageCompressor;
  readonly imagePicker: ImagePicker;
  readonly keyValueStore: KeyValueStore;
  readonly linkOpener: LinkOpener;
  readonly passwordHasher: PasswordHasher;
  readonly screenPrivacy: ScreenPrivacy;
  readonly shareReceiver: ShareReceiver;
  readonly shareSheet: ShareSheet;
  readonly speechInput: SpeechInput;
  readonly systemAppearance: SystemAppearance;
  readonly taskScheduler: TaskScheduler;
}

/** What a React root needs in addition. Stores run without it. */
export interface UiServices extends AppServices {
  readonly PopupMenu: ComponentType<PopupMenuProps>;
}
