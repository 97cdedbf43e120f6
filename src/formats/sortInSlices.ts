import type { TimeSlicer } from '../domain/timeSlicer';

/** The most items that the native sort handles within a slice, without a JIT. */
const RUN_LENGTH = 1024;

type Comparator<Item> = (first: Item, second: Item) => number;

async function mergeRuns<Item extends object>(
  left: readonly Item[],
  right: readonly Item[],
  slicer: TimeSlicer,
  compareItems: Comparator<Item>,
): Promise<Item[]> {
  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  for (;;) {
    const leftItem = left[leftIndex];
    const rightItem = right[rightIndex];
    if (leftItem === undefined || rightItem === undefined) {
      return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
    }
    if (compareItems(leftItem, rightItem) <= 0) {
      merged.push(leftItem);
      leftIndex += 1;
    } else {
      merged.push(rightItem);
      rightIndex += 1;
    }
    if (merged.length % RUN_LENGTH === 0 && slicer.isSliceOver()) await slicer.yieldToUi();
  }
}

/** A stable merge sort that yields. It returns a new array. */
export async function sortInSlices<Item extends object>(
  items: readonly Item[],
  slicer: TimeSlicer,
  compareItems: Comparator<Item>,
): Promise<Item[]> {
  if (slicer.isSliceOver()) await slicer.yieldToUi();
  if (items.length <= RUN_LENGTH) return items.slice().sort(compareItems);
  const middleIndex = Math.floor(items.length / 2);
  const left = await sortInSlices(items.slice(0, middleIndex), slicer, compareItems);
  const right = await sortInSlices(items.slice(middleIndex), slicer, compareItems);
  return mergeRuns(left, right, slicer, compareItems);
}
