import type { Comparator } from './mergeSorted';
import type { TimeSlicer } from './timeSlicer';

const RUN_LENGTH = 256;

export async function mergeInSlices<Item>(
  leftItems: readonly Item[],
  rightItems: readonly Item[],
  compareItems: Comparator<Item>,
  slicer: TimeSlicer,
): Promise<Item[]> {
  const mergedItems: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < leftItems.length && rightIndex < rightItems.length) {
    const leftItem = leftItems[leftIndex] as Item;
    const rightItem = rightItems[rightIndex] as Item;
    if (compareItems(leftItem, rightItem) <= 0) {
      mergedItems.push(leftItem);
      leftIndex += 1;
    } else {
      mergedItems.push(rightItem);
      rightIndex += 1;
    }
    if (mergedItems.length % RUN_LENGTH === 0 && slicer.isSliceOver()) await slicer.yieldToUi();
  }
  return mergedItems.concat(leftItems.slice(leftIndex), rightItems.slice(rightIndex));
}

/** A merge sort that yields to the UI, which Array.prototype.sort cannot do. */
export async function sortInSlices<Item>(
  items: readonly Item[],
  compareItems: Comparator<Item>,
  slicer: TimeSlicer,
): Promise<Item[]> {
  if (slicer.isSliceOver()) await slicer.yieldToUi();
  if (items.length <= RUN_LENGTH) return [...items].sort(compareItems);
  const middleIndex = Math.floor(items.length / 2);
  const leftItems = await sortInSlices(items.slice(0, middleIndex), compareItems, slicer);
  const rightItems = await sortInSlices(items.slice(middleIndex), compareItems, slicer);
  return mergeInSlices(leftItems, rightItems, compareItems, slicer);
}
