import { ZipPassThrough } from 'fflate';
import type { TimeSlicer } from '../../domain/timeSlicer';
import { forEachChunk } from '../io/forEachChunk';

/** fflate exposes its CRC-32 only as a property of a zip input stream, and verifies none itself. */
export class Crc32 {
  private readonly stream = new ZipPassThrough('');

  constructor(private readonly slicer: TimeSlicer) {
    this.stream.ondata = () => undefined;
  }

  addBytes(bytes: Uint8Array): Promise<void> {
    return forEachChunk(bytes.length, this.slicer, (start, end) =>
      this.stream.push(bytes.subarray(start, end)),
    );
  }

  finishChecksum(): number {
    this.stream.push(new Uint8Array(0), true);
    return this.stream.crc >>> 0;
  }
}
