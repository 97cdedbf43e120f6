import { compareByRecency } from '../childOrder';
import { maskCheckboxPrefixes } from '../listLine';
import { getDisplayTitle } from '../nodePreview';
import type { Notebook } from '../notebook';
import { mergeInSlices, sortInSlices } from '../sortInSlices';
import { forEachInSlices, type TimeSlicer } from '../timeSlicer';
import type { TreeNode } from '../treeNode';
import { foldText } from './foldText';
import {
  addTextToFilter,
  createTrigramFilter,
  getCandidateMask,
  hashTrigrams,
  TEXTS_PER_FILTER,
  type TrigramFilter,
} from './trigramFilter';

export interface SearchEntry {
  readonly node: TreeNode;
  readonly foldedTitle: string;
  /** Null until a search first needs it. */
  foldedBody: string | null;
  /** Null until buildFilters reaches this entry. A search is slower without it, but as correct. */
  filterIndex: number | null;
  filterBit: number;
}

export interface SearchIndex {
  /** An entry for every node, most recently modified first. */
  getEntries: () => Promise<readonly SearchEntry[]>;
  buildFilters: (slicer: TimeSlicer) => Promise<void>;
  /** By filterIndex, the filterBit of each entry that may contain all the terms. */
  getCandidateMasks: (terms: readonly string[]) => number[];
}

export function getFoldedBody(entry: SearchEntry): string {
  entry.foldedBody ??= foldText(
    entry.node.isList ? maskCheckboxPrefixes(entry.node.body) : entry.node.body,
  );
  return entry.foldedBody;
}

/** The index updates on demand, with its own slicer, so a cancelled search loses no indexing work. */
export function createSearchIndex(notebook: Notebook, createSlicer: () => TimeSlicer): SearchIndex {
  const { nodesById } = notebook.tree;
  const indexedNodes = new Set<TreeNode>();
  const filters: TrigramFilter[] = [];
  let entries: readonly SearchEntry[] = [];
  let indexedRevision = -1;
  let runningUpdate: Promise<void> | null = null;

  async function updateEntries(): Promise<void> {
    const slicer = createSlicer();
    const { revision } = notebook;
    const unchangedEntries: SearchEntry[] = [];
    await forEachInSlices(entries, slicer, (entry) => {
      if (nodesById.get(entry.node.id) === entry.node) unchangedEntries.push(entry);
      else indexedNodes.delete(entry.node);
    });

    const newEntries: SearchEntry[] = [];
    await forEachInSlices(nodesById.values(), slicer, (node) => {
      if (indexedNodes.has(node)) return;
      indexedNodes.add(node);
      newEntries.push({
        node,
        foldedTitle: foldText(getDisplayTitle(node)),
        foldedBody: null,
        filterIndex: null,
        filterBit: 0,
      });
    });

    const sortedEntries = await sortInSlices(newEntries, compareByRecency, slicer);
    entries = await mergeInSlices(sortedEntries, unchangedEntries, compareByRecency, slicer);
    indexedRevision = revision;
    runningUpdate = null;
  }

  async function getEntries(): Promise<readonly SearchEntry[]> {
    while (indexedRevision !== notebook.revision) {
      runningUpdate ??= updateEntries();
      await runningUpdate;
    }
    return entries;
  }

  async function buildFilter(group: readonly SearchEntry[], slicer: TimeSlicer): Promise<void> {
    const textLength = group.reduce(
      (sum, { node }) => sum + node.title.length + node.body.length,
      0,
    );
    const filter = createTrigramFilter(textLength);
    const filterIndex = filters.length;
    filters.push(filter);
    for (const [bitIndex, entry] of group.entries()) {
      entry.filterIndex = filterIndex;
      entry.filterBit = 1 << bitIndex;
      addTextToFilter(filter, entry.foldedTitle, entry.filterBit);
      addTextToFilter(filter, getFoldedBody(entry), entry.filterBit);
      if (slicer.isSliceOver()) await slicer.yieldToUi();
    }
  }

  async function buildFilters(slicer: TimeSlicer): Promise<void> {
    const newEntries = (await getEntries()).filter((entry) => entry.filterIndex === null);
    for (let startIndex = 0; startIndex < newEntries.length; startIndex += TEXTS_PER_FILTER) {
      await buildFilter(newEntries.slice(startIndex, startIndex + TEXTS_PER_FILTER), slicer);
    }
  }

  function getCandidateMasks(terms: readonly string[]): number[] {
    const hashes = terms.flatMap(hashTrigrams);
    return filters.map((filter) => getCandidateMask(filter, hashes));
  }

  return { getEntries, buildFilters, getCandidateMasks };
}
