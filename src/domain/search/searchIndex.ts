import { compareByRecency } from '../childOrder';
import type { Notebook } from '../notebook';
import { mergeInSlices, sortInSlices } from '../sortInSlices';
import { forEachInSlices, type TimeSlicer } from '../timeSlicer';
import type { TreeNode } from '../treeNode';
import { buildFilter, splitIntoBlocks, type EntryBlock } from './entryBlock';
import { createSearchEntry, type SearchEntry } from './searchEntry';

export interface SearchIndex {
  /** The blocks hold an entry for every node, most recently modified first. */
  getBlocks: () => Promise<readonly EntryBlock[]>;
  buildFilters: (slicer: TimeSlicer) => Promise<void>;
}

/** The index updates on demand, with its own slicer, so a cancelled search loses no indexing work. */
export function createSearchIndex(notebook: Notebook, createSlicer: () => TimeSlicer): SearchIndex {
  const indexedNodes = new Set<TreeNode>();
  let entries: readonly SearchEntry[] = [];
  let blocks: readonly EntryBlock[] = [];
  let indexedRevision = -1;
  let runningUpdate: Promise<void> | null = null;

  async function updateEntries(): Promise<void> {
    const slicer = createSlicer();
    const { revision } = notebook;
    const { nodesById } = notebook.tree;
    const unchangedEntries: SearchEntry[] = [];
    await forEachInSlices(entries, slicer, (entry) => {
      if (nodesById.get(entry.node.id) === entry.node) unchangedEntries.push(entry);
      else indexedNodes.delete(entry.node);
    });

    const newEntries: SearchEntry[] = [];
    await forEachInSlices(nodesById.values(), slicer, (node) => {
      if (indexedNodes.has(node)) return;
      indexedNodes.add(node);
      newEntries.push(createSearchEntry(node));
    });

    const sortedEntries = await sortInSlices(newEntries, compareByRecency, slicer);
    entries = await mergeInSlices(sortedEntries, unchangedEntries, compareByRecency, slicer);
    blocks = await splitIntoBlocks(entries, blocks, slicer);
    indexedRevision = revision;
    runningUpdate = null;
  }

  async function getBlocks(): Promise<readonly EntryBlock[]> {
    while (indexedRevision !== notebook.revision) {
      runningUpdate ??= updateEntries();
      await runningUpdate;
    }
    return blocks;
  }

  async function buildFilters(slicer: TimeSlicer): Promise<void> {
    for (const block of await getBlocks()) {
      if (block.filter === null) await buildFilter(block, slicer);
    }
  }

  return { getBlocks, buildFilters };
}
