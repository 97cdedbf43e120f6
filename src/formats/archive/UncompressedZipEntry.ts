import { ZipPassThrough } from 'fflate';
import { DEFLATE_METHOD } from './compressionMethods';

/**
 * Uncompressed, because JPEG does not shrink and compressing small notes is slow without a JIT. It
 * still uses the deflate method, because Java's ZipInputStream rejects a streamed stored entry.
 * ZipDeflate at level 0 would allocate 96 KB for each entry and copy every byte in a loop.
 */
export class UncompressedZipEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  /** Writes chunk, which must be under 64 KB, as one block of section 3.2.4 in RFC 1951. */
  protected override process(chunk: Uint8Array<ArrayBuffer>, isFinal: boolean): void {
    const header = new DataView(new ArrayBuffer(5));
    header.setUint8(0, Number(isFinal));
    header.setUint16(1, chunk.length, true);
    header.setUint16(3, ~chunk.length, true);
    this.ondata(null, new Uint8Array(header.buffer), false);
    this.ondata(null, chunk, isFinal);
  }
}
