/** Everything that survives a restart of the app. */
export interface FakeDisk {
  readonly valuesByKey: Map<string, string>;
  readonly filesByUri: Map<string, Uint8Array>;
  readonly secretsByKey: Map<string, string>;
}

/** Creates an empty disk, or a copy that later writes to sourceDisk do not reach. */
export function createFakeDisk(sourceDisk?: Partial<FakeDisk>): FakeDisk {
  return {
    valuesByKey: new Map(sourceDisk?.valuesByKey),
    filesByUri: new Map(sourceDisk?.filesByUri),
    secretsByKey: new Map(sourceDisk?.secretsByKey),
  };
}
