import { compareByCodeUnit } from '../../domain/compareText';
import { sortInSlices } from '../../domain/sortInSlices';
import { forEachInSlices } from '../../domain/timeSlicer';
import type { AttachmentIndex } from '../archive/AttachmentIndex';
import {
  getDirectoryPath,
  getFileName,
  joinPath,
  normalizePath,
  removeExtension,
} from '../archive/entryPath';
import type { NodeDraft } from '../drafts/NodeDraft';
import { assertNodeCount } from '../importLimits';
import type { ImportContext } from '../readerTypes';
import { createTextFileDraft } from './createTextFileDraft';
import { FOLDER_FILE_STEM } from './FileNameAllocator';
import type { TextFile } from './parseTextFile';

interface DraftEntry {
  readonly draft: NodeDraft;
  readonly parentPath: string;
  readonly order: number;
  readonly sortKey: string;
}

function createEntry(
  draft: NodeDraft,
  path: string,
  frontMatter: TextFile['frontMatter'],
): DraftEntry {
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

function compareEntries(first: DraftEntry, second: DraftEntry): number {
  return first.order - second.order || compareByCodeUnit(first.sortKey, second.sortKey);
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
  const entries: DraftEntry[] = [];
  const foldersByPath = new Map<string, NodeDraft>();

  for (const file of files) {
    const draft = await createTextFileDraft(file, attachments, context);
    const path = isFolderFile(file) ? getDirectoryPath(file.path) : file.path;
    if (isFolderFile(file)) foldersByPath.set(path, draft);
    entries.push(createEntry(draft, path, file.frontMatter));
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }

  function getOrCreateFolder(path: string): NodeDraft {
    const existingFolder = foldersByPath.get(path);
    if (existingFolder !== undefined) return existingFolder;
    const folder: NodeDraft = { title: getFileName(path), kind: 'folder' };
    foldersByPath.set(path, folder);
    entries.push(createEntry(folder, path, {}));
    assertNodeCount(entries.length);
    return folder;
  }

  await forEachInSlices(emptyDirectoryPaths, slicer, getOrCreateFolder);
  // The iteration also reaches the folders that it appends, and so creates every ancestor.
  await forEachInSlices(entries, slicer, ({ draft, parentPath }) => {
    if (parentPath !== '') draft.parent = getOrCreateFolder(parentPath);
  });
  const sortedEntries = await sortInSlices(entries, compareEntries, slicer);
  return sortedEntries.map(({ draft }) => draft);
}
