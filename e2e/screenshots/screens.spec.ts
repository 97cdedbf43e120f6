import { test } from '@playwright/test';
import { openScreenState, SCREEN_STATES } from '../support/screenStates';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 834, height: 1112 },
};

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${viewportName}-${colorScheme}`, () => {
      test.use({ viewport, colorScheme });

      for (const stateName of Object.keys(SCREEN_STATES)) {
        test(stateName, async ({ page }) => {
          await openScreenState(page, stateName);
          await page.screenshot({
            path: `screenshots/${viewportName}-${colorScheme}/${stateName}.png`,
          });
        });
      }
    });
  }
}
