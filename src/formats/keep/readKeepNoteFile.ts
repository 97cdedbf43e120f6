import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { AttachmentIndex } from '../archive/AttachmentIndex';
import { buildParsedNotebook } from '../drafts/buildParsedNotebook';
import { ImportRejectedError } from '../importTypes';
import { parseJson } from '../io/parseJson';
import { readFileText } from '../io/readFileText';
import type { ImportContext, ParsedNotebook } from '../readerTypes';
import { createKeepDrafts } from './createKeepDrafts';
import { keepNoteSchema } from './keepNoteSchema';

export async function readKeepNoteFile(context: ImportContext): Promise<ParsedNotebook> {
  const json = parseJson(await readFileText(context));
  if (json === undefined) throw new ImportRejectedError(IMPORT_REJECTIONS.invalidJson);
  const result = keepNoteSchema.safeParse(json);
  if (!result.success) {
    const field = result.error.issues[0]?.path[0];
    const { wrongFormat, formatInvalidSection } = IMPORT_REJECTIONS;
    throw new ImportRejectedError(
      field === undefined ? wrongFormat : formatInvalidSection(String(field)),
    );
  }
  const files = [{ path: context.fileName, note: result.data }];
  const drafts = await createKeepDrafts(files, new AttachmentIndex(context), context);
  return buildParsedNotebook('keep', drafts, context);
}
