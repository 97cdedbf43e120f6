import { Gunzip } from 'fflate';
import type { ByteReader } from '../../services/FileStore';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { assertExpandedSize } from '../importLimits';
import { ImportRejectedError, type ImportRequest } from '../importTypes';
import { decodeLatin1 } from '../io/decodeLatin1';
import { CHUNK_LENGTH } from '../io/forEachChunk';
import { Crc32 } from './Crc32';
import { createDecompressor } from './createDecompressor';

/** The CRC-32 and the size of the content, both little-endian. */
const TRAILER_BYTES = 8;

/** BSD tar pads its output with zeros, which fflate would reject as a further gzip member. */
function findUnpaddedSize(reader: ByteReader): number {
  const tailOffset = Math.max(0, reader.sizeBytes - CHUNK_LENGTH);
  const tail = reader.readBytes(tailOffset, CHUNK_LENGTH);
  let tailLength = tail.length;
  while (tail[tailLength - 1] === 0) tailLength -= 1;
  return tailOffset + tailLength;
}

/** Reads ranges of a gzip file's expanded content, in ascending order only. */
export class GzipReader {
  private readonly gunzip = new Gunzip();
  private readonly decompressChunk = createDecompressor(this.gunzip);
  private readonly crc32: Crc32;
  private readonly unpaddedSize: number;
  private hasSeveralMembers = false;
  private buffer: Uint8Array = new Uint8Array(0);
  /** The offset of `buffer` in the expanded content. */
  private bufferOffset = 0;
  private fileOffset = 0;

  constructor(private readonly request: ImportRequest) {
    this.crc32 = new Crc32(request.slicer);
    this.unpaddedSize = findUnpaddedSize(request.reader);
    this.gunzip.onmember = () => {
      this.hasSeveralMembers = true;
    };
  }

  async readBytes(offset: number, byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    let copiedCount = 0;
    while (copiedCount < byteCount) {
      const startIndex = offset + copiedCount - this.bufferOffset;
      const part = this.buffer.subarray(startIndex, startIndex + byteCount - copiedCount);
      bytes.set(part, copiedCount);
      copiedCount += part.length;
      if (copiedCount < byteCount) await this.loadNextBuffer();
    }
    return bytes;
  }

  /** Reads to the end of the file. A file of several members has no checksum of its whole content. */
  async verifyChecksum(): Promise<void> {
    while (this.fileOffset < this.unpaddedSize) await this.loadNextBuffer();
    if (this.hasSeveralMembers) return;
    const checksumBytes = new Uint8Array(4);
    new DataView(checksumBytes.buffer).setUint32(0, this.crc32.finishChecksum(), true);
    // The size may end in zeros that were taken for padding, so the checksum's offset varies.
    const trailer = this.request.reader.readBytes(this.unpaddedSize - TRAILER_BYTES, TRAILER_BYTES);
    if (!decodeLatin1(trailer).includes(decodeLatin1(checksumBytes))) {
      throw new ImportRejectedError(IMPORT_REJECTIONS.damagedArchive);
    }
  }

  private async loadNextBuffer(): Promise<void> {
    const { reader, slicer, onProgress } = this.request;
    const byteCount = Math.min(CHUNK_LENGTH, this.unpaddedSize - this.fileOffset);
    const output =
      byteCount > 0
        ? this.decompressChunk(reader.readBytes(this.fileOffset, byteCount), false)
        : null;
    if (output === null) throw new ImportRejectedError(IMPORT_REJECTIONS.damagedArchive);
    this.fileOffset += byteCount;
    this.bufferOffset += this.buffer.length;
    this.buffer = output;
    assertExpandedSize(this.bufferOffset + output.length);
    onProgress(this.fileOffset / reader.sizeBytes);
    if (slicer.isSliceOver()) await slicer.yieldToUi();
    await this.crc32.addBytes(output);
  }
}
