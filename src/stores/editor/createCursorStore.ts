import { createStore, type StoreApi } from 'zustand';
import type { TextRange } from '../../domain/textRange';

/** A number is the key of a checklist item. */
export type EditorField = 'title' | 'body' | number;

export interface CursorState {
  /** Null in view mode. */
  readonly activeField: EditorField | null;
  /** The active field's selection, as the input last reported it. */
  readonly selection: TextRange;
  /** A one-time move of the cursor. A permanently controlled selection makes it jump on a phone. */
  readonly requestedIndex: number | null;
  moveCursor: (field: EditorField, index: number) => void;
  reportSelection: (field: EditorField, selection: TextRange) => void;
  clearCursor: () => void;
}

export function createCursorStore(): StoreApi<CursorState> {
  return createStore((set) => ({
    activeField: null,
    selection: { startIndex: 0, endIndex: 0 },
    requestedIndex: null,
    moveCursor: (activeField, index) =>
      set({
        activeField,
        selection: { startIndex: index, endIndex: index },
        requestedIndex: index,
      }),
    reportSelection: (activeField, selection) =>
      set({ activeField, selection, requestedIndex: null }),
    clearCursor: () => set({ activeField: null, requestedIndex: null }),
  }));
}
