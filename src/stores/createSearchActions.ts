import type { Notebook } from '../domain/notebook';
import type { SearchEntry } from '../domain/search/searchEntry';
import { createSearchIndex, type SearchIndex } from '../domain/search/searchIndex';
import { searchNodes, type SearchRequest } from '../domain/search/searchNodes';
import type { TimeSlicer } from '../domain/timeSlicer';
import type { CoreStores } from './createCoreStores';

export interface SearchActions {
  runSearch: (request: SearchRequest) => Promise<SearchEntry[]>;
  /** Builds the index ahead of the first keystroke. */
  prepareIndex: (slicer: TimeSlicer) => Promise<void>;
}

export function createSearchActions({ tree, createSlicer }: CoreStores): SearchActions {
  const indexesByNotebook = new WeakMap<Notebook, SearchIndex>();

  function getSearchIndex(): SearchIndex {
    const { notebook } = tree.getState();
    const searchIndex =
      indexesByNotebook.get(notebook) ?? createSearchIndex(notebook, createSlicer);
    indexesByNotebook.set(notebook, searchIndex);
    return searchIndex;
  }

  return {
    runSearch: (request) => searchNodes(tree.getState().notebook, getSearchIndex(), request),
    prepareIndex: (slicer) => getSearchIndex().buildFilters(slicer),
  };
}
