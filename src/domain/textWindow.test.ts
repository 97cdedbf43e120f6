import fc from 'fast-check';
import {
  findTextWindow,
  getWindowText,
  MAX_UNWINDOWED_LENGTH,
  replaceWindowText,
} from './textWindow';

const LONG_TEXT_LENGTH = 30_000;

const longTextArbitrary = fc
  .string({ unit: fc.constantFrom('a', '豆', '🙂', ' ', '\n'), minLength: 1 })
  .map((pattern) => pattern.repeat(Math.ceil(LONG_TEXT_LENGTH / pattern.length)));

function checkAllWindows(checkWindow) {
  fc.assert(
    fc.property(longTextArbitrary, fc.nat(LONG_TEXT_LENGTH), (text, cursorIndex) => {
      const textWindow = findTextWindow(text, cursorIndex);
      checkWindow({ text, cursorIndex, textWindow, windowText: getWindowText(text, textWindow) });
    }),
    { seed: 1 },
  );
}

test('a text of MAX_UNWINDOWED_LENGTH is not windowed', () => {
  const text = 'a'.repeat(MAX_UNWINDOWED_LENGTH);

  expect(getWindowText(text, findTextWindow(text, 0))).toBe(text);
});

test('a window contains the cursor', () => {
  checkAllWindows(({ cursorIndex, textWindow, windowText }) => {
    expect(cursorIndex).toBeGreaterThanOrEqual(textWindow.lengthBefore);
    expect(cursorIndex).toBeLessThanOrEqual(textWindow.lengthBefore + windowText.length);
  });
});

test('a window has at most 6,000 characters', () => {
  checkAllWindows(({ windowText }) => expect(windowText.length).toBeLessThanOrEqual(6000));
});

test('a window splits no surrogate pair', () => {
  checkAllWindows(({ windowText }) => expect(windowText.isWellFormed()).toBe(true));
});

test('replacing a window with its own text changes nothing', () => {
  checkAllWindows(({ text, textWindow, windowText }) =>
    expect(replaceWindowText(text, textWindow, windowText)).toBe(text),
  );
});

test.each([
  ['lines', 'one two three\n', /^one [^]* three$/],
  ['words', 'seventeen ', /^seventeen .* seventeen$/],
])('a window holds whole %s', (_name, pattern, expectedPattern) => {
  const text = pattern.repeat(3000);

  expect(getWindowText(text, findTextWindow(text, 15_003))).toMatch(expectedPattern);
});
