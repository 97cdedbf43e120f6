import type { Gunzip, Inflate } from 'fflate';
import { concatenateBytes } from '../io/concatenateBytes';

/** Returns the output that a chunk of input produces, or null when the input is damaged. */
export type Decompressor = (chunk: Uint8Array, isFinal: boolean) => Uint8Array | null;

export function createDecompressor(stream: Inflate | Gunzip): Decompressor {
  const outputs: Uint8Array[] = [];
  stream.ondata = (output) => outputs.push(output);
  return (chunk, isFinal) => {
    try {
      stream.push(chunk, isFinal);
    } catch {
      return null;
    }
    return concatenateBytes(outputs.splice(0));
  };
}
