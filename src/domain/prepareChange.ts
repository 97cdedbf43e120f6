import { appendToGroup } from './appendToGroup';
import { compareByPosition, type NodeTree } from './nodeTree';
import {
  addKeywordLink,
  applyNotebookChange,
  countChangedNodes,
  removeKeywordLink,
  type Notebook,
  type NotebookChange,
} from './notebook';
import { sortInSlices } from './sortInSlices';
import { forEachInSlices, mapInSlices, type TimeSlicer } from './timeSlicer';
import type { FolderId, TreeNode } from './treeNode';

// A rebuild visits the whole notebook, so it is reserved for a change of comparable size.
export const MIN_REBUILD_NODE_COUNT = 1000;
const MIN_REBUILD_FRACTION = 0.1;

async function copyMap<Key, Value>(
  map: ReadonlyMap<Key, Value>,
  slicer: TimeSlicer,
): Promise<Map<Key, Value>> {
  const copy = new Map<Key, Value>();
  await forEachInSlices(map, slicer, (entry) => copy.set(entry[0], entry[1]));
  return copy;
}

async function buildChangedTree(
  { tree }: Notebook,
  { removed, saved }: NotebookChange,
  slicer: TimeSlicer,
): Promise<NodeTree> {
  const nodesById = await copyMap(tree.nodesById, slicer);
  await forEachInSlices(removed?.nodes ?? [], slicer, (node) => nodesById.delete(node.id));
  await forEachInSlices(saved?.nodes ?? [], slicer, (node) => nodesById.set(node.id, node));

  const childrenByParentId = new Map<FolderId, TreeNode[]>();
  await forEachInSlices(nodesById.values(), slicer, (node) =>
    appendToGroup(childrenByParentId, node.parentId, node),
  );
  const childIdsByParentId = new Map<FolderId, readonly string[]>();
  for (const [parentId, children] of childrenByParentId) {
    const sortedChildren = await sortInSlices(children, compareByPosition, slicer);
    childIdsByParentId.set(parentId, await mapInSlices(sortedChildren, slicer, ({ id }) => id));
  }
  return { nodesById, childIdsByParentId };
}

async function buildChangedLinks(
  notebook: Notebook,
  { removed, saved }: NotebookChange,
  slicer: TimeSlicer,
): Promise<Notebook['keywordIdsByNodeId']> {
  const keywordIdsByNodeId = await copyMap(notebook.keywordIdsByNodeId, slicer);
  await forEachInSlices(removed?.nodeKeywords ?? [], slicer, (link) =>
    removeKeywordLink(keywordIdsByNodeId, link),
  );
  await forEachInSlices(saved?.nodeKeywords ?? [], slicer, (link) =>
    addKeywordLink(keywordIdsByNodeId, link),
  );
  return keywordIdsByNodeId;
}

/**
 * Returns a function with the effect of applyNotebookChange, which is valid until the notebook next
 * changes. For a large change, new indexes are built in slices, and the function only swaps them in.
 */
export async function prepareChange(
  notebook: Notebook,
  change: NotebookChange,
  slicer: TimeSlicer,
): Promise<() => void> {
  const changedNodeCount = countChangedNodes(change);
  const isLarge =
    changedNodeCount >= MIN_REBUILD_NODE_COUNT &&
    changedNodeCount >= MIN_REBUILD_FRACTION * notebook.tree.nodesById.size;
  if (!isLarge) return () => applyNotebookChange(notebook, change);

  const tree = await buildChangedTree(notebook, change, slicer);
  const keywordIdsByNodeId = await buildChangedLinks(notebook, change, slicer);
  return () => {
    Object.assign(notebook.tree, tree);
    notebook.keywordIdsByNodeId = keywordIdsByNodeId;
    applyNotebookChange(notebook, {
      removed: { ...change.removed, nodes: [], nodeKeywords: [] },
      saved: { ...change.saved, nodes: [], nodeKeywords: [] },
    });
  };
}
