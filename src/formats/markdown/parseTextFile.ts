import { getExtension } from '../archive/entryPath';
import { InvalidUtf8Error } from '../io/createUtf8Decoder';
import { normalizeLineBreaks } from '../io/normalizeLineBreaks';
import { GENERATOR_NAME, parseFrontMatter, type FrontMatter } from './frontMatter';

const TEXT_EXTENSIONS = ['md', 'markdown', 'mdown', 'mkd', 'txt', 'text'];

export interface TextFile {
  readonly path: string;
  readonly modifiedAt: string | null;
  readonly frontMatter: FrontMatter;
  readonly text: string;
}

export function isTextFileName(path: string): boolean {
  return TEXT_EXTENSIONS.includes(getExtension(path));
}

export function parseTextFile(path: string, source: string, modifiedAt: string | null): TextFile {
  // In a file of this app, a carriage return or NUL is part of the note. Its front matter matches
  // here only while the file still has LF line breaks.
  const verbatim = parseFrontMatter(source);
  if (verbatim.frontMatter.generator === GENERATOR_NAME) return { path, modifiedAt, ...verbatim };

  // ASCII saved as UTF-16 without a BOM is valid UTF-8 with a NUL after each character.
  if (source.includes('\0')) throw new InvalidUtf8Error();
  const parsed = source.includes('\r') ? parseFrontMatter(normalizeLineBreaks(source)) : verbatim;
  return { path, modifiedAt, ...parsed };
}
