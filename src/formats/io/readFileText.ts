import { assertTextSize } from '../importLimits';
import type { ImportRequest } from '../importTypes';
import { decodeText } from './decodeText';

/** For a file that holds a single note. */
export async function readFileText({ reader, slicer }: ImportRequest): Promise<string> {
  assertTextSize(reader.sizeBytes);
  return decodeText(reader.readBytes(0, reader.sizeBytes), slicer);
}
