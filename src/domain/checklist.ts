import { compareByLocale } from './compareText';
import { formatListLine, parseListLine, type ListLine } from './listLine';
import { mergeSorted } from './mergeSorted';
import type { ListSort } from './treeNode';

export interface ChecklistItem extends ListLine {
  /** Identifies the item across edits. It is not stored. */
  readonly key: number;
  /** The stored form. An item that is not edited keeps its original line, prefix or not. */
  readonly line: string;
  /** The text before the current edit, so that a sorted row does not move while it is typed in. */
  readonly sortText: string;
}

export type Checklist = readonly ChecklistItem[];

export function parseChecklist(body: string): Checklist {
  if (body === '') return [];
  return body.split('\n').map((line, key) => {
    const { text, isChecked } = parseListLine(line);
    return { key, line, text, isChecked, sortText: text };
  });
}

export function formatChecklist(items: Checklist): string {
  return items.map((item) => item.line).join('\n');
}

function mapItemsByKey(items: Checklist): Map<number, ChecklistItem> {
  const itemsByKey = new Map<number, ChecklistItem>();
  for (const item of items) itemsByKey.set(item.key, item);
  return itemsByKey;
}

// Every mounted row looks up its item after each edit.
const itemMapsByChecklist = new WeakMap<Checklist, ReadonlyMap<number, ChecklistItem>>();

export function findItem(items: Checklist, key: number): ChecklistItem | undefined {
  const itemsByKey = itemMapsByChecklist.get(items) ?? mapItemsByKey(items);
  itemMapsByChecklist.set(items, itemsByKey);
  return itemsByKey.get(key);
}

function editItem(item: ChecklistItem, edit: Partial<ListLine>): ChecklistItem {
  const editedItem = { ...item, ...edit };
  return { ...editedItem, line: formatListLine(editedItem) };
}

function createItems(existingItems: Checklist, lines: readonly string[]): ChecklistItem[] {
  const firstKey = existingItems.reduce((maxKey, item) => Math.max(maxKey, item.key), -1) + 1;
  return lines.map((line, index) => {
    const listLine = parseListLine(line);
    return {
      ...listLine,
      key: firstKey + index,
      line: formatListLine(listLine),
      sortText: listLine.text,
    };
  });
}

export interface ChecklistEdit {
  readonly items: Checklist;
  /** The item in which typing continues. */
  readonly activeItem: ChecklistItem | undefined;
}

export function appendItem(items: Checklist): ChecklistEdit {
  const newItems = createItems(items, ['']);
  return { items: items.concat(newItems), activeItem: newItems[0] };
}

/** Each line of text after the first becomes a new item after the edited one. */
export function setItemText(items: Checklist, key: number, text: string): ChecklistEdit {
  const index = items.findIndex((item) => item.key === key);
  const item = items[index];
  if (item === undefined) return { items, activeItem: undefined };

  const [firstLine = '', ...otherLines] = text.split(/\r?\n/);
  const isPasteIntoEmptyItem = otherLines.length > 0 && item.text === '';
  const editedItem = editItem(
    item,
    isPasteIntoEmptyItem ? parseListLine(firstLine) : { text: firstLine },
  );
  const newItems = otherLines.length > 0 ? createItems(items, otherLines) : [];
  return {
    items: items.slice(0, index).concat(editedItem, newItems, items.slice(index + 1)),
    activeItem: newItems.at(-1) ?? editedItem,
  };
}

export function toggleItem(items: Checklist, key: number): Checklist {
  return items.map((item) =>
    item.key === key ? editItem(item, { isChecked: !item.isChecked }) : item,
  );
}

export function uncheckAllItems(items: Checklist): Checklist {
  return items.map((item) => (item.isChecked ? editItem(item, { isChecked: false }) : item));
}

export function removeCheckedItems(items: Checklist): Checklist {
  return items.filter((item) => !item.isChecked);
}

export function moveItem(items: Checklist, fromIndex: number, toIndex: number): Checklist {
  const movedItem = items[fromIndex];
  if (movedItem === undefined || toIndex < 0) return items;
  const otherItems = items.filter((item) => item !== movedItem);
  otherItems.splice(toIndex, 0, movedItem);
  return otherItems;
}

/** Lets every item except the active one take its sorted location. */
export function updateSortTexts(items: Checklist, activeKey: number | null): Checklist {
  return items.map((item) =>
    item.key === activeKey || item.sortText === item.text ? item : { ...item, sortText: item.text },
  );
}

// A new, empty item sorts last, beside the row that added it.
function compareAlphabetically(left: ChecklistItem, right: ChecklistItem): number {
  const emptinessOrder = Number(left.sortText === '') - Number(right.sortText === '');
  return emptinessOrder || compareByLocale(left.sortText, right.sortText) || left.key - right.key;
}

/**
 * Returns a function that gives the displayed order. Collation crosses into Java on Android, so it
 * remembers the last A–Z order and compares only the items whose sortText has changed.
 */
export function createChecklistSorter(): (items: Checklist, listSort: ListSort) => Checklist {
  let alphabeticalItems: Checklist = [];

  return (items, listSort) => {
    if (listSort === 'manual') return items;
    if (listSort === 'uncheckedFirst') {
      return removeCheckedItems(items).concat(items.filter((item) => item.isChecked));
    }

    const unsortedItemsByKey = mapItemsByKey(items);
    const sortedItems: ChecklistItem[] = [];
    for (const { key, sortText } of alphabeticalItems) {
      const item = unsortedItemsByKey.get(key);
      if (item?.sortText !== sortText) continue;
      sortedItems.push(item);
      unsortedItemsByKey.delete(key);
    }
    alphabeticalItems = mergeSorted(
      sortedItems,
      [...unsortedItemsByKey.values()],
      compareAlphabetically,
    );
    return alphabeticalItems;
  };
}
