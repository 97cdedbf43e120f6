/**
 * Splits long work into slices so that the UI can render between them:
 * `if (slicer.isSliceOver()) await slicer.yieldToUi();`
 */
export interface TimeSlicer {
  isSliceOver: () => boolean;
  /** Starts the next slice. Rejects with OperationCancelledError once the work is cancelled. */
  yieldToUi: () => Promise<void>;
}

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export class OperationCancelledError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal');
  }
}

const ITEMS_PER_DEADLINE_CHECK = 32;

/** For callbacks that take microseconds, where reading the clock per item would dominate. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  slicer: TimeSlicer,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    visitItem(item, index);
    index += 1;
    if (index % ITEMS_PER_DEADLINE_CHECK === 0 && slicer.isSliceOver()) await slicer.yieldToUi();
  }
}

export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  slicer: TimeSlicer,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, slicer, (item, index) => results.push(mapItem(item, index)));
  return results;
}
