import { Zip } from 'fflate';
import type { ByteReader } from '../../services/FileStore';
import type { ExportRequest } from '../exportTypes';
import { concatenateBytes } from '../io/concatenateBytes';
import { forEachChunk } from '../io/forEachChunk';
import { UncompressedZipEntry } from './UncompressedZipEntry';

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
    return this.addFile(path, {
      sizeBytes: bytes.length,
      readBytes: (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    });
  }

  async addFile(path: string, source: Omit<ByteReader, 'close'>): Promise<void> {
    const entry = new UncompressedZipEntry(path);
    entry.mtime = this.request.exportedAt;
    this.zip.add(entry);
    await forEachChunk(source.sizeBytes, this.request.slicer, (start, end) => {
      entry.push(source.readBytes(start, end - start));
      this.flushOutputs();
    });
    entry.push(new Uint8Array(0), true);
  }

  writeDirectory(): void {
    this.zip.end();
    this.flushOutputs();
  }

  private flushOutputs(): void {
    this.request.writer.writeBytes(concatenateBytes(this.outputs.splice(0)));
  }
}
