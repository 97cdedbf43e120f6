import { useMemo } from 'react';
import { useStore } from 'zustand';
import { areArraysEqual } from '../../../domain/areArraysEqual';
import type { Checklist } from '../../../domain/checklist';
import type { ListSort } from '../../../domain/treeNode';
import type { DraftState } from '../../../stores/editor/createDraftStore';
import { useEditorSession } from '../useEditorSession';

/** The key of an item, or "add" for the row that adds one. */
export type RowKey = number | 'add';

function listRowKeys(sortedItems: Checklist, listSort: ListSort): RowKey[] {
  const firstCheckedIndex =
    listSort === 'uncheckedFirst' ? sortedItems.findIndex((item) => item.isChecked) : -1;
  const rowKeys: RowKey[] = sortedItems.map((item) => item.key);
  rowKeys.splice(firstCheckedIndex === -1 ? rowKeys.length : firstCheckedIndex, 0, 'add');
  return rowKeys;
}

/** Returns the same array until the order changes, so an edit re-renders its row and not the list. */
export function useRowKeys(listSort: ListSort): RowKey[] {
  const { draft, checklistActions } = useEditorSession();
  const selectRowKeys = useMemo(() => {
    let listedItems: Checklist | null = null;
    let rowKeys: RowKey[] = [];
    return ({ history }: DraftState): RowKey[] => {
      const { items } = history.current;
      if (items === null || items === listedItems) return rowKeys;
      listedItems = items;
      const newRowKeys = listRowKeys(checklistActions.sortItems(items, listSort), listSort);
      if (!areArraysEqual(newRowKeys, rowKeys)) rowKeys = newRowKeys;
      return rowKeys;
    };
  }, [checklistActions, listSort]);
  return useStore(draft, selectRowKeys);
}
