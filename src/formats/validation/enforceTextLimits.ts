import { splitBody, takeTextPart } from '../../domain/splitBody';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type TreeNode } from '../../domain/treeNode';
import { formatPartTitle } from '../formatPartTitle';
import type { ImportContext } from '../readerTypes';

function moveTitleOverflow(node: TreeNode): TreeNode {
  const title = takeTextPart(node.title, 0, MAX_TITLE_LENGTH);
  const overflow = node.title.slice(title.length);
  return { ...node, title, body: node.body === '' ? overflow : `${overflow}\n${node.body}` };
}

function splitNode(node: TreeNode, createId: () => string): TreeNode[] {
  const bodies = splitBody(node.body);
  return bodies.map((body, index) => {
    if (index === 0) return { ...node, body };
    return {
      ...node,
      id: createId(),
      kind: 'note',
      title: formatPartTitle(node.title, index + 1),
      body,
      position: node.position + index / bodies.length,
      imagePath: null,
    };
  });
}

/** Moves the excess of a title into the body, and the excess of a body into sibling notes. */
export async function enforceTextLimits(
  nodesById: ReadonlyMap<string, TreeNode>,
  { slicer, warningLog }: ImportContext,
): Promise<TreeNode[]> {
  let partCount = 0;
  function createPartId(): string {
    do partCount += 1;
    while (nodesById.has(`part-${partCount}`));
    return `part-${partCount}`;
  }

  const nodes: TreeNode[] = [];
  for (let node of nodesById.values()) {
    if (node.title.length > MAX_TITLE_LENGTH) {
      warningLog.addWarning('longTitle', node.title);
      node = moveTitleOverflow(node);
    }
    if (node.body.length > MAX_BODY_LENGTH) {
      warningLog.addWarning('longBody', node.title);
      for (const part of splitNode(node, createPartId)) nodes.push(part);
    } else {
      nodes.push(node);
    }
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
  return nodes;
}
