import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { assertEntryCount, assertExpandedSize, BYTES_PER_MB } from '../importLimits';
import { ImportRejectedError, type ImportRequest } from '../importTypes';
import { concatenateBytes } from '../io/concatenateBytes';
import { decodeLatin1 } from '../io/decodeLatin1';
import { formatTimestamp } from '../parseTimestamp';
import type { ArchiveEntry, EntryVisitor } from './ArchiveEntry';
import { GzipReader } from './GzipReader';

// Field offsets follow the POSIX ustar header.
const BLOCK_BYTES = 512;
const CHECKSUM_OFFSET = 148;
const CHECKSUM_BYTES = 8;
const SPACE_BYTE = 0x20;
const SLASH_BYTES = Uint8Array.of(0x2f);
const GNU_LONG_NAME_TYPE = 'L';
const PAX_HEADER_TYPE = 'x';
const IGNORED_METADATA_TYPES = ['g', 'K'];
const PAX_PATH_RECORD = /((?:^|\n)\d+ path=)([^\n]*)/;
const MAX_METADATA_BYTES = BYTES_PER_MB;

const ENTRY_TYPES: Readonly<Record<string, ArchiveEntry['type']>> = {
  '': 'file',
  '0': 'file',
  '5': 'directory',
};

function readField(block: Uint8Array, offset: number, byteCount: number): Uint8Array {
  const field = block.subarray(offset, offset + byteCount);
  const terminatorIndex = field.indexOf(0);
  return terminatorIndex === -1 ? field : field.subarray(0, terminatorIndex);
}

function readOctal(block: Uint8Array, offset: number, byteCount: number): number {
  return parseInt(decodeLatin1(readField(block, offset, byteCount)), 8);
}

function hasValidChecksum(block: Uint8Array): boolean {
  const summedBytes = block
    .slice()
    .fill(SPACE_BYTE, CHECKSUM_OFFSET, CHECKSUM_OFFSET + CHECKSUM_BYTES);
  const checksum = summedBytes.reduce((sum, byte) => sum + byte, 0);
  return checksum === readOctal(block, CHECKSUM_OFFSET, CHECKSUM_BYTES);
}

function readName(block: Uint8Array): Uint8Array {
  const name = readField(block, 0, 100);
  const prefix = readField(block, 345, 155);
  const hasPrefix = prefix.length > 0 && decodeLatin1(readField(block, 257, 6)) === 'ustar';
  return hasPrefix ? concatenateBytes([prefix, SLASH_BYTES, name]) : name;
}

/** A long or non-ASCII name is stored in a metadata entry before the entry that it names. */
function readLongName(typeFlag: string, metadata: Uint8Array): Uint8Array | null {
  if (typeFlag === GNU_LONG_NAME_TYPE) return readField(metadata, 0, metadata.length);
  const match = PAX_PATH_RECORD.exec(decodeLatin1(metadata));
  if (match === null) return null;
  const [, recordPrefix = '', path = ''] = match;
  return readField(metadata, match.index + recordPrefix.length, path.length);
}

/** Streams a gzip-compressed tar file. */
export async function forEachTarEntry(
  request: ImportRequest,
  visitEntry: EntryVisitor,
): Promise<void> {
  const content = new GzipReader(request);
  let longName: Uint8Array | null = null;
  let entryCount = 0;
  let offset = 0;

  for (;;) {
    if (request.slicer.isSliceOver()) await request.slicer.yieldToUi();
    const block = await content.readBytes(offset, BLOCK_BYTES);
    if (block.every((byte) => byte === 0)) return content.verifyChecksum();
    const sizeBytes = readOctal(block, 124, 12);
    const isValidHeader = sizeBytes >= 0 && hasValidChecksum(block);
    if (!isValidHeader) {
      const { unknownFormat, damagedArchive } = IMPORT_REJECTIONS;
      throw new ImportRejectedError(offset === 0 ? unknownFormat : damagedArchive);
    }

    const dataOffset = offset + BLOCK_BYTES;
    offset = dataOffset + Math.ceil(sizeBytes / BLOCK_BYTES) * BLOCK_BYTES;
    assertExpandedSize(offset);

    const typeFlag = decodeLatin1(readField(block, 156, 1));
    if (typeFlag === GNU_LONG_NAME_TYPE || typeFlag === PAX_HEADER_TYPE) {
      const metadata = await content.readBytes(dataOffset, Math.min(sizeBytes, MAX_METADATA_BYTES));
      longName = readLongName(typeFlag, metadata);
    } else if (!IGNORED_METADATA_TYPES.includes(typeFlag)) {
      await visitEntry({
        nameBytes: longName ?? readName(block),
        type: ENTRY_TYPES[typeFlag] ?? 'unsupported',
        sizeBytes,
        modifiedAt: formatTimestamp(readOctal(block, 136, 12) * 1000),
        readBytes: () => content.readBytes(dataOffset, sizeBytes),
      });
      longName = null;
      entryCount += 1;
      assertEntryCount(entryCount);
    }
  }
}
