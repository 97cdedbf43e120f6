import { buildParsedNotebook } from '../drafts/buildParsedNotebook';
import { createKeepDrafts } from '../keep/createKeepDrafts';
import { indexTakeout } from '../keep/indexTakeout';
import { createMarkdownDrafts } from '../markdown/createMarkdownDrafts';
import type { ImportContext, ParsedNotebook } from '../readerTypes';
import { ArchiveContents } from './ArchiveContents';
import type { EntryVisitor } from './ArchiveEntry';

/** Notes are recognized by content, never by directory name, which Takeout translates. */
export async function readArchive(
  context: ImportContext,
  forEachEntry: (context: ImportContext, visitEntry: EntryVisitor) => Promise<void>,
): Promise<ParsedNotebook> {
  const contents = new ArchiveContents(context);
  await forEachEntry(context, (entry) => contents.addEntry(entry));

  const { keepFiles, attachments } = contents;
  const takeout = await indexTakeout(keepFiles, context);
  const keepDrafts = await createKeepDrafts(keepFiles, attachments, context);
  const markdownDrafts = await createMarkdownDrafts(
    await takeout.removeLabelList(contents.textFiles),
    contents.listEmptyDirectories(),
    attachments,
    context,
  );
  await attachments.reportSkippedFiles(takeout.isRedundantHtml);
  const format = keepFiles.length > 0 ? 'keep' : 'markdown';
  return buildParsedNotebook(format, keepDrafts.concat(markdownDrafts), context);
}
