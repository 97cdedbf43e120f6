import { appendToGroup } from '../../domain/appendToGroup';
import { forEachInSlices } from '../../domain/timeSlicer';
import type { ImportWarningKind } from '../../strings/formatStrings';
import type { ImportContext } from '../readerTypes';
import { getDirectoryPath, getFileName, joinPath, normalizePath } from './entryPath';

interface Attachment {
  readonly path: string;
  readonly stagedPath: string | null;
  /** What to report at the end; null once a note uses the image. */
  warningKind: ImportWarningKind | null;
}

// Google Keep refers to "x.jpeg" for a file that it stores as "x.jpg".
function getNameKey(path: string): string {
  return getFileName(path)
    .toLowerCase()
    .replace(/\.jpeg$/, '.jpg');
}

/** The files of an archive that are not notes. It is empty when a single note is imported. */
export class AttachmentIndex {
  private readonly attachmentsByPath = new Map<string, Attachment>();
  private readonly attachmentsByName = new Map<string, Attachment[]>();

  constructor(private readonly context: ImportContext) {}

  addImage(path: string, stagedPath: string): void {
    this.addAttachment({ path, stagedPath, warningKind: 'unusedImage' });
  }

  addSkippedFile(path: string, warningKind: ImportWarningKind): void {
    this.addAttachment({ path, stagedPath: null, warningKind });
  }

  /** Returns the staged path of the image that the note at notePath refers to as `target`. */
  claimImage(notePath: string, target: string): string | null {
    const attachment = this.findAttachment(notePath, target);
    if (attachment === undefined) {
      this.context.warningLog.addWarning('missingImage', getFileName(target));
      return null;
    }
    if (attachment.stagedPath !== null) attachment.warningKind = null;
    return attachment.stagedPath;
  }

  hasFile(notePath: string, target: string): boolean {
    return this.findAttachment(notePath, target) !== undefined;
  }

  /** Reports every file that no note claimed, except those whose content is imported otherwise. */
  reportSkippedFiles(isRedundant: (path: string) => boolean): Promise<void> {
    const { slicer, warningLog } = this.context;
    return forEachInSlices(this.attachmentsByPath.values(), slicer, ({ path, warningKind }) => {
      if (warningKind === null || isRedundant(path)) return;
      warningLog.addWarning(warningKind, getFileName(path));
    });
  }

  private addAttachment(attachment: Attachment): void {
    this.attachmentsByPath.set(attachment.path, attachment);
    appendToGroup(this.attachmentsByName, getNameKey(attachment.path), attachment);
  }

  /** A target is relative to the note, to a vault root above it, or is a name unique in the archive. */
  private findAttachment(notePath: string, target: string): Attachment | undefined {
    let directoryPath = notePath;
    do {
      directoryPath = getDirectoryPath(directoryPath);
      const attachment = this.attachmentsByPath.get(normalizePath(joinPath(directoryPath, target)));
      if (attachment !== undefined) return attachment;
    } while (directoryPath !== '');
    const matches = this.attachmentsByName.get(getNameKey(normalizePath(target)));
    return matches?.length === 1 ? matches[0] : undefined;
  }
}
