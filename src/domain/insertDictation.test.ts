import { insertDictation } from './insertDictation';

// "|" marks the cursor, and a pair of them marks a selection.
test.each([
  ['|', ' milk ', 'milk|'],
  ['Buy|', 'milk', 'Buy milk|'],
  ['Buy |today', 'milk', 'Buy milk| today'],
  ['Buy\n|', 'milk', 'Buy\nmilk|'],
  ['Buy (|).', 'milk', 'Buy (milk|).'],
  ['Milk|', ', eggs', 'Milk, eggs|'],
  ['Buy |tea| now', 'milk', 'Buy milk| now'],
  ['Buy |tea| now', ' ', 'Buy tea| now'],
  ['买|。', '牛奶', '买牛奶|。'],
])('dictating into %j the words %j gives %j', (markedText, transcript, expectedText) => {
  const startIndex = markedText.indexOf('|');
  const endIndex = Math.max(startIndex, markedText.lastIndexOf('|') - 1);

  expect(
    insertDictation(markedText.replaceAll('|', ''), { startIndex, endIndex }, transcript),
  ).toEqual({
    text: expectedText.replace('|', ''),
    cursorIndex: expectedText.indexOf('|'),
  });
});
