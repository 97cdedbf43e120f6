import { test } from '@playwright/test';
import { openScenario, pressButtons } from '../support/pageActions';

// Each state is a scenario name followed by the buttons to press.
const WIDGET_STATES = {
  home: ['sample'],
  locked: ['locked'],
  empty: ['fresh'],
  unreadable: ['damaged'],
  'edge-cases': ['edge-cases'],
  'config-list': ['sample', 'Widget 1'],
  'config-edit': ['sample', 'Widget 2'],
  'config-note-picker': ['sample', 'Widget 2', 'Note'],
  'config-new': ['sample', 'Widget 3'],
  'config-no-notes': ['fresh', 'Widget 2'],
};

for (const colorScheme of ['light', 'dark']) {
  for (const [stateName, [scenarioName, ...buttonNames]] of Object.entries(WIDGET_STATES)) {
    test(`widget-${stateName}-${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openScenario(page, `${scenarioName}&widgets`);
      await pressButtons(page, ...buttonNames);
      await page.getByRole('button').first().waitFor();
      await page.waitForFunction(() => [...document.images].every((image) => image.complete));
      await page.screenshot({ path: `screenshots/phone-${colorScheme}/widget-${stateName}.png` });
    });
  }
}
