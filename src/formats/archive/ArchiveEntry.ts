export interface ArchiveEntry {
  /** The raw name. It is only ever a lookup key or a title, never a file-system path. */
  readonly nameBytes: Uint8Array;
  readonly type: 'file' | 'directory' | 'unsupported';
  /** The expanded size. */
  readonly sizeBytes: number;
  readonly modifiedAt: string | null;
  /** Valid once, during the visit. Resolves to null when the entry's data is damaged. */
  readonly readBytes: () => Promise<Uint8Array | null>;
}

export type EntryVisitor = (entry: ArchiveEntry) => Promise<void>;
