import type { StoreApi } from 'zustand';
import {
  appendItem,
  createChecklistSorter,
  findItem,
  moveItem,
  removeCheckedItems,
  setItemText,
  toggleItem,
  uncheckAllItems,
  updateSortTexts,
  type Checklist,
} from '../../domain/checklist';
import type { ListSort } from '../../domain/treeNode';
import { BRANCH_STRINGS } from '../../strings/branchStrings';
import { EDITOR_STRINGS } from '../../strings/editorStrings';
import type { CoreStores } from '../createCoreStores';
import type { CursorState } from './createCursorStore';
import type { DraftState, EditKind } from './createDraftStore';

export interface ChecklistActions {
  sortItems: (items: Checklist, listSort: ListSort) => Checklist;
  addItem: () => void;
  /** Line breaks in text start new items, and the cursor follows into the last of them. */
  changeItemText: (key: number, text: string, editKind: EditKind) => boolean;
  splitActiveItem: () => void;
  /** Editing continues in the item displayed before key, or ends when there is none. */
  moveCursorToPreviousItem: (key: number, listSort: ListSort) => void;
  removeItem: (key: number) => void;
  toggleItem: (key: number) => void;
  moveItem: (key: number, offset: number) => void;
  uncheckAllItems: () => void;
  deleteCheckedItems: () => void;
}

export function createChecklistActions(
  { services, notices }: CoreStores,
  draft: StoreApi<DraftState>,
  cursor: StoreApi<CursorState>,
): ChecklistActions {
  const { setItems, refreshItems, undoEdit } = draft.getState();
  const { moveCursor, clearCursor } = cursor.getState();
  const sortItems = createChecklistSorter();
  const getItems = (): Checklist => draft.getState().history.current.items ?? [];

  cursor.subscribe(({ activeField }, previous) => {
    if (activeField === previous.activeField || typeof previous.activeField !== 'number') return;
    refreshItems(updateSortTexts(getItems(), typeof activeField === 'number' ? activeField : null));
  });

  function changeCheckedItems(
    changeItems: (items: Checklist) => Checklist,
    formatMessage: (count: number) => string,
  ): void {
    const checkedCount = getItems().filter((item) => item.isChecked).length;
    clearCursor();
    setItems(changeItems(getItems()), 'command');
    const noticeId = notices.getState().offerUndo(formatMessage(checkedCount), undoEdit);
    // After a further edit, or once the editor has closed, this Undo would revert the wrong text.
    const unsubscribe = draft.subscribe(() => {
      unsubscribe();
      notices.getState().dismissNotice(noticeId);
    });
  }

  function changeItemText(key: number, text: string, editKind: EditKind): boolean {
    const previousText = findItem(getItems(), key)?.text ?? '';
    const lengthAfterCursor = Math.max(
      0,
      previousText.length - cursor.getState().selection.endIndex,
    );
    const { items, activeItem } = setItemText(getItems(), key, text);
    if (activeItem === undefined || !setItems(items, editKind)) return false;
    if (activeItem.key !== key) {
      moveCursor(activeItem.key, Math.max(0, activeItem.text.length - lengthAfterCursor));
    }
    return true;
  }

  return {
    sortItems,
    changeItemText,

    addItem: () => {
      const lastItem = getItems().at(-1);
      if (lastItem?.text === '' && !lastItem.isChecked) {
        moveCursor(lastItem.key, 0);
        return;
      }
      const { items, activeItem } = appendItem(getItems());
      if (activeItem !== undefined && setItems(items, 'typing')) moveCursor(activeItem.key, 0);
    },

    // An autocorrection and the Enter that accepts it arrive without a render in between, so the
    // text comes from the draft and not from the input's props.
    splitActiveItem: () => {
      const { activeField, selection } = cursor.getState();
      if (typeof activeField !== 'number') return;
      const activeItem = findItem(getItems(), activeField);
      if (activeItem === undefined) return;
      const textBefore = activeItem.text.slice(0, selection.startIndex);
      const textAfter = activeItem.text.slice(selection.endIndex);
      changeItemText(activeItem.key, `${textBefore}\n${textAfter}`, 'command');
    },

    moveCursorToPreviousItem: (key, listSort) => {
      const displayedItems = sortItems(getItems(), listSort);
      const previousItem = displayedItems[displayedItems.findIndex((item) => item.key === key) - 1];
      if (previousItem === undefined) clearCursor();
      else moveCursor(previousItem.key, previousItem.text.length);
    },

    removeItem: (key) => {
      setItems(
        getItems().filter((item) => item.key !== key),
        'command',
      );
    },

    toggleItem: (key) => {
      services.haptics.playEffect('tick');
      setItems(toggleItem(getItems(), key), 'command');
    },

    moveItem: (key, offset) => {
      const index = getItems().findIndex((item) => item.key === key);
      setItems(moveItem(getItems(), index, index + offset), 'command');
    },

    uncheckAllItems: () => changeCheckedItems(uncheckAllItems, EDITOR_STRINGS.formatUnchecked),
    deleteCheckedItems: () => changeCheckedItems(removeCheckedItems, BRANCH_STRINGS.formatDeleted),
  };
}
