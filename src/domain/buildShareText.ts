import { iterateOutline } from './iterateOutline';
import { formatListLine, parseListLine } from './listLine';
import type { NodeTree } from './nodeTree';
import type { ShareOptions } from './settings';
import type { TimeSlicer } from './timeSlicer';
import type { TreeNode } from './treeNode';

const INDENT = '    ';
// Without a cap, the text of a deep chain would grow quadratically.
const MAX_INDENT_DEPTH = 8;
const SEPARATORS = { blankLine: '\n\n', dashes: '\n----------\n' } as const;

export interface ShareText {
  readonly text: string;
  readonly nodeCount: number;
}

function getBodyLines({ body, isList }: TreeNode, { includeCheckmarks }: ShareOptions): string[] {
  if (body.trim() === '') return [];
  const lines = body.trimEnd().split('\n');
  if (!isList) return lines;
  return lines
    .map(parseListLine)
    .filter((line) => line.text.trim() !== '')
    .map((line) => (includeCheckmarks ? formatListLine(line) : line.text));
}

function formatSection(node: TreeNode, depth: number, options: ShareOptions): string {
  const titleLines = options.includeTitles && node.title.trim() !== '' ? [node.title] : [];
  const indent = options.indentByDepth ? INDENT.repeat(Math.min(depth, MAX_INDENT_DEPTH)) : '';
  return titleLines
    .concat(getBodyLines(node, options))
    .map((line) => (line === '' ? line : indent + line))
    .join('\n');
}

export async function buildShareText(
  tree: NodeTree,
  nodeIds: readonly string[],
  options: ShareOptions,
  slicer: TimeSlicer,
): Promise<ShareText> {
  const sections: string[] = [];
  for (const { node, depth } of iterateOutline(tree, nodeIds, () => options.includeSubnotes)) {
    const section = formatSection(node, depth, options);
    if (section !== '') sections.push(section);
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
  return { text: sections.join(SEPARATORS[options.separator]), nodeCount: sections.length };
}
