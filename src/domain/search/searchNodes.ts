import type { Notebook } from '../notebook';
import type { TimeSlicer } from '../timeSlicer';
import { includesAllTerms } from './foldText';
import { createFilterPredicate, type SearchFilters } from './searchFilters';
import { getFoldedBody, type SearchEntry, type SearchIndex } from './searchIndex';

export const FIRST_PAGE_SIZE = 20;

// The clock is read after this much text, not after each entry, where it would dominate the scan.
const CHARACTERS_PER_DEADLINE_CHECK = 32_000;
const ENTRY_COST_IN_CHARACTERS = 64;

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

function isBodyMatch(entry: SearchEntry, terms: readonly string[]): boolean {
  let needsBody = false;
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index] as string;
    if (entry.foldedTitle.includes(term)) continue;
    if (!getFoldedBody(entry).includes(term)) return false;
    needsBody = true;
  }
  return needsBody;
}

/** Title matches come first; within each group, the most recently modified. */
export async function searchNodes(
  notebook: Notebook,
  searchIndex: SearchIndex,
  { terms, filters, slicer, onFirstPage }: SearchRequest,
): Promise<SearchEntry[]> {
  const entries = await searchIndex.getEntries();
  const passesFilters = await createFilterPredicate(notebook, filters, slicer);
  const results: SearchEntry[] = [];
  let scannedLength = 0;

  for (const isMatch of [isTitleMatch, isBodyMatch]) {
    for (let index = 0; index < entries.length; index += 1) {
      const entry = entries[index] as SearchEntry;
      if (isMatch(entry, terms) && (passesFilters === null || passesFilters(entry.node))) {
        results.push(entry);
        if (results.length === FIRST_PAGE_SIZE) onFirstPage([...results]);
      }
      scannedLength += ENTRY_COST_IN_CHARACTERS + entry.node.body.length;
      if (scannedLength < CHARACTERS_PER_DEADLINE_CHECK) continue;
      scannedLength = 0;
      if (slicer.isSliceOver()) await slicer.yieldToUi();
    }
  }
  return results;
}
