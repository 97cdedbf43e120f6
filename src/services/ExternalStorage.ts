export interface ExternalDirectory {
  readonly uri: string;
  readonly name: string;
}

export interface ExternalFileTarget {
  readonly directoryUri: string;
  readonly fileName: string;
  readonly mimeType: string;
}

/** Directories outside the app that the user grants lasting access to. */
export interface ExternalStorage {
  /** Resolves to null when the user cancels. */
  pickDirectory: () => Promise<ExternalDirectory | null>;
  /** Returns the new file's URI. It overwrites no file, and a failure leaves no partial file. */
  copyFile: (sourceUri: string, target: ExternalFileTarget) => Promise<string>;
  /** A missing file is not an error. */
  removeFile: (fileUri: string) => void;
}
