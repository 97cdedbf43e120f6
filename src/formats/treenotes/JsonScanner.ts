import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { assertTextSize } from '../importLimits';
import { ImportRejectedError, type ImportRequest } from '../importTypes';
import { concatenateBytes } from '../io/concatenateBytes';
import { createUtf8Decoder } from '../io/createUtf8Decoder';
import { parseJson } from '../io/parseJson';

export const BUFFER_BYTES = 64 * 1024;
const QUOTE_BYTE = 0x22;
const BACKSLASH_BYTE = 0x5c;
const UTF8_BOM = [0xef, 0xbb, 0xbf];
const WHITESPACE = ' \t\r\n';

interface ValueScan {
  depth: number;
  isInString: boolean;
  /** True when the previous buffer ended with a backslash that escapes the next byte. */
  isEscapePending: boolean;
}

/**
 * Reads a JSON file one value at a time. It only finds where each value ends; JSON.parse validates
 * and decodes it. Strings are skipped with the native indexOf, so an image costs no per-byte
 * JavaScript here, as it would in a streaming tokenizer.
 */
export class JsonScanner {
  private readonly decodeUtf8 = createUtf8Decoder();
  private buffer: Uint8Array = new Uint8Array(0);
  private index = 0;
  private nextFileOffset = 0;

  constructor(private readonly request: ImportRequest) {
    this.loadNextBuffer();
    if (UTF8_BOM.every((byte, index) => this.buffer[index] === byte)) this.index = UTF8_BOM.length;
  }

  /** Returns the next character that is not whitespace, or null at the end of the file. */
  peekCharacter(): string | null {
    while (this.index < this.buffer.length || this.loadNextBuffer()) {
      const character = String.fromCharCode(this.buffer[this.index] ?? 0);
      if (!WHITESPACE.includes(character)) return character;
      this.index += 1;
    }
    return null;
  }

  /** readMember must consume the value of the member. */
  readObject(readMember: (key: string) => Promise<void>): Promise<void> {
    return this.readSequence('{', '}', async () => {
      const key = await this.readValue();
      if (typeof key !== 'string') throw new ImportRejectedError(IMPORT_REJECTIONS.invalidJson);
      this.consumeCharacter(':');
      await readMember(key);
    });
  }

  readArray(visitElement: (element: unknown) => void): Promise<void> {
    return this.readSequence('[', ']', async () => visitElement(await this.readValue()));
  }

  async readValue(): Promise<unknown> {
    const value = parseJson(this.decodeUtf8(await this.readValueBytes(assertTextSize), true));
    if (value === undefined) throw new ImportRejectedError(IMPORT_REJECTIONS.invalidJson);
    return value;
  }

  /** Returns the unvalidated source of the next value. assertSize sees its size as it grows. */
  async readValueBytes(assertSize: (sizeBytes: number) => void): Promise<Uint8Array> {
    const scan: ValueScan = { depth: 0, isInString: false, isEscapePending: false };
    const chunks: Uint8Array[] = [];
    let sizeBytes = 0;
    do {
      if (this.request.slicer.isSliceOver()) await this.request.slicer.yieldToUi();
      const startIndex = this.index;
      const isComplete = this.skipValue(scan);
      chunks.push(this.buffer.subarray(startIndex, this.index));
      sizeBytes += this.index - startIndex;
      assertSize(sizeBytes);
      if (isComplete) return concatenateBytes(chunks);
    } while (this.loadNextBuffer());
    throw new ImportRejectedError(IMPORT_REJECTIONS.truncated);
  }

  private async readSequence(
    opener: string,
    closer: string,
    readItem: () => Promise<void>,
  ): Promise<void> {
    this.consumeCharacter(opener);
    if (this.peekCharacter() !== closer) await readItem();
    while (this.peekCharacter() === ',') {
      this.consumeCharacter(',');
      await readItem();
    }
    this.consumeCharacter(closer);
  }

  private consumeCharacter(expected: string): void {
    const character = this.peekCharacter();
    if (character === null) throw new ImportRejectedError(IMPORT_REJECTIONS.truncated);
    if (character !== expected) throw new ImportRejectedError(IMPORT_REJECTIONS.invalidJson);
    this.index += 1;
  }

  /** Advances to the delimiter after the value. Returns false when the buffer ends first. */
  private skipValue(scan: ValueScan): boolean {
    while (this.index < this.buffer.length) {
      if (scan.isInString) {
        this.skipPastNextQuote(scan);
        continue;
      }
      switch (String.fromCharCode(this.buffer[this.index] ?? 0)) {
        case '"':
          scan.isInString = true;
          break;
        case ',':
        case ':':
          if (scan.depth === 0) return true;
          break;
        case '{':
        case '[':
          scan.depth += 1;
          break;
        case '}':
        case ']':
          if (scan.depth === 0) return true;
          scan.depth -= 1;
          break;
      }
      this.index += 1;
    }
    return false;
  }

  /** A quote ends the string unless an odd number of backslashes precedes it. */
  private skipPastNextQuote(scan: ValueScan): void {
    const { buffer } = this;
    const startIndex = scan.isEscapePending ? this.index + 1 : this.index;
    const quoteIndex = buffer.indexOf(QUOTE_BYTE, startIndex);
    const hasQuote = quoteIndex !== -1;
    const endIndex = hasQuote ? quoteIndex : buffer.length;
    let backslashIndex = endIndex;
    while (backslashIndex > startIndex && buffer[backslashIndex - 1] === BACKSLASH_BYTE) {
      backslashIndex -= 1;
    }
    const isEscaped = (endIndex - backslashIndex) % 2 === 1;
    scan.isInString = !hasQuote || isEscaped;
    scan.isEscapePending = !hasQuote && isEscaped;
    this.index = hasQuote ? endIndex + 1 : endIndex;
  }

  private loadNextBuffer(): boolean {
    const { reader, onProgress } = this.request;
    if (this.nextFileOffset >= reader.sizeBytes) return false;
    this.buffer = reader.readBytes(this.nextFileOffset, BUFFER_BYTES);
    this.index = 0;
    this.nextFileOffset += this.buffer.length;
    onProgress(this.nextFileOffset / reader.sizeBytes);
    return this.buffer.length > 0;
  }
}
