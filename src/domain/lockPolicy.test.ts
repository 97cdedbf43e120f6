import { getLockTimeoutMs, hasLockTimeoutPassed, isPasswordLongEnough } from './lockPolicy';

test.each([
  ['a return before the timeout', 59_999, 59_999, false],
  ['a return at the timeout', 60_000, 60_000, true],
  ['device sleep', 3_600_000, 1000, true],
  ['a clock set back before the start', -1, 1000, true],
  ['a clock set back to just after the start', 1000, 30_000, true],
  ['slight clock drift', 29_000, 30_000, false],
])(
  'a 60 s timeout and %s (wall %d ms, monotonic %d ms) lock: %s',
  (_name, wallTimeMs, monotonicTimeMs, shouldLock) => {
    const start = { wallTimeMs: 0, monotonicTimeMs: 0 };

    expect(hasLockTimeoutPassed(start, { wallTimeMs, monotonicTimeMs }, 60_000)).toBe(shouldLock);
  },
);

test.each([
  [0, false, 0],
  [0, true, 120_000],
  [300, true, 300_000],
])(
  '%d s with isSystemUiOpen %s is a timeout of %d ms',
  (timeoutSec, isSystemUiOpen, expectedMs) => {
    expect(getLockTimeoutMs(timeoutSec, isSystemUiOpen)).toBe(expectedMs);
  },
);

test.each([
  ['abc', false],
  ['abcd', true],
  ['😀😀', false],
])('the password "%s" is long enough: %s', (password, isAccepted) => {
  expect(isPasswordLongEnough(password)).toBe(isAccepted);
});
