import { AttachmentIndex } from '../archive/AttachmentIndex';
import { buildParsedNotebook } from '../drafts/buildParsedNotebook';
import { readFileText } from '../io/readFileText';
import type { ImportContext, ParsedNotebook } from '../readerTypes';
import { createTextFileDraft } from './createTextFileDraft';
import { parseTextFile } from './parseTextFile';

export async function readMarkdownFile(context: ImportContext): Promise<ParsedNotebook> {
  const file = parseTextFile(context.fileName, await readFileText(context), null);
  const draft = await createTextFileDraft(file, new AttachmentIndex(context), context);
  return buildParsedNotebook('markdown', [draft], context);
}
