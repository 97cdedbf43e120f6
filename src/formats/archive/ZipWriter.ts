import { Zip, ZipDeflate, type DeflateOptions } from 'fflate';
import type { ByteReader } from '../../services/FileStore';
import type { ExportRequest } from '../exportTypes';
import { concatenateBytes } from '../io/concatenateBytes';
import { forEachChunk } from '../io/forEachChunk';

const TEXT_COMPRESSION: DeflateOptions = { level: 1, mem: 0 };
// Deflate at level 0, not the stored method: Java's ZipInputStream rejects a streamed stored entry.
const IMAGE_COMPRESSION: DeflateOptions = { level: 0 };

/** Streams entries into a zip file, one after the other. */
export class ZipWriter {
  private readonly outputs: Uint8Array[] = [];
  private readonly zip = new Zip((error, output) => {
    if (error) throw error;
    this.outputs.push(output);
  });

  constructor(private readonly request: ExportRequest) {}

  addText(path: string, text: string): Promise<void> {
    const bytes = new TextEncoder().encode(text);
    return this.addEntry(path, TEXT_COMPRESSION, {
      sizeBytes: bytes.length,
      readBytes: (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    });
  }

  addImage(path: string, image: ByteReader): Promise<void> {
    return this.addEntry(path, IMAGE_COMPRESSION, image);
  }

  writeDirectory(): void {
    this.zip.end();
    this.flushOutputs();
  }

  private async addEntry(
    path: string,
    compression: DeflateOptions,
    source: Omit<ByteReader, 'close'>,
  ): Promise<void> {
    const entry = new ZipDeflate(path, compression);
    entry.mtime = this.request.exportedAt;
    this.zip.add(entry);
    await forEachChunk(source.sizeBytes, this.request.slicer, (start, end) => {
      entry.push(source.readBytes(start, end - start));
      this.flushOutputs();
    });
    entry.push(new Uint8Array(0), true);
  }

  private flushOutputs(): void {
    this.request.writer.writeBytes(concatenateBytes(this.outputs.splice(0)));
  }
}
