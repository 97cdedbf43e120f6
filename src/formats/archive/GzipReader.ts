import { Gunzip } from 'fflate';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { ImportRejectedError, type ImportRequest } from '../importTypes';
import { CHUNK_LENGTH } from '../io/forEachChunk';
import { createDecompressor } from './createDecompressor';

/** Reads ranges of a gzip file's expanded content, in ascending order only. */
export class GzipReader {
  private readonly decompressChunk = createDecompressor(new Gunzip());
  private buffer: Uint8Array = new Uint8Array(0);
  /** The offset of `buffer` in the expanded content. */
  private bufferOffset = 0;
  private fileOffset = 0;

  constructor(private readonly request: ImportRequest) {}

  async readBytes(offset: number, byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    let copiedCount = 0;
    while (copiedCount < byteCount) {
      const startIndex = offset + copiedCount - this.bufferOffset;
      const part = this.buffer.subarray(startIndex, startIndex + byteCount - copiedCount);
      bytes.set(part, copiedCount);
      copiedCount += part.length;
      if (copiedCount < byteCount) this.loadNextBuffer();
      if (this.request.slicer.isSliceOver()) await this.request.slicer.yieldToUi();
    }
    return bytes;
  }

  private loadNextBuffer(): void {
    const { reader, onProgress } = this.request;
    const hasInput = this.fileOffset < reader.sizeBytes;
    const output = hasInput
      ? this.decompressChunk(reader.readBytes(this.fileOffset, CHUNK_LENGTH), false)
      : null;
    if (output === null) throw new ImportRejectedError(IMPORT_REJECTIONS.damagedArchive);
    onProgress(this.fileOffset / reader.sizeBytes);
    this.fileOffset += CHUNK_LENGTH;
    this.bufferOffset += this.buffer.length;
    this.buffer = output;
  }
}
