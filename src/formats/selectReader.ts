import { IMPORT_REJECTIONS } from '../strings/formatStrings';
import { getExtension } from './archive/entryPath';
import { forEachTarEntry } from './archive/forEachTarEntry';
import { forEachZipEntry } from './archive/forEachZipEntry';
import { readArchive } from './archive/readArchive';
import { readEnex } from './enex/readEnex';
import { ImportRejectedError, type ImportRequest } from './importTypes';
import { InvalidUtf8Error } from './io/createUtf8Decoder';
import { decodeLatin1 } from './io/decodeLatin1';
import { isKeepNoteSource } from './keep/keepNoteSchema';
import { readKeepNoteFile } from './keep/readKeepNoteFile';
import { isTextFileName } from './markdown/parseTextFile';
import { readMarkdownFile } from './markdown/readMarkdownFile';
import { readOpml } from './opml/readOpml';
import type { ImportContext, ParsedNotebook } from './readerTypes';
import { readExportFile } from './treenotes/readExportFile';

type FormatReader = (context: ImportContext) => Promise<ParsedNotebook>;

const HEAD_BYTES = 64 * 1024;
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const GZIP_SIGNATURE = '\x1f\x8b';
// A BOM, or two ASCII characters that each have a NUL byte.
const UTF16_START = /^(?:\xff\xfe|\xfe\xff|(?:[\t-~]\0){2}|(?:\0[\t-~]){2})/;
const EXPORT_FILE_KEY =
  /"format"\s*:\s*"treenotes"|"(?:nodes|nodeKeywords)"\s*:\s*\[|"images"\s*:\s*\{/;
const XML_COMMENT = /<!--[^]*?(?:-->|$)/g;
const XML_START_TAG = /<([a-z][\w-]*)/i;
const NON_NOTE_CONTENT = /^(?:%PDF-|<\?xml|<!doctype|<html)|\0/i;
const STRUCTURED_EXTENSIONS = ['opml', 'enex', 'xml', 'html', 'zip', 'tgz', 'gz'];

function findXmlRootName(text: string): string | undefined {
  if (!text.startsWith('<')) return undefined;
  return XML_START_TAG.exec(text.replace(XML_COMMENT, ''))?.[1]?.toLowerCase();
}

/** Decides by content first, because Android providers may omit or replace the file extension. */
export function selectReader({ reader, fileName, isOwnBackup }: ImportRequest): FormatReader {
  // A damaged backup must be rejected, never restored as one note of text.
  if (isOwnBackup) return readExportFile;

  const head = decodeLatin1(reader.readBytes(0, HEAD_BYTES));
  if (ZIP_SIGNATURES.includes(head.slice(0, 4))) {
    return (context) => readArchive(context, forEachZipEntry);
  }
  if (head.startsWith(GZIP_SIGNATURE)) return (context) => readArchive(context, forEachTarEntry);
  if (UTF16_START.test(head)) throw new InvalidUtf8Error();

  const text = head.replace(/^\xef\xbb\xbf/, '').trimStart();
  const rootName = findXmlRootName(text);
  if (rootName === 'opml') return readOpml;
  if (rootName === 'en-export') return readEnex;

  const isJsonObject = text.startsWith('{');
  if (isJsonObject && EXPORT_FILE_KEY.test(text)) return readExportFile;
  if (isJsonObject && isKeepNoteSource(text)) return readKeepNoteFile;
  if (isTextFileName(fileName)) return readMarkdownFile;

  const extension = getExtension(fileName);
  if (isJsonObject || extension === 'json') return readExportFile;
  if (STRUCTURED_EXTENSIONS.includes(extension) || NON_NOTE_CONTENT.test(text)) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.unknownFormat);
  }
  return readMarkdownFile;
}
