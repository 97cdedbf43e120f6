import type { ByteReader } from '../../services/FileStore';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { assertEntryCount, assertExpandedSize } from '../importLimits';
import { ImportRejectedError, type ImportRequest } from '../importTypes';
import { decodeLatin1 } from '../io/decodeLatin1';
import { formatTimestamp } from '../parseTimestamp';

// Record layouts follow section 4.3 of the zip specification (APPNOTE.TXT).
const END_RECORD = { signature: 'PK\x05\x06', sizeBytes: 22 };
const ZIP64_LOCATOR = { signature: 'PK\x06\x07', sizeBytes: 20 };
const ZIP64_END_RECORD = { signature: 'PK\x06\x06', sizeBytes: 56 };
const CENTRAL_HEADER = { signature: 'PK\x01\x02', sizeBytes: 46 };
const LOCAL_HEADER = { signature: 'PK\x03\x04', sizeBytes: 30 };
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_EXTRA_ID = 1;
const ENCRYPTED_FLAG = 1;

export interface ZipHeader {
  readonly nameBytes: Uint8Array;
  readonly compressionMethod: number;
  readonly crc32: number;
  readonly sizeBytes: number;
  readonly compressedBytes: number;
  readonly localHeaderOffset: number;
  readonly modifiedAt: string | null;
}

function assertIntact(condition: boolean): void {
  if (!condition) throw new ImportRejectedError(IMPORT_REJECTIONS.damagedArchive);
}

function readLittleEndian(bytes: Uint8Array, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = offset + byteCount - 1; index >= offset; index -= 1) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

function readRecord(reader: ByteReader, offset: number, layout: typeof END_RECORD): Uint8Array {
  assertIntact(offset >= 0 && offset + layout.sizeBytes <= reader.sizeBytes);
  const record = reader.readBytes(offset, layout.sizeBytes);
  assertIntact(decodeLatin1(record.subarray(0, 4)) === layout.signature);
  return record;
}

function locateDirectory(reader: ByteReader): { offset: number; sizeBytes: number } {
  const tailOffset = Math.max(0, reader.sizeBytes - END_RECORD.sizeBytes - MAX_COMMENT_BYTES);
  const tail = decodeLatin1(reader.readBytes(tailOffset, reader.sizeBytes - tailOffset));
  const endOffset = tailOffset + tail.lastIndexOf(END_RECORD.signature);
  const endRecord = readRecord(reader, endOffset, END_RECORD);
  const sizeBytes = readLittleEndian(endRecord, 12, 4);
  const offset = readLittleEndian(endRecord, 16, 4);
  if (sizeBytes !== ZIP64_PLACEHOLDER && offset !== ZIP64_PLACEHOLDER) return { offset, sizeBytes };

  const locator = readRecord(reader, endOffset - ZIP64_LOCATOR.sizeBytes, ZIP64_LOCATOR);
  const record = readRecord(reader, readLittleEndian(locator, 8, 8), ZIP64_END_RECORD);
  return { sizeBytes: readLittleEndian(record, 40, 8), offset: readLittleEndian(record, 48, 8) };
}

/** The 64-bit values that replace a header's placeholders, in the order of the specification. */
function readZip64Values(extraFields: Uint8Array): number[] {
  let offset = 0;
  while (offset < extraFields.length) {
    if (readLittleEndian(extraFields, offset, 2) === ZIP64_EXTRA_ID) {
      return [4, 12, 20].map((fieldOffset) =>
        readLittleEndian(extraFields, offset + fieldOffset, 8),
      );
    }
    offset += 4 + readLittleEndian(extraFields, offset + 2, 2);
  }
  return [];
}

/** An MS-DOS timestamp has no time zone; it is read as UTC. */
function parseDosTimestamp(date: number, time: number): string | null {
  if (date === 0) return null;
  const [year, month, day] = [1980 + (date >> 9), (date >> 5) & 15, date & 31];
  const [hours, minutes, seconds] = [time >> 11, (time >> 5) & 63, (time & 31) * 2];
  return formatTimestamp(Date.UTC(year, month - 1, day, hours, minutes, seconds));
}

function readHeader(reader: ByteReader, offset: number): { header: ZipHeader; endOffset: number } {
  const record = readRecord(reader, offset, CENTRAL_HEADER);
  if (readLittleEndian(record, 8, 2) & ENCRYPTED_FLAG) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.encryptedArchive);
  }
  const nameLength = readLittleEndian(record, 28, 2);
  const extraLength = readLittleEndian(record, 30, 2);
  const commentLength = readLittleEndian(record, 32, 2);
  const nameAndExtra = reader.readBytes(offset + record.length, nameLength + extraLength);
  const zip64Values = readZip64Values(nameAndExtra.subarray(nameLength));

  function readWideField(fieldOffset: number): number {
    const value = readLittleEndian(record, fieldOffset, 4);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }

  const header = {
    nameBytes: nameAndExtra.subarray(0, nameLength),
    compressionMethod: readLittleEndian(record, 10, 2),
    modifiedAt: parseDosTimestamp(readLittleEndian(record, 14, 2), readLittleEndian(record, 12, 2)),
    crc32: readLittleEndian(record, 16, 4),
    sizeBytes: readWideField(24),
    compressedBytes: readWideField(20),
    localHeaderOffset: readWideField(42),
  };
  return { header, endOffset: offset + record.length + nameLength + extraLength + commentLength };
}

export function readDataOffset(reader: ByteReader, header: ZipHeader): number {
  const record = readRecord(reader, header.localHeaderOffset, LOCAL_HEADER);
  const nameAndExtraLength = readLittleEndian(record, 26, 2) + readLittleEndian(record, 28, 2);
  const dataOffset = header.localHeaderOffset + record.length + nameAndExtraLength;
  assertIntact(dataOffset + header.compressedBytes <= reader.sizeBytes);
  return dataOffset;
}

/**
 * Reads the central directory, so that the limits are checked before anything is inflated.
 * fflate reads it only from a whole archive in memory, and its streaming Unzip finds the end of an
 * entry by searching for signatures, which image data can contain.
 */
export async function readZipDirectory({ reader, slicer }: ImportRequest): Promise<ZipHeader[]> {
  const directory = locateDirectory(reader);
  const headers: ZipHeader[] = [];
  let expandedBytes = 0;
  let compressedBytes = 0;
  let offset = directory.offset;
  while (offset < directory.offset + directory.sizeBytes) {
    const { header, endOffset } = readHeader(reader, offset);
    headers.push(header);
    expandedBytes += header.sizeBytes;
    assertExpandedSize(expandedBytes);
    assertEntryCount(headers.length);
    // Overlapping entries would let a small file be read many times over.
    compressedBytes += header.compressedBytes;
    assertIntact(compressedBytes <= reader.sizeBytes);
    offset = endOffset;
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
  return headers;
}
