import {
  appendItem,
  createChecklistSorter,
  formatChecklist,
  moveItem,
  parseChecklist,
  removeCheckedItems,
  setItemText,
  toggleItem,
  uncheckAllItems,
  updateSortTexts,
} from './checklist';

const listTexts = (items) => items.map(({ text }) => text);

test.each([
  ['no edit', (items) => items, 'milk\n- [X] eggs'],
  ['ticking', (items) => toggleItem(items, 0), '[x] milk\n- [X] eggs'],
  ['Uncheck all', uncheckAllItems, 'milk\n[ ] eggs'],
  ['Delete checked', removeCheckedItems, 'milk'],
  ['dragging', (items) => moveItem(items, 0, 1), '- [X] eggs\nmilk'],
  ['moving above the top', (items) => moveItem(items, 0, -1), 'milk\n- [X] eggs'],
  ['adding', (items) => appendItem(items).items, 'milk\n- [X] eggs\n[ ] '],
  ['typing', (items) => setItemText(items, 1, 'jam').items, 'milk\n[x] jam'],
  ['Enter', (items) => setItemText(items, 0, 'mi\nlk').items, '[ ] mi\n[ ] lk\n- [X] eggs'],
])(
  '%s stores the expected lines and keeps the others verbatim',
  (_name, editItems, expectedBody) => {
    expect(formatChecklist(editItems(parseChecklist('milk\n- [X] eggs')))).toBe(expectedBody);
  },
);

test('a multi-line paste becomes items with their ticks, and typing continues in the last', () => {
  const { items, activeItem } = setItemText(parseChecklist('[ ] '), 0, '- [x] milk\r\neggs');

  expect(formatChecklist(items)).toBe('[x] milk\n[ ] eggs');
  expect(activeItem.text).toBe('eggs');
});

test('under unchecked first, ticking the second milk changes stored line 3 only', () => {
  const items = parseChecklist('milk\neggs\nmilk\ntea');
  const secondMilk = createChecklistSorter()(items, 'uncheckedFirst')[2];

  expect(formatChecklist(toggleItem(items, secondMilk.key))).toBe('milk\neggs\n[x] milk\ntea');
});

test.each([
  ['manual', ['Zest', 'éclair', '', 'egg 10', 'egg 9']],
  ['uncheckedFirst', ['Zest', '', 'egg 9', 'éclair', 'egg 10']],
  ['alpha', ['éclair', 'egg 9', 'egg 10', 'Zest', '']],
])('%s sorting shows %j', (listSort, expectedTexts) => {
  const items = parseChecklist('[ ] Zest\n[x] éclair\n\n[x] egg 10\negg 9');

  expect(listTexts(createChecklistSorter()(items, listSort))).toEqual(expectedTexts);
});

test.each([
  ['keeps its row while active', 0, ['tea', 'milk']],
  ['moves once inactive', null, ['milk', 'tea']],
])('under A–Z, an edited item %s', (_name, activeKey, expectedTexts) => {
  const sortItems = createChecklistSorter();
  const items = sortItems(parseChecklist('eggs\nmilk'), 'alpha');

  const editedItems = updateSortTexts(setItemText(items, 0, 'tea').items, activeKey);

  expect(listTexts(sortItems(editedItems, 'alpha'))).toEqual(expectedTexts);
});
