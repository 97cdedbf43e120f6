import type { TimeSlicer } from '../timeSlicer';
import { getFoldedBody, type SearchEntry } from './searchEntry';
import {
  addTextToFilter,
  createTrigramFilter,
  getCandidateMask,
  TEXTS_PER_FILTER,
  type TrigramFilter,
} from './trigramFilter';

/** Consecutive entries that share a filter, in which an entry's index is its bit. */
export interface EntryBlock {
  readonly entries: readonly SearchEntry[];
  /** Null until buildFilter finishes. A search is slower without it, but as correct. */
  filter: TrigramFilter | null;
}

/** Reuses each previous block whose entries are still consecutive, so an edit costs one filter. */
export async function splitIntoBlocks(
  entries: readonly SearchEntry[],
  previousBlocks: readonly EntryBlock[],
  slicer: TimeSlicer,
): Promise<EntryBlock[]> {
  const blocksByFirstEntry = new Map(previousBlocks.map((block) => [block.entries[0], block]));

  function findReusableBlock(startIndex: number): EntryBlock | null {
    const block = blocksByFirstEntry.get(entries[startIndex]);
    if (block === undefined) return null;
    const isUnchanged = block.entries.every(
      (entry, offset) => entry === entries[startIndex + offset],
    );
    return isUnchanged ? block : null;
  }

  function createBlock(startIndex: number): EntryBlock {
    const maxEndIndex = Math.min(entries.length, startIndex + TEXTS_PER_FILTER);
    let endIndex = startIndex + 1;
    while (endIndex < maxEndIndex && findReusableBlock(endIndex) === null) endIndex += 1;
    return { entries: entries.slice(startIndex, endIndex), filter: null };
  }

  const blocks: EntryBlock[] = [];
  let startIndex = 0;
  while (startIndex < entries.length) {
    const block = findReusableBlock(startIndex) ?? createBlock(startIndex);
    blocks.push(block);
    startIndex += block.entries.length;
    if (slicer.isSliceOver()) await slicer.yieldToUi();
  }
  return blocks;
}

export async function buildFilter(block: EntryBlock, slicer: TimeSlicer): Promise<void> {
  const filter = createTrigramFilter(
    block.entries.reduce((sum, { node }) => sum + node.title.length + node.body.length, 0),
  );
  for (const [index, entry] of block.entries.entries()) {
    const text = `${entry.foldedTitle} ${getFoldedBody(entry)}`;
    await addTextToFilter(filter, text, 1 << index, slicer);
  }
  block.filter = filter;
}

/** The entries that may contain all the trigrams, in their order. */
export function listCandidates(
  { entries, filter }: EntryBlock,
  trigramHashes: readonly number[],
): readonly SearchEntry[] {
  if (filter === null || trigramHashes.length === 0) return entries;
  const candidates: SearchEntry[] = [];
  let mask = getCandidateMask(filter, trigramHashes);
  while (mask !== 0) {
    const highestBitIndex = 31 - Math.clz32(mask);
    candidates.push(entries[highestBitIndex] as SearchEntry);
    mask ^= 1 << highestBitIndex;
  }
  return candidates.reverse();
}
