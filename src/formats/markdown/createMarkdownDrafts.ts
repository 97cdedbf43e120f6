import { forEachInSlices } from '../../domain/timeSlicer';
import type { AttachmentIndex } from '../archive/AttachmentIndex';
import {
  getDirectoryPath,
  getFileName,
  joinPath,
  normalizePath,
  removeExtension,
} from '../archive/entryPath';
import { compareText } from '../compareText';
import type { NodeDraft } from '../drafts/NodeDraft';
import { assertNodeCount } from '../importLimits';
import type { ImportContext } from '../readerTypes';
import { sortInSlices } from '../sortInSlices';
import { createTextFileDraft } from './createTextFileDraft';
import { FOLDER_FILE_STEM } from './FileNameAllocator';
import type { TextFile } from './parseTextFile';

interface PlacedDraft {
  readonly draft: NodeDraft;
  readonly parentPath: string;
  readonly order: number;
  readonly sortKey: string;
}

function placeDraft(
  draft: NodeDraft,
  path: string,
  frontMatter: TextFile['frontMatter'],
): PlacedDraft {
  const name = removeExtension(getFileName(path));
  return {
    draft,
    parentPath:
      frontMatter.parent === undefined
        ? getDirectoryPath(path)
        : normalizePath(joinPath(path, frontMatter.parent)),
    order: Number(frontMatter.order) || Number.MAX_SAFE_INTEGER,
    // Padding puts "Day 2" before "Day 10".
    sortKey: name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0')),
  };
}

function comparePlacedDrafts(first: PlacedDraft, second: PlacedDraft): number {
  return first.order - second.order || compareText(first.sortKey, second.sortKey);
}

/** True for the file in which this app exports the fields of the folder that its directory is. */
function isFolderFile({ path, frontMatter }: TextFile): boolean {
  return frontMatter.kind === 'folder' && path.endsWith(`/${FOLDER_FILE_STEM}.md`);
}

/** A directory becomes a folder when it is empty or leads to a note, so not for attachments alone. */
export async function createMarkdownDrafts(
  files: readonly TextFile[],
  emptyDirectoryPaths: readonly string[],
  attachments: AttachmentIndex,
  context: ImportContext,
): Promise<NodeDraft[]> {
  const { slicer } = context;
  const placedDrafts: PlacedDraft[] = [];
  const foldersByPath = new Map<string, NodeDraft>();

  for (const file of files) {
    const draft = await createTextFileDraft(file, attachments, context);
    const path = isFolderFile(file) ? getDirectoryPath(file.path) : file.path;
    if (isFolderFile(file)) foldersByPath.set(path, draft);
    placedDrafts.push(placeDraft(draft, path, file.frontMatter));
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }

  function getOrCreateFolder(path: string): NodeDraft {
    const existingFolder = foldersByPath.get(path);
    if (existingFolder !== undefined) return existingFolder;
    const folder: NodeDraft = { title: getFileName(path), kind: 'folder' };
    foldersByPath.set(path, folder);
    placedDrafts.push(placeDraft(folder, path, {}));
    assertNodeCount(placedDrafts.length);
    return folder;
  }

  await forEachInSlices(emptyDirectoryPaths, slicer, getOrCreateFolder);
  // The iteration also reaches the folders that it appends, and so creates every ancestor.
  await forEachInSlices(placedDrafts, slicer, ({ draft, parentPath }) => {
    if (parentPath !== '') draft.parent = getOrCreateFolder(parentPath);
  });
  const sortedDrafts = await sortInSlices(placedDrafts, slicer, comparePlacedDrafts);
  return sortedDrafts.map(({ draft }) => draft);
}
