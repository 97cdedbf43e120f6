import { Inflate } from 'fflate';
import type { ImportRequest } from '../importTypes';
import { decodeLatin1 } from '../io/decodeLatin1';
import { CHUNK_LENGTH } from '../io/forEachChunk';
import type { ArchiveEntry, EntryVisitor } from './ArchiveEntry';
import { DEFLATE_METHOD, STORED_METHOD } from './compressionMethods';
import { Crc32 } from './Crc32';
import {
  createDecompressor,
  createSingleChunkInflater,
  type Decompressor,
} from './createDecompressor';
import { readDataOffset, readZipDirectory, type ZipHeader } from './readZipDirectory';

function selectDecompressor({
  compressionMethod,
  compressedBytes,
  sizeBytes,
}: ZipHeader): Decompressor {
  if (compressionMethod === STORED_METHOD) return (chunk) => chunk;
  if (compressedBytes <= CHUNK_LENGTH) return createSingleChunkInflater(sizeBytes);
  return createDecompressor(new Inflate());
}

async function extractEntry(
  header: ZipHeader,
  { reader, slicer }: ImportRequest,
): Promise<Uint8Array | null> {
  const startOffset = readDataOffset(reader, header);
  const endOffset = startOffset + header.compressedBytes;
  const decompressChunk = selectDecompressor(header);

  const bytes = new Uint8Array(header.sizeBytes);
  let byteCount = 0;
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_LENGTH) {
    const chunk = reader.readBytes(offset, Math.min(CHUNK_LENGTH, endOffset - offset));
    const output = decompressChunk(chunk, offset + CHUNK_LENGTH >= endOffset);
    if (output === null || byteCount + output.length > bytes.length) return null;
    bytes.set(output, byteCount);
    byteCount += output.length;
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
  const crc32 = new Crc32(slicer);
  await crc32.addBytes(bytes);
  const isIntact = byteCount === bytes.length && crc32.finishChecksum() === header.crc32;
  return isIntact ? bytes : null;
}

function getEntryType({ nameBytes, compressionMethod }: ZipHeader): ArchiveEntry['type'] {
  if (/[/\\]/.test(decodeLatin1(nameBytes.subarray(-1)))) return 'directory';
  return [STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod) ? 'file' : 'unsupported';
}

export async function forEachZipEntry(
  request: ImportRequest,
  visitEntry: EntryVisitor,
): Promise<void> {
  for (const header of await readZipDirectory(request)) {
    await visitEntry({
      nameBytes: header.nameBytes,
      type: getEntryType(header),
      sizeBytes: header.sizeBytes,
      modifiedAt: header.modifiedAt,
      readBytes: () => extractEntry(header, request),
    });
    request.onProgress(Math.min(1, header.localHeaderOffset / request.reader.sizeBytes));
    if (request.slicer.isSliceOver()) await request.slicer.yieldToUi();
  }
}
