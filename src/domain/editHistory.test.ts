import { createHistory, recordEdit, redoStep, undoStep } from './editHistory';

const HISTORY = recordEdit(recordEdit(createHistory(''), 'a', true), 'ab', false);

test('undo reverts all edits of a step', () => {
  expect(undoStep(HISTORY).current).toBe('');
});

test('redo reverts an undo', () => {
  expect(redoStep(undoStep(HISTORY))).toEqual(HISTORY);
});

test('an edit after an undo leaves nothing to redo', () => {
  expect(redoStep(recordEdit(undoStep(HISTORY), 'c', true)).current).toBe('c');
});

test('at most 100 steps are kept', () => {
  let history = HISTORY;
  for (let index = 0; index < 150; index += 1) history = recordEdit(history, `${index}`, true);

  expect(history.undoStack).toHaveLength(100);
});
