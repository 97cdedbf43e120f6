import type { StoreApi } from 'zustand';
import { findItem } from '../../domain/checklist';
import { insertDictation } from '../../domain/insertDictation';
import type { CoreStores } from '../createCoreStores';
import { createBodyActions, selectWindowText, type BodyActions } from './createBodyActions';
import { createChecklistActions, type ChecklistActions } from './createChecklistActions';
import { createCursorStore, type CursorState, type EditorField } from './createCursorStore';
import { createDraftStore, type DraftState, type EditKind } from './createDraftStore';
import { createEditedNode, type EditedNode, type NewNoteOptions } from './createEditedNode';
import { createVoiceStore, type VoiceState } from './createVoiceStore';

/** The state of one open editor. Keystrokes stay here until the draft is saved to the tree. */
export interface EditorSession {
  readonly editedNode: EditedNode;
  readonly draft: StoreApi<DraftState>;
  readonly cursor: StoreApi<CursorState>;
  readonly voice: StoreApi<VoiceState>;
  readonly bodyActions: BodyActions;
  readonly checklistActions: ChecklistActions;
  setFieldText: (field: EditorField, text: string, editKind: EditKind) => boolean;
  /** Puts the cursor at the end of the body, or into a new item in list mode. */
  startEditing: () => void;
  /** Stops voice input, returns to view mode and saves the draft. */
  finishEditing: () => void;
  /** Also creates a blank new note, for sheets and screens that read the node from the tree. */
  storeNode: () => void;
  undoEdit: () => void;
  redoEdit: () => void;
  toggleListMode: () => void;
  toggleVoiceInput: () => void;
}

export function createEditorSession(
  core: CoreStores,
  nodeId: string,
  newNote?: NewNoteOptions,
): EditorSession {
  const editedNode = createEditedNode(core, nodeId, newNote);
  const draft = createDraftStore(core, editedNode);
  const cursor = createCursorStore();
  const bodyActions = createBodyActions(draft, cursor);
  const checklistActions = createChecklistActions(core, draft, cursor);
  const voice = createVoiceStore(core, insertTranscript);

  /** Undefined when the field is not shown, as after an undo that removed its item. */
  function getFieldText(field: EditorField | null): string | undefined {
    const { title, items } = draft.getState().history.current;
    if (field === 'title') return title;
    if (field === 'body') return items === null ? selectWindowText(draft.getState()) : undefined;
    return items === null || field === null ? undefined : findItem(items, field)?.text;
  }

  function setFieldText(field: EditorField, text: string, editKind: EditKind): boolean {
    if (field === 'title') return draft.getState().setTitle(text, editKind);
    if (field === 'body') return draft.getState().setWindowText(text, editKind);
    return checklistActions.changeItemText(field, text, editKind);
  }

  function startEditing(): void {
    if (draft.getState().isList) checklistActions.addItem();
    else bodyActions.moveCursorToIndex(draft.getState().history.current.body.length);
  }

  function finishEditing(): void {
    voice.getState().stopListening();
    const { activeField, clearCursor } = cursor.getState();
    if (typeof activeField === 'number' && getFieldText(activeField) === '') {
      checklistActions.removeItem(activeField);
    }
    clearCursor();
    draft.getState().saveDraft();
  }

  function insertTranscript(transcript: string): void {
    if (cursor.getState().activeField === null) startEditing();
    const { activeField, selection, moveCursor } = cursor.getState();
    if (activeField === null) return;
    const { text, cursorIndex } = insertDictation(
      getFieldText(activeField) ?? '',
      selection,
      transcript,
    );
    const isInserted = setFieldText(activeField, text, 'command');
    // A dictated line break has already moved the cursor into a new item.
    if (isInserted && cursor.getState().activeField === activeField) {
      moveCursor(activeField, cursorIndex);
    }
  }

  /**
   * Keeps the cursor's distance from the end of the text. When the app replaces the text, iOS moves
   * the cursor without a selection event, which would leave the stored selection stale.
   */
  function applyHistoryStep(changeDraft: () => void): void {
    const { activeField, selection, moveCursor } = cursor.getState();
    const previousText = getFieldText(activeField) ?? '';
    const lengthAfterCursor = previousText.slice(selection.endIndex).length;
    changeDraft();
    const text = getFieldText(activeField);
    if (activeField === null || text === undefined || text === previousText) return;
    moveCursor(activeField, Math.max(0, text.length - lengthAfterCursor));
  }

  function storeNode(): void {
    finishEditing();
    editedNode.saveFields({});
  }

  function toggleListMode(): void {
    finishEditing();
    const { isList, setListMode } = draft.getState();
    setListMode(!isList);
    if (draft.getState().history.current.body === '') startEditing();
  }

  function toggleVoiceInput(): void {
    const { isListening, startListening, stopListening } = voice.getState();
    if (isListening) {
      stopListening();
      return;
    }
    if (cursor.getState().activeField === null) startEditing();
    void startListening();
  }

  draft.subscribe(() => {
    const { activeField, clearCursor } = cursor.getState();
    if (activeField !== null && getFieldText(activeField) === undefined) clearCursor();
  });

  return {
    editedNode,
    draft,
    cursor,
    voice,
    bodyActions,
    checklistActions,
    setFieldText,
    startEditing,
    finishEditing,
    storeNode,
    undoEdit: () => applyHistoryStep(draft.getState().undoEdit),
    redoEdit: () => applyHistoryStep(draft.getState().redoEdit),
    toggleListMode,
    toggleVoiceInput,
  };
}
