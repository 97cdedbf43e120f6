import type { AttachmentIndex } from '../archive/AttachmentIndex';
import { getFileName, removeExtension } from '../archive/entryPath';
import { convertTaskList } from '../drafts/convertTaskList';
import type { NodeDraft } from '../drafts/NodeDraft';
import { readSourceDate } from '../drafts/readSourceDate';
import type { ImportContext } from '../readerTypes';
import { parseExportedBody } from './exportedBody';
import { extractImages } from './extractImages';
import { GENERATOR_NAME } from './frontMatter';
import { isTextFileName, type TextFile } from './parseTextFile';

const LEADING_HEADING = /^\s*# ([^\n]+)/;
const SLUG_OMISSIONS = /[\u0300-\u036f\s!-/:-@[-`{-~\u2010-\u201f]/g;

/** Drops what a file name commonly lacks: case, accents, spaces and punctuation. */
function getSlugKey(text: string): string {
  return text.normalize('NFD').toLowerCase().replace(SLUG_OMISSIONS, '');
}

function getNoteName(path: string): string {
  return getFileName(isTextFileName(path) ? removeExtension(path) : path);
}

/** A leading heading becomes the title only when it repeats the name, so that neither is lost. */
function extractTitle({ path, frontMatter, text }: TextFile): { title: string; text: string } {
  const name = getNoteName(path);
  const declaredTitle = frontMatter.title?.replace(/\s+/g, ' ').trim();
  const match = LEADING_HEADING.exec(text);
  const heading = match?.[1]?.trim() ?? '';
  const isTitleHeading = declaredTitle
    ? heading === declaredTitle
    : getSlugKey(heading).includes(getSlugKey(name));
  if (match !== null && isTitleHeading) {
    return { title: heading, text: text.slice(match[0].length) };
  }
  return { title: declaredTitle || name, text };
}

function readOwnFile(
  { path, frontMatter, text }: TextFile,
  attachments: AttachmentIndex,
): NodeDraft {
  const isList = frontMatter.checklist === 'true';
  const { image } = frontMatter;
  const imagePath = image === undefined ? null : attachments.claimImage(path, image);
  return {
    title: frontMatter.title ?? getNoteName(path),
    kind: frontMatter.kind === 'folder' ? 'folder' : 'note',
    body: parseExportedBody(text, isList, image !== undefined),
    isList,
    keywordNames: frontMatter.tags,
    imagePaths: imagePath === null ? [] : [imagePath],
  };
}

async function readForeignFile(
  file: TextFile,
  attachments: AttachmentIndex,
  context: ImportContext,
): Promise<NodeDraft> {
  const { title, text: source } = extractTitle(file);
  const { text, imagePaths } = await extractImages(file.path, source, attachments, context);
  const trimmedText = text.replace(/^\s*\n/, '').trimEnd();
  return {
    title,
    ...(await convertTaskList(trimmedText, context.slicer)),
    keywordNames: file.frontMatter.tags?.map((tag) => tag.replace(/^#/, '')),
    imagePaths,
  };
}

export async function createTextFileDraft(
  file: TextFile,
  attachments: AttachmentIndex,
  context: ImportContext,
): Promise<NodeDraft> {
  const { generator, created, updated, modified } = file.frontMatter;
  const draft =
    generator === GENERATOR_NAME
      ? readOwnFile(file, attachments)
      : await readForeignFile(file, attachments, context);
  draft.createdAt = readSourceDate(created, draft.title, context.warningLog);
  draft.modifiedAt =
    readSourceDate(updated ?? modified, draft.title, context.warningLog) ?? file.modifiedAt;
  return draft;
}
