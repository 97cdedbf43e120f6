import type { StoreApi } from 'zustand';
import {
  findTextWindow,
  FULL_TEXT_WINDOW,
  getWindowText,
  type TextWindow,
} from '../../domain/textWindow';
import type { CursorState } from './createCursorStore';
import type { DraftContent, DraftState } from './createDraftStore';

/** Moves the body's window. The cursor store's indices are relative to that window. */
export interface BodyActions {
  /** Moves the window and the cursor to an index in the whole body. */
  moveCursorToIndex: (bodyIndex: number) => void;
  showEarlierText: () => void;
  showLaterText: () => void;
  showWholeBody: () => void;
}

export function selectWindowText({ history }: DraftState): string {
  return getWindowText(history.current.body, history.current.bodyWindow);
}

export function createBodyActions(
  draft: StoreApi<DraftState>,
  cursor: StoreApi<CursorState>,
): BodyActions {
  const { setBodyWindow } = draft.getState();
  const getContent = (): DraftContent => draft.getState().history.current;

  function showWindow(bodyWindow: TextWindow, bodyIndex: number): void {
    setBodyWindow(bodyWindow);
    cursor.getState().moveCursor('body', bodyIndex - bodyWindow.lengthBefore);
  }

  function moveCursorToIndex(bodyIndex: number): void {
    showWindow(findTextWindow(getContent().body, bodyIndex), bodyIndex);
  }

  // Editing that starts in the title shows the start of the body below it.
  cursor.subscribe(({ activeField }, previous) => {
    if (activeField === 'title' && previous.activeField === null && !draft.getState().isList) {
      setBodyWindow(findTextWindow(getContent().body, 0));
    }
  });

  return {
    moveCursorToIndex,
    showEarlierText: () => moveCursorToIndex(getContent().bodyWindow.lengthBefore),
    showLaterText: () => {
      const { body, bodyWindow } = getContent();
      moveCursorToIndex(body.length - bodyWindow.lengthAfter);
    },
    showWholeBody: () => {
      const { activeField, selection } = cursor.getState();
      const windowIndex = activeField === 'body' ? selection.endIndex : 0;
      showWindow(FULL_TEXT_WINDOW, getContent().bodyWindow.lengthBefore + windowIndex);
    },
  };
}
