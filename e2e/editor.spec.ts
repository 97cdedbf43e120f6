import { expect, test } from '@playwright/test';
import {
  getField,
  openScenario,
  pressButtons,
  selectMenuItem,
  startDrag,
} from './support/pageActions';

function getItemLabels(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) => checkboxes.map((checkbox) => checkbox.ariaLabel));
}

test.describe('a typed checklist', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'fresh');
    await selectMenuItem(page, 'Add', 'New checklist');
    await expect(getField(page, 'Item text')).toBeFocused();
    await page.keyboard.type('milk\neggs\ntea');
  });

  test('has one item for each line', async ({ page }) => {
    await expect.poll(() => getItemLabels(page)).toEqual(['milk', 'eggs', 'tea']);
  });

  test('continues in the previous item after Backspace removes one', async ({ page }) => {
    for (let count = 0; count < 4; count += 1) await page.keyboard.press('Backspace');
    await page.keyboard.type(' (six)');

    await expect.poll(() => getItemLabels(page)).toEqual(['milk', 'eggs (six)']);
  });

  test('is reordered by a drag', async ({ page }) => {
    await pressButtons(page, 'Done');
    const getItem = (text) => page.getByText(text, { exact: true }).filter({ visible: true });

    await startDrag(page, getItem('tea'), getItem('milk'));
    await page.mouse.up();

    await expect.poll(() => getItemLabels(page)).toEqual(['tea', 'milk', 'eggs']);
  });
});

test('tapping a line puts the cursor at its end', async ({ page }) => {
  await openScenario(page, 'sample');
  await pressButtons(page, 'Recipes', 'Baking', 'Lemon drizzle cake');

  await page.getByText(/4 eggs$/).click();
  await page.keyboard.type(', sugar');

  await expect(getField(page, 'Note text')).toHaveValue(/4 eggs, sugar\n\nBake/);
});

test('typing continues at the cursor after the window of a long note moves', async ({ page }) => {
  await openScenario(page, 'edge-cases');
  await pressButtons(page, 'Longest note', 'Edit');
  const lastWindowText = await getField(page, 'Note text').inputValue();

  await pressButtons(page, 'Earlier text');
  await page.keyboard.type('New. ');
  await pressButtons(page, 'Show all');

  const body = await getField(page, 'Note text').inputValue();
  expect(body.slice(body.indexOf('New. '))).toBe(`New. ${lastWindowText}`);
});

test.describe('a distant match', () => {
  // In the preview, about one of a hundred such scrolls stops before the match. The cause is unknown.
  test.describe.configure({ retries: 1 });

  for (const [noteTitle, query] of [
    ['Longest note', 'zeppelin'],
    ['Longest list', 'Item 700'],
  ]) {
    test(`a search result in "${noteTitle}" opens scrolled to its match`, async ({ page }) => {
      await openScenario(page, 'edge-cases');
      await pressButtons(page, 'Search notes');
      await getField(page, 'Search notes').fill(query);

      await pressButtons(page, noteTitle);

      await expect(getField(page, 'Find in note')).toBeVisible();
      await expect(page.getByText(query, { exact: true }).filter({ visible: true })).toBeInViewport(
        {
          timeout: 45_000,
        },
      );
    });
  }
});
