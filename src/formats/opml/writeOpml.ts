import { FORMAT_LABELS } from '../../strings/formatStrings';
import type { ExportRequest, ExportResult } from '../exportTypes';
import { stringifyPrintableJson } from '../io/stringifyPrintableJson';
import { TextWriter } from '../io/TextWriter';
import { walkRecords, type VisitedNode } from '../walkRecords';
import {
  CHECKLIST_ATTRIBUTE,
  EXACT_TEXT_ATTRIBUTE,
  FOLDER_ATTRIBUTE,
  MODIFIED_ATTRIBUTE,
  NAMESPACE_ATTRIBUTE,
  NAMESPACE_URI,
  type ExactText,
} from './opmlExtension';

/** Unbounded indentation would make the file's size quadratic in the depth of the tree. */
const MAX_INDENT_DEPTH = 20;
const INVALID_XML_CHARACTER = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

// XML parsers turn a literal tab or line break in an attribute into a space.
const ATTRIBUTE_ESCAPES: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

function escapeAttribute(value: string): string {
  return value
    .replace(INVALID_XML_CHARACTER, '\ufffd')
    .replace(/[&<>"\t\n\r]/g, (character) => ATTRIBUTE_ESCAPES[character] ?? character);
}

function isValidXmlText(text: string): boolean {
  return text.search(INVALID_XML_CHARACTER) === -1;
}

function isValidCategory(name: string): boolean {
  return isValidXmlText(name) && !name.includes(',') && !name.startsWith('/');
}

function formatExactText({ node, keywordNames }: VisitedNode): string {
  const exactText: ExactText = {};
  if (!isValidXmlText(node.title)) exactText.title = node.title;
  if (!isValidXmlText(node.body)) exactText.body = node.body;
  if (!keywordNames.every(isValidCategory)) exactText.keywordNames = [...keywordNames];
  return Object.keys(exactText).length > 0 ? stringifyPrintableJson(exactText) : '';
}

function formatAttributes(visited: VisitedNode): string {
  const { node } = visited;
  const attributes = {
    text: node.title,
    _note: node.body,
    category: visited.keywordNames.join(','),
    created: new Date(node.createdAt).toUTCString(),
    [MODIFIED_ATTRIBUTE]: node.modifiedAt,
    [FOLDER_ATTRIBUTE]: node.kind === 'folder' ? 'true' : '',
    [CHECKLIST_ATTRIBUTE]: node.isList ? 'true' : '',
    [EXACT_TEXT_ATTRIBUTE]: formatExactText(visited),
  };
  return Object.entries(attributes)
    .filter(([name, value]) => name === 'text' || value !== '')
    .map(([name, value]) => `${name}="${escapeAttribute(value)}"`)
    .join(' ');
}

function formatIndentation(depth: number): string {
  return '\t'.repeat(2 + Math.min(depth, MAX_INDENT_DEPTH));
}

/** OPML holds no images, so none is opened and none counts as missing. */
export async function writeOpml(request: ExportRequest): Promise<ExportResult> {
  const output = new TextWriter(request.writer);
  let openOutlineCount = 0;

  async function closeOutlines(remainingCount: number): Promise<void> {
    while (openOutlineCount > remainingCount) {
      openOutlineCount -= 1;
      output.writeText(`${formatIndentation(openOutlineCount)}</outline>\n`);
      if (request.slicer.isSliceOver()) await request.slicer.yieldToUi();
    }
  }

  output.writeText(
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
      `<opml version="2.0" ${NAMESPACE_ATTRIBUTE}="${NAMESPACE_URI}">\n\t<head>\n` +
      `\t\t<title>${FORMAT_LABELS.outlineTitle}</title>\n` +
      `\t\t<dateCreated>${new Date(request.exportedAt).toUTCString()}</dateCreated>\n` +
      '\t</head>\n\t<body>\n',
  );
  await walkRecords(request, async (visited) => {
    await closeOutlines(visited.depth);
    const tag = `<outline ${formatAttributes(visited)}${visited.hasChildren ? '' : '/'}>`;
    output.writeText(`${formatIndentation(visited.depth)}${tag}\n`);
    if (visited.hasChildren) openOutlineCount += 1;
  });
  await closeOutlines(0);
  output.writeText('\t</body>\n</opml>\n');
  output.flushBuffer();
  return { missingImageCount: 0 };
}
