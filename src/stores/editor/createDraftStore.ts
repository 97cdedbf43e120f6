import { createStore, type StoreApi } from 'zustand';
import { formatChecklist, parseChecklist, type Checklist } from '../../domain/checklist';
import {
  createHistory,
  recordEdit,
  redoStep,
  undoStep,
  type EditHistory,
} from '../../domain/editHistory';
import { findTextWindow, replaceWindowText, type TextWindow } from '../../domain/textWindow';
import { assertTextLimits, TextLimitError } from '../../domain/treeNode';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import type { CoreStores } from '../createCoreStores';
import type { EditedNode } from './createEditedNode';

const AUTOSAVE_DELAY_MS = 1000;

// Continuous typing starts a new undo step at this interval.
const UNDO_STEP_DURATION_MS = 2000;

export interface DraftContent {
  readonly title: string;
  readonly body: string;
  /** Each undo step has its own, so an undo shows the text that it restores. */
  readonly bodyWindow: TextWindow;
  /** The body as items, in list mode. */
  readonly items: Checklist | null;
}

/** Consecutive typing is undone as one step; every command is a step of its own. */
export type EditKind = 'typing' | 'command';

export interface DraftState {
  readonly history: EditHistory<DraftContent>;
  readonly isList: boolean;
  /** The setters return false, after showing a message, when the text would exceed its limit. */
  setTitle: (title: string, editKind: EditKind) => boolean;
  setWindowText: (text: string, editKind: EditKind) => boolean;
  setItems: (items: Checklist, editKind: EditKind) => boolean;
  /** Replaces the items with equivalent ones, which is neither an edit nor an undo step. */
  refreshItems: (items: Checklist) => void;
  setBodyWindow: (bodyWindow: TextWindow) => void;
  setListMode: (isList: boolean) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  clearHistory: () => void;
  /** Stores unsaved edits at once. */
  saveDraft: () => void;
}

export function createDraftStore(
  { services, notices, writeQueue }: CoreStores,
  editedNode: EditedNode,
): StoreApi<DraftState> {
  const { title, body, isList } = editedNode.initialNode;
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let typingStepEndsAtMs = -Infinity;

  return createStore((set, get) => {
    function setHistory(history: EditHistory<DraftContent>, isListMode = get().isList): void {
      const { current } = history;
      const items = isListMode ? (current.items ?? parseChecklist(current.body)) : null;
      set({ history: { ...history, current: { ...current, items } }, isList: isListMode });
    }

    function refreshContent(changes: Partial<DraftContent>): void {
      const { history } = get();
      setHistory({ ...history, current: { ...history.current, ...changes } });
    }

    function applyHistory(history: EditHistory<DraftContent>): void {
      setHistory(history);
      clearTimeout(autosaveTimer);
      autosaveTimer = setTimeout(get().saveDraft, AUTOSAVE_DELAY_MS);
      // A late voice result can arrive in the background, where Android suspends timers.
      if (services.appLifecycle.getState() !== 'active') get().saveDraft();
    }

    function editContent(changes: Partial<DraftContent>, editKind: EditKind): boolean {
      const { history } = get();
      const content = { ...history.current, ...changes };
      try {
        assertTextLimits(content);
      } catch (error) {
        if (!(error instanceof TextLimitError)) throw error;
        notices.getState().showError(NODE_STRINGS.textLimits[error.field]);
        return false;
      }
      const continuesStep =
        editKind === 'typing' &&
        history.redoStack.length === 0 &&
        performance.now() < typingStepEndsAtMs;
      if (!continuesStep) {
        typingStepEndsAtMs =
          editKind === 'typing' ? performance.now() + UNDO_STEP_DURATION_MS : -Infinity;
      }
      applyHistory(recordEdit(history, content, !continuesStep));
      return true;
    }

    return {
      history: createHistory({
        title,
        body,
        bodyWindow: findTextWindow(body, 0),
        items: isList ? parseChecklist(body) : null,
      }),
      isList,
      setTitle: (newTitle, editKind) =>
        editContent({ title: newTitle.replace(/\s*\n\s*/g, ' ') }, editKind),
      setWindowText: (text, editKind) => {
        const { current } = get().history;
        const newBody = replaceWindowText(current.body, current.bodyWindow, text);
        return editContent({ body: newBody, items: null }, editKind);
      },
      setItems: (items, editKind) => {
        const newBody = formatChecklist(items);
        return editContent(
          { body: newBody, bodyWindow: findTextWindow(newBody, 0), items },
          editKind,
        );
      },
      refreshItems: (items) => refreshContent({ items }),
      setBodyWindow: (bodyWindow) => refreshContent({ bodyWindow }),
      setListMode: (isListMode) => {
        get().saveDraft();
        editedNode.saveFields({ isList: isListMode });
        setHistory(get().history, isListMode);
      },
      undoEdit: () => applyHistory(undoStep(get().history)),
      redoEdit: () => applyHistory(redoStep(get().history)),
      clearHistory: () => set({ history: createHistory(get().history.current) }),
      saveDraft: () => {
        if (autosaveTimer === undefined) return;
        clearTimeout(autosaveTimer);
        autosaveTimer = undefined;
        typingStepEndsAtMs = -Infinity;
        const { current } = get().history;
        editedNode.saveText({ title: current.title, body: current.body });
        void writeQueue.flushPendingWrites();
      },
    };
  });
}
