import { buildRecords } from '../../dev/samples/buildRecords';
import { applyNotebookChange, buildNotebook } from './notebook';
import {
  countNodesByKeywordId,
  InvalidKeywordNameError,
  planKeywordAddition,
  planKeywordDeletion,
  planKeywordRename,
} from './planKeywordEdits';

const FOOD = { id: 'food', name: 'food' };
let notebook;

beforeEach(() => {
  notebook = buildNotebook(
    buildRecords([
      { title: 'Milk', keywords: ['food', 'café'] },
      { title: 'Eggs', keywords: ['food'] },
    ]),
  );
});

function listKeywordCounts() {
  const nodeCounts = countNodesByKeywordId(notebook);
  return [...notebook.keywordsById.values()].map(
    ({ id, name }) => `${name}: ${nodeCounts.get(id)}`,
  );
}

test.each([
  ['  to   buy ', ['food: 2', 'café: 1', 'to buy: 2']],
  ['CAFE\u0301', ['food: 2', 'café: 2']],
])('adding "%s" to both notes gives %j', (name, expectedCounts) => {
  applyNotebookChange(notebook, planKeywordAddition(notebook, ['Milk', 'Eggs'], name));

  expect(listKeywordCounts()).toEqual(expectedCounts);
});

test.each([
  ['Food', ['Food: 2', 'café: 1']],
  ['Café', ['café: 2']],
])('renaming food to "%s" gives %j', (name, expectedCounts) => {
  applyNotebookChange(notebook, planKeywordRename(notebook, FOOD, name));

  expect(listKeywordCounts()).toEqual(expectedCounts);
});

test('deleting a keyword removes it from every note', () => {
  applyNotebookChange(notebook, planKeywordDeletion(notebook, FOOD));

  expect([...notebook.keywordIdsByNodeId]).toEqual([['Milk', ['café']]]);
});

test.each([' ', 'a'.repeat(41)])('the name "%s" is rejected', (name) => {
  expect(() => planKeywordAddition(notebook, ['Milk'], name)).toThrow(InvalidKeywordNameError);
});
