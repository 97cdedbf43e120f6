import type { Notebook } from '../notebook';
import type { TimeSlicer } from '../timeSlicer';
import { listCandidates } from './entryBlock';
import { includesAllTerms } from './foldText';
import { getFoldedBody, type SearchEntry } from './searchEntry';
import { createFilterPredicate, type SearchFilters } from './searchFilters';
import type { SearchIndex } from './searchIndex';
import { hashTrigrams } from './trigramFilter';

export const FIRST_PAGE_SIZE = 20;

// The clock is read after this much text, not after each entry, where it would dominate the scan.
const CHARACTERS_PER_DEADLINE_CHECK = 32_000;
const STEP_COST_IN_CHARACTERS = 64;

export interface SearchRequest {
  /** From parseSearchTerms. Each must occur in the title or the body. */
  readonly terms: readonly string[];
  readonly filters: SearchFilters;
  readonly slicer: TimeSlicer;
  /** Called once FIRST_PAGE_SIZE results exist. They are the start of the final result. */
  readonly onFirstPage: (results: readonly SearchEntry[]) => void;
}

export function isTitleMatch(entry: SearchEntry, terms: readonly string[]): boolean {
  return includesAllTerms(entry.foldedTitle, terms);
}

function isTextMatch(entry: SearchEntry, terms: readonly string[]): boolean {
  return terms.every(
    (term) => entry.foldedTitle.includes(term) || getFoldedBody(entry).includes(term),
  );
}

/** Title matches come first; within each group, the most recently modified. */
export async function searchNodes(
  notebook: Notebook,
  searchIndex: SearchIndex,
  { terms, filters, slicer, onFirstPage }: SearchRequest,
): Promise<SearchEntry[]> {
  const blocks = await searchIndex.getBlocks();
  const passesFilters = await createFilterPredicate(notebook, filters, slicer);
  const trigramHashes = terms.flatMap(hashTrigrams);
  const results: SearchEntry[] = [];
  const bodyCandidates: SearchEntry[] = [];
  let scannedLength = 0;

  /** Returns whether the entry completed the first page. */
  function addResult(entry: SearchEntry): boolean {
    if (passesFilters !== null && !passesFilters(entry.node)) return false;
    results.push(entry);
    if (results.length !== FIRST_PAGE_SIZE) return false;
    onFirstPage([...results]);
    return true;
  }

  function isSliceOverAfter(textLength: number): boolean {
    scannedLength += STEP_COST_IN_CHARACTERS + textLength;
    if (scannedLength < CHARACTERS_PER_DEADLINE_CHECK) return false;
    scannedLength = 0;
    return slicer.isSliceOver();
  }

  for (const block of blocks) {
    for (const entry of listCandidates(block, trigramHashes)) {
      if (!isTitleMatch(entry, terms)) bodyCandidates.push(entry);
      else if (addResult(entry)) await slicer.yieldToUi();
      if (isSliceOverAfter(entry.node.body.length)) await slicer.yieldToUi();
    }
    if (isSliceOverAfter(0)) await slicer.yieldToUi();
  }
  for (const entry of bodyCandidates) {
    if (isTextMatch(entry, terms) && addResult(entry)) await slicer.yieldToUi();
    if (isSliceOverAfter(entry.node.body.length)) await slicer.yieldToUi();
  }
  return results;
}
