import { formatListLine } from '../../domain/listLine';
import { sortInSlices } from '../../domain/sortInSlices';
import { forEachInSlices } from '../../domain/timeSlicer';
import { FORMAT_LABELS } from '../../strings/formatStrings';
import { HUES } from '../../theme/hues';
import type { AttachmentIndex } from '../archive/AttachmentIndex';
import { getExtension, getFileName } from '../archive/entryPath';
import { formatLinkSuffix } from '../drafts/formatLinkSuffix';
import type { NodeDraft } from '../drafts/NodeDraft';
import { isImageType } from '../imageTypes';
import { normalizeLineBreaks } from '../io/normalizeLineBreaks';
import { formatTimestamp } from '../parseTimestamp';
import type { ImportContext } from '../readerTypes';
import type { KeepFile, KeepNote } from './keepNoteSchema';

// Presets adapt to the dark theme. Brown and grey have no preset, so they become custom colours.
const BACKGROUND_COLORS = new Map([
  ['RED', HUES.red.background.light],
  ['ORANGE', HUES.orange.background.light],
  ['YELLOW', HUES.amber.background.light],
  ['GREEN', HUES.green.background.light],
  ['TEAL', HUES.teal.background.light],
  ['BLUE', HUES.blue.background.light],
  ['CERULEAN', HUES.blue.background.light],
  ['PURPLE', HUES.violet.background.light],
  ['PINK', HUES.pink.background.light],
  ['BROWN', '#E9E3D4'],
  ['GRAY', '#EFEFF1'],
]);

function convertMicroseconds(microseconds: number | null | undefined): string | null {
  return microseconds ? formatTimestamp(microseconds / 1000) : null;
}

function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}

function formatBody(note: KeepNote): string {
  const listLines = (note.listContent ?? []).map(({ text, isChecked }) =>
    formatListLine({ text: joinLines(text), isChecked: isChecked === true }),
  );
  const text = [normalizeLineBreaks(note.textContent ?? ''), ...listLines]
    .filter(Boolean)
    .join('\n');
  const links = (note.annotations ?? [])
    .filter(({ url }) => !text.includes(url))
    .map(({ title, url }) =>
      title === '' ? url : joinLines(title) + formatLinkSuffix(title, url),
    );
  return [text, ...links].filter(Boolean).join('\n');
}

function createDraft(
  { path, note }: KeepFile,
  attachments: AttachmentIndex,
  { warningLog }: ImportContext,
): NodeDraft {
  const imagePaths: (string | null)[] = [];
  for (const { filePath } of note.attachments ?? []) {
    if (isImageType(getExtension(filePath))) {
      imagePaths.push(attachments.claimImage(path, filePath));
    } else if (!attachments.hasFile(path, filePath)) {
      // A file that is in the archive is reported with the other skipped files.
      warningLog.addWarning('unsupportedAttachment', filePath);
    }
  }
  const labelNames = (note.labels ?? []).map(({ name }) => name);
  return {
    title: joinLines(note.title),
    body: formatBody(note),
    isList: (note.listContent?.length ?? 0) > 0,
    bgColor: BACKGROUND_COLORS.get(note.color.toUpperCase()),
    keywordNames: note.isPinned ? [...labelNames, FORMAT_LABELS.pinnedKeyword] : labelNames,
    imagePaths: imagePaths.filter((imagePath) => imagePath !== null),
    createdAt: convertMicroseconds(note.createdTimestampUsec),
    modifiedAt: convertMicroseconds(note.userEditedTimestampUsec),
  };
}

/** Takeout has no order, so Keep's default is used: pinned notes first, then the newest. */
function compareFiles({ note: first }: KeepFile, { note: second }: KeepFile): number {
  const pinnedOrder = Number(second.isPinned === true) - Number(first.isPinned === true);
  return pinnedOrder || (second.createdTimestampUsec ?? 0) - (first.createdTimestampUsec ?? 0);
}

export async function createKeepDrafts(
  files: readonly KeepFile[],
  attachments: AttachmentIndex,
  context: ImportContext,
): Promise<NodeDraft[]> {
  const { slicer, warningLog } = context;
  const archiveFolder: NodeDraft = { title: FORMAT_LABELS.archiveFolder, kind: 'folder' };
  const drafts: NodeDraft[] = [];
  const archivedDrafts: NodeDraft[] = [];
  await forEachInSlices(await sortInSlices(files, compareFiles, slicer), slicer, (file) => {
    if (file.note.isTrashed) {
      warningLog.addWarning('trashedNote', file.note.title || getFileName(file.path));
      return;
    }
    const draft = createDraft(file, attachments, context);
    if (file.note.isArchived) archivedDrafts.push({ ...draft, parent: archiveFolder });
    else drafts.push(draft);
  });
  return archivedDrafts.length > 0 ? drafts.concat(archiveFolder, archivedDrafts) : drafts;
}
