import { appendToGroup } from '../../domain/appendToGroup';
import { buildParsedNotebook } from '../drafts/buildParsedNotebook';
import { convertTaskList } from '../drafts/convertTaskList';
import type { NodeDraft } from '../drafts/NodeDraft';
import { readSourceDate } from '../drafts/readSourceDate';
import { stageBase64Image } from '../drafts/stageBase64Image';
import { getDataUriImage, isImageType } from '../imageTypes';
import { assertNodeCount, MAX_TEXT_BYTES } from '../importLimits';
import type { ImportContext, ParsedNotebook } from '../readerTypes';
import { convertNoteContent } from './convertNoteContent';
import { findChildren, findText, type EnexElement } from './EnexElement';
import { forEachEnexNote } from './forEachEnexNote';

/** Returns the staged path, or reports the resource and returns null. */
async function stageResource(
  resource: EnexElement,
  note: EnexElement,
  context: ImportContext,
): Promise<string | null> {
  const name = findText(resource, 'resource-attributes/file-name') || findText(note, 'title');
  if (!isImageType(findText(resource, 'mime'))) {
    context.warningLog.addWarning('unsupportedAttachment', name);
    return null;
  }
  // Untrimmed, so that data which was cut at the length limit still exceeds it.
  return stageBase64Image(findChildren(resource, 'data')[0]?.text ?? '', name, context);
}

function hasReminder(note: EnexElement): boolean {
  return (
    findText(note, 'note-attributes/reminder-time') !== '' ||
    findChildren(note, 'task').some((task) => findChildren(task, 'reminder').length > 0)
  );
}

async function readNote(
  note: EnexElement,
  resourcePaths: readonly (string | null)[],
  context: ImportContext,
): Promise<NodeDraft> {
  const { slicer, warningLog } = context;
  const title = findText(note, 'title').replace(/\s+/g, ' ');
  const content = await convertNoteContent(note, context);
  if (content.mediaCount > resourcePaths.length) warningLog.addWarning('missingImage', title);
  if (hasReminder(note)) warningLog.addWarning('reminder', title);

  const imagePaths = [...resourcePaths];
  const addresses = new Set<string>();
  for (const uri of content.imageUris) {
    const base64 = getDataUriImage(uri);
    if (base64 !== null) imagePaths.push(await stageBase64Image(base64, title, context));
    else if (uri.startsWith('data:')) warningLog.addWarning('unsupportedAttachment', title);
    else addresses.add(uri);
  }
  addresses.add(findText(note, 'note-attributes/source-url'));

  const { body, isList } = await convertTaskList(content.text, slicer);
  return {
    title,
    body: [body, ...addresses].filter(Boolean).join('\n'),
    isList,
    keywordNames: findChildren(note, 'tag').map((tag) => tag.text),
    imagePaths: imagePaths.filter((path) => path !== null),
    createdAt: readSourceDate(findText(note, 'created'), title, warningLog),
    modifiedAt: readSourceDate(findText(note, 'updated'), title, warningLog),
  };
}

export async function readEnex(context: ImportContext): Promise<ParsedNotebook> {
  const drafts: NodeDraft[] = [];
  const resourcePathsByNote = new Map<EnexElement, (string | null)[]>();

  await forEachEnexNote(context, {
    visitResource: async (resource, note) => {
      appendToGroup(resourcePathsByNote, note, await stageResource(resource, note, context));
    },
    visitNote: async (note) => {
      const hasUnescapedContent = findChildren(note, 'content').some(
        ({ children }) => children.length > 0,
      );
      if (note.hasSyntaxError || hasUnescapedContent) {
        context.warningLog.addWarning('damagedNote', findText(note, 'title'));
      } else if (findText(note, 'content').length > MAX_TEXT_BYTES) {
        context.warningLog.addWarning('oversizedFile', findText(note, 'title'));
      } else {
        drafts.push(await readNote(note, resourcePathsByNote.get(note) ?? [], context));
      }
      resourcePathsByNote.delete(note);
      assertNodeCount(drafts.length);
    },
  });
  return buildParsedNotebook('enex', drafts, context);
}
