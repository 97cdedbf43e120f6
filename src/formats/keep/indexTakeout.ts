import { forEachInSlices } from '../../domain/timeSlicer';
import { getDirectoryPath, getExtension, getFileName, removeExtension } from '../archive/entryPath';
import type { TextFile } from '../markdown/parseTextFile';
import type { ImportContext } from '../readerTypes';
import type { KeepFile } from './keepNoteSchema';

/** Recognizes the files that Takeout adds around the notes, whose names it may translate. */
export interface TakeoutIndex {
  /** True for the HTML copy of a note and for the index page above the notes' directory. */
  readonly isRedundantHtml: (path: string) => boolean;
  /** Leaves out the list of labels, and reports the labels in it that no imported note has. */
  readonly removeLabelList: (files: readonly TextFile[]) => Promise<TextFile[]>;
}

function splitLines(text: string): Set<string> {
  return new Set(text.split('\n').filter(Boolean));
}

export async function indexTakeout(
  keepFiles: readonly KeepFile[],
  { slicer, warningLog }: ImportContext,
): Promise<TakeoutIndex> {
  const noteStems = new Set<string>();
  const noteDirectories = new Set<string>();
  const rootDirectories = new Set<string>();
  const usedLabels = new Set<string>();
  await forEachInSlices(keepFiles, slicer, ({ path, note }) => {
    noteStems.add(removeExtension(path));
    noteDirectories.add(getDirectoryPath(path));
    if (path.includes('/')) rootDirectories.add(getDirectoryPath(getDirectoryPath(path)));
    if (note.isTrashed) return;
    for (const { name } of note.labels ?? []) usedLabels.add(name);
  });

  function isLabelList({ path, text }: TextFile): boolean {
    if (!noteDirectories.has(getDirectoryPath(path)) || getExtension(path) !== 'txt') return false;
    if (getFileName(path) === 'Labels.txt') return true;
    const lines = splitLines(text);
    return usedLabels.size > 0 && Array.from(usedLabels).every((label) => lines.has(label));
  }

  return {
    isRedundantHtml: (path) =>
      getExtension(path) === 'html' &&
      (noteStems.has(removeExtension(path)) || rootDirectories.has(getDirectoryPath(path))),
    removeLabelList: async (files) => {
      const noteFiles: TextFile[] = [];
      await forEachInSlices(files, slicer, (file) => {
        if (!isLabelList(file)) {
          noteFiles.push(file);
          return;
        }
        for (const label of splitLines(file.text)) {
          if (!usedLabels.has(label)) warningLog.addWarning('unusedLabel', label);
        }
      });
      return noteFiles;
    },
  };
}
