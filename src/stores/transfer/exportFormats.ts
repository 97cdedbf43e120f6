import { writeMarkdownArchive } from '../../formats/markdown/writeMarkdownArchive';
import { writeOpml } from '../../formats/opml/writeOpml';
import { writeExportFile } from '../../formats/treenotes/writeExportFile';

export const EXPORT_FORMATS = {
  treenotes: { extension: 'json', mimeType: 'application/json', writeFormat: writeExportFile },
  markdown: { extension: 'zip', mimeType: 'application/zip', writeFormat: writeMarkdownArchive },
  // With an XML type, Android's document providers would append ".xml" to the name.
  opml: { extension: 'opml', mimeType: 'application/octet-stream', writeFormat: writeOpml },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
