import type { ImportWarningKind } from '../../strings/formatStrings';
import { isImageType } from '../imageTypes';
import { assertNodeCount, MAX_IMAGE_BYTES, MAX_TEXT_BYTES } from '../importLimits';
import { InvalidUtf8Error } from '../io/createUtf8Decoder';
import { decodeText } from '../io/decodeText';
import { parseJson } from '../io/parseJson';
import { isKeepNoteSource, keepNoteSchema, type KeepFile } from '../keep/keepNoteSchema';
import { isTextFileName, parseTextFile, type TextFile } from '../markdown/parseTextFile';
import type { ImportContext } from '../readerTypes';
import type { ArchiveEntry } from './ArchiveEntry';
import { AttachmentIndex } from './AttachmentIndex';
import { getDirectoryPath, getExtension, normalizePath } from './entryPath';

const HIDDEN_PATH = /(?:^|\/)(?:\.|__MACOSX(?:\/|$)|(?:Thumbs\.db|desktop\.ini)$)/i;
/** Bounds the work of resolving a path's ancestors, which is quadratic in its length. */
const MAX_PATH_LENGTH = 1024;

/** Sorts an archive's entries into notes and attachments. Images are staged as they arrive. */
export class ArchiveContents {
  readonly textFiles: TextFile[] = [];
  readonly keepFiles: KeepFile[] = [];
  readonly attachments: AttachmentIndex;
  private readonly directoryPaths = new Set<string>();
  private readonly parentPaths = new Set<string>();

  constructor(private readonly context: ImportContext) {
    this.attachments = new AttachmentIndex(context);
  }

  async addEntry(entry: ArchiveEntry): Promise<void> {
    // Decoded leniently here, so that a warning can name an entry whose name is not UTF-8.
    const path = normalizePath(new TextDecoder().decode(entry.nameBytes));
    if (path === '' || HIDDEN_PATH.test(path)) return;
    if (path.length > MAX_PATH_LENGTH) return this.attachments.addSkippedFile(path, 'longPath');
    this.parentPaths.add(getDirectoryPath(path));
    try {
      await decodeText(entry.nameBytes, this.context.slicer);
      const skipReason = await this.readEntry(entry, path);
      if (skipReason !== null) this.attachments.addSkippedFile(path, skipReason);
    } catch (error) {
      if (!(error instanceof InvalidUtf8Error)) throw error;
      this.attachments.addSkippedFile(path, 'notUtf8');
    }
    assertNodeCount(this.textFiles.length + this.keepFiles.length);
  }

  listEmptyDirectories(): string[] {
    return Array.from(this.directoryPaths).filter((path) => !this.parentPaths.has(path));
  }

  /** Returns the reason why the entry is skipped, or null. */
  private async readEntry(entry: ArchiveEntry, path: string): Promise<ImportWarningKind | null> {
    if (entry.type === 'directory') {
      this.directoryPaths.add(path);
      return null;
    }
    const extension = getExtension(path);
    const isImage = isImageType(extension);
    const isSupported = isImage || extension === 'json' || isTextFileName(path);
    if (entry.type !== 'file' || !isSupported) return 'unsupportedFile';
    if (entry.sizeBytes > (isImage ? MAX_IMAGE_BYTES : MAX_TEXT_BYTES)) return 'oversizedFile';

    const bytes = await entry.readBytes();
    if (bytes === null || (isImage && bytes.length === 0)) return 'damagedFile';
    if (isImage) {
      this.attachments.addImage(path, this.context.stageImage(bytes));
      return null;
    }
    const text = await decodeText(bytes, this.context.slicer);
    if (extension === 'json') return this.addJsonFile(path, text);
    this.textFiles.push(parseTextFile(path, text, entry.modifiedAt));
    return null;
  }

  private addJsonFile(path: string, text: string): ImportWarningKind | null {
    const json = parseJson(text);
    if (json === undefined) return 'damagedFile';
    if (!isKeepNoteSource(text)) return 'unsupportedFile';
    const note = keepNoteSchema.safeParse(json).data;
    if (note === undefined) return 'damagedNote';
    this.keepFiles.push({ path, note });
    return null;
  }
}
