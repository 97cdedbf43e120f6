const MAX_UNDO_STEP_COUNT = 100;

export interface EditHistory<Snapshot> {
  readonly undoStack: readonly Snapshot[];
  readonly current: Snapshot;
  readonly redoStack: readonly Snapshot[];
}

export function createHistory<Snapshot>(current: Snapshot): EditHistory<Snapshot> {
  return { undoStack: [], current, redoStack: [] };
}

/** An edit that does not start a step is undone together with the edit before it. */
export function recordEdit<Snapshot>(
  history: EditHistory<Snapshot>,
  current: Snapshot,
  startsStep: boolean,
): EditHistory<Snapshot> {
  const undoStack = startsStep
    ? [...history.undoStack, history.current].slice(-MAX_UNDO_STEP_COUNT)
    : history.undoStack;
  return { undoStack, current, redoStack: [] };
}

export function undoStep<Snapshot>(history: EditHistory<Snapshot>): EditHistory<Snapshot> {
  const current = history.undoStack.at(-1);
  if (current === undefined) return history;
  return {
    undoStack: history.undoStack.slice(0, -1),
    current,
    redoStack: [...history.redoStack, history.current],
  };
}

export function redoStep<Snapshot>(history: EditHistory<Snapshot>): EditHistory<Snapshot> {
  const current = history.redoStack.at(-1);
  if (current === undefined) return history;
  return {
    undoStack: [...history.undoStack, history.current],
    current,
    redoStack: history.redoStack.slice(0, -1),
  };
}
