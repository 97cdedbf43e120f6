import type { DeletedEntry } from './deletedBranch';
import { groupByKey } from './groupByKey';
import type { StoredRecords } from './notebook';
import type { TreeNode } from './treeNode';

/** Moves a node to the top level when its parent is missing, is not a folder or closes a cycle. */
function repairHierarchy(nodes: readonly TreeNode[]): TreeNode[] {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  const checkedIds = new Set<string>();

  for (const startNode of nodesById.values()) {
    const pathIds = new Set<string>();
    let node = startNode;
    while (node.parentId !== null && !checkedIds.has(node.id)) {
      checkedIds.add(node.id);
      pathIds.add(node.id);
      const parent = nodesById.get(node.parentId);
      if (parent?.kind !== 'folder' || pathIds.has(parent.id)) {
        nodesById.set(node.id, { ...node, parentId: null });
        break;
      }
      node = parent;
    }
  }
  return [...nodesById.values()];
}

/** Splits a branch with missing entries into one complete branch for each remaining subtree. */
function repairDeletedBranch(entries: readonly DeletedEntry[]): DeletedEntry[] {
  const entriesByNodeId = new Map(entries.map((entry) => [entry.node.id, entry]));
  const entriesByParentId = groupByKey(entriesByNodeId.values(), (entry) => entry.node.parentId);
  const repairedEntries = [...entriesByNodeId.values()]
    .filter(({ node }) => node.parentId === null || !entriesByNodeId.has(node.parentId))
    .map((entry, index) => ({
      ...entry,
      branchId: `${entry.branchId}-${index}`,
      rootId: entry.node.id,
    }));

  // An array iterator also visits the entries that are appended during the iteration.
  for (const { branchId, rootId, node } of repairedEntries) {
    for (const child of entriesByParentId.get(node.id) ?? []) {
      repairedEntries.push({ ...child, branchId, rootId });
    }
  }
  return repairedEntries;
}

/** Makes the readable part of a damaged database consistent. Of duplicate records, the last wins. */
export function repairRecords(records: StoredRecords): StoredRecords {
  const nodes = repairHierarchy(records.nodes);
  const nodeIds = new Set(nodes.map((node) => node.id));
  const keywordIds = new Set(records.keywords.map((keyword) => keyword.id));
  const entryGroups = groupByKey(records.deletedBranches, (entry) => entry.branchId);
  return {
    nodes,
    keywords: records.keywords,
    nodeKeywords: records.nodeKeywords.filter(
      (link) => nodeIds.has(link.nodeId) && keywordIds.has(link.keywordId),
    ),
    deletedBranches: [...entryGroups.values()].flatMap(repairDeletedBranch),
  };
}
