import { inflateSync, type Gunzip, type Inflate } from 'fflate';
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

/** For an archive of many small notes, where a stream would allocate 160 KB for each. */
export function createSingleChunkInflater(expectedBytes: number): Decompressor {
  return (chunk) => {
    try {
      // fflate truncates its output to `out`, so the extra byte reveals a longer output.
      return inflateSync(chunk, { out: new Uint8Array(expectedBytes + 1) });
    } catch {
      return null;
    }
  };
}
