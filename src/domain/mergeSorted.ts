export type Comparator<Item> = (left: Item, right: Item) => number;

function findInsertionIndex<Item>(
  items: readonly Item[],
  item: Item,
  startIndex: number,
  compareItems: Comparator<Item>,
): number {
  let lowIndex = startIndex;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareItems(items[middleIndex] as Item, item) <= 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Adds unsorted newItems to sortedItems, with O(log n) comparisons for each new item. */
export function mergeSorted<Item>(
  sortedItems: readonly Item[],
  newItems: readonly Item[],
  compareItems: Comparator<Item>,
): Item[] {
  const mergedItems: Item[] = [];
  let copiedCount = 0;
  for (const item of [...newItems].sort(compareItems)) {
    const insertionIndex = findInsertionIndex(sortedItems, item, copiedCount, compareItems);
    for (; copiedCount < insertionIndex; copiedCount += 1) {
      mergedItems.push(sortedItems[copiedCount] as Item);
    }
    mergedItems.push(item);
  }
  return mergedItems.concat(sortedItems.slice(copiedCount));
}
