import type { Notebook } from '../notebook';
import type { TimeSlicer } from '../timeSlicer';
import { includesAllTerms } from './foldText';
import { createFilterPredicate, type SearchFilters } from './searchFilters';
import { getFoldedBody, type SearchEntry, type SearchIndex } from './searchIndex';

export const FIRST_PAGE_SIZE = 20;

// The clock is read after this much text, not after each entry, where it would dominate the scan.
const CHARACTERS_PER_DEADLINE_CHECK = 32_000;
const ENTRY_COST_IN_CHARACTERS = 64;
const SKIPPED_ENTRIES_PER_DEADLINE_CHECK = 1024;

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
  const entries = await searchIndex.getEntries();
  const passesFilters = await createFilterPredicate(notebook, filters, slicer);
  const candidateMasks = searchIndex.getCandidateMasks(terms);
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

  function isSliceOverAfter(entry: SearchEntry): boolean {
    scannedLength += ENTRY_COST_IN_CHARACTERS + entry.node.body.length;
    if (scannedLength < CHARACTERS_PER_DEADLINE_CHECK) return false;
    scannedLength = 0;
    return slicer.isSliceOver();
  }

  for (let index = 0; index < entries.length; index += 1) {
    if (index % SKIPPED_ENTRIES_PER_DEADLINE_CHECK === 0 && slicer.isSliceOver()) {
      await slicer.yieldToUi();
    }
    const entry = entries[index] as SearchEntry;
    // A filter that was built after this search started has no mask.
    const mask = entry.filterIndex === null ? undefined : candidateMasks[entry.filterIndex];
    if (mask !== undefined && (mask & entry.filterBit) === 0) {
      continue;
    }
    const matchesTitle = isTitleMatch(entry, terms);
    if (!matchesTitle) bodyCandidates.push(entry);
    if ((matchesTitle && addResult(entry)) || isSliceOverAfter(entry)) await slicer.yieldToUi();
  }
  for (const entry of bodyCandidates) {
    if ((isTextMatch(entry, terms) && addResult(entry)) || isSliceOverAfter(entry)) {
      await slicer.yieldToUi();
    }
  }
  return results;
}
