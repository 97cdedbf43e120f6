import { createHash } from 'node:crypto';

/** Incompressible bytes that are the same for the same seed. */
export function createImageBytes(seed: string, sizeBytes = 64): Uint8Array {
  return Uint8Array.from(createHash('shake128', { outputLength: sizeBytes }).update(seed).digest());
}
