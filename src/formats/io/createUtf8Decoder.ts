import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { ImportRejectedError } from '../importTypes';

export class InvalidUtf8Error extends ImportRejectedError {
  constructor() {
    super(IMPORT_REJECTIONS.notUtf8);
  }
}

/** The decoder drops a leading BOM, and starts a new text after a final chunk. */
export function createUtf8Decoder(): (chunk: Uint8Array, isFinal: boolean) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (chunk, isFinal) => {
    try {
      return decoder.decode(chunk, { stream: !isFinal });
    } catch {
      throw new InvalidUtf8Error();
    }
  };
}
