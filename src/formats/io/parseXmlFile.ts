import { Parser } from 'htmlparser2';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { assertTextSize } from '../importLimits';
import { ImportRejectedError, type ImportRequest } from '../importTypes';
import { createUtf8Decoder } from './createUtf8Decoder';
import { CHUNK_LENGTH } from './forEachChunk';
import { normalizeLineBreaks } from './normalizeLineBreaks';

export type XmlAttributes = Readonly<Record<string, string | undefined>>;

/** Element and attribute names arrive in lower case. */
export interface XmlHandler {
  readonly onOpenTag: (name: string, attributes: XmlAttributes) => void;
  readonly onCloseTag: (name: string) => void;
  /** Called for a missing end tag or an unquoted attribute. The parser recovers unless it throws. */
  readonly onSyntaxError: () => void;
  readonly onText?: (text: string) => void;
  /** Runs the asynchronous work that the other callbacks queued, before more input is read. */
  readonly onChunkEnd?: () => Promise<void>;
}

/** Streams the file. htmlparser2 neither expands declared entities nor loads a DTD. */
export async function parseXmlFile(request: ImportRequest, handler: XmlHandler): Promise<void> {
  const { reader, slicer } = request;
  const openTagEndIndexes: number[] = [];
  const parser: Parser = new Parser(
    {
      onopentag: (name, attributes) => {
        openTagEndIndexes.push(parser.endIndex);
        handler.onOpenTag(name, attributes);
      },
      onattribute: (_name, _value, quote) => {
        // An unescaped quote ends a value early and turns the rest into unquoted attributes.
        if (!quote) handler.onSyntaxError();
      },
      onclosetag: (name, isImplied) => {
        const isSelfClosing = openTagEndIndexes.pop() === parser.endIndex;
        if (isImplied && !isSelfClosing) handler.onSyntaxError();
        handler.onCloseTag(name);
      },
      ontext: handler.onText,
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );

  const decodeUtf8 = createUtf8Decoder();
  let isAfterCarriageReturn = false;
  let writtenLength = 0;
  for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_LENGTH) {
    const text = decodeUtf8(reader.readBytes(offset, CHUNK_LENGTH), false);
    const continuesLineBreak = isAfterCarriageReturn && text.startsWith('\n');
    isAfterCarriageReturn = text.endsWith('\r');
    const chunk = normalizeLineBreaks(continuesLineBreak ? text.slice(1) : text);
    parser.write(chunk);
    // The parser buffers an attribute or CDATA section until it ends.
    writtenLength += chunk.length;
    assertTextSize(writtenLength - parser.endIndex);
    await handler.onChunkEnd?.();
    request.onProgress(offset / reader.sizeBytes);
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
  if (openTagEndIndexes.length > 0) throw new ImportRejectedError(IMPORT_REJECTIONS.truncated);
}
