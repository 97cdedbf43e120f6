import { expect, test } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../src/theme/layoutTokens';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

// Links inside a sentence take the size of their text, and the back button is the navigator's.
const CONTROL_SELECTOR =
  ':is(input, textarea, button, [role=button], [role=checkbox], [role=radio], [role=switch], nav [role=link]):not([aria-label$=back i]):visible';

const STATES_WITHOUT_CONTROLS = [
  'settings-about',
  'settings-deleted-empty',
  'settings-keywords-empty',
];
const STATE_NAMES = Object.keys(SCREEN_STATES).filter(
  (name) => !STATES_WITHOUT_CONTROLS.includes(name),
);

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const stateName of STATE_NAMES) {
  test(`every control in ${stateName} has a label and a 44 pt target at 320 pt`, async ({
    page,
  }) => {
    await openScreenState(page, stateName);

    const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
      elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
        label: ariaLabel,
        size: Math.min(offsetWidth, offsetHeight),
      })),
    );

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ label, size }) => !label || size < MIN_TOUCH_SIZE)).toEqual([]);
  });
}
