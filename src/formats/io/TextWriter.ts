import type { ByteWriter } from '../../services/FileStore';

const FLUSH_LENGTH = 64 * 1024;

/** Buffers text and writes it as UTF-8, because each ByteWriter call is a native file write. */
export class TextWriter {
  private readonly encoder = new TextEncoder();
  private parts: string[] = [];
  private bufferedLength = 0;

  constructor(private readonly writer: ByteWriter) {}

  writeText(text: string): void {
    this.parts.push(text);
    this.bufferedLength += text.length;
    if (this.bufferedLength >= FLUSH_LENGTH) this.flushBuffer();
  }

  flushBuffer(): void {
    this.writer.writeBytes(this.encoder.encode(this.parts.join('')));
    this.parts = [];
    this.bufferedLength = 0;
  }
}
