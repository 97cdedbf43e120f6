import { expect, test } from '@playwright/test';
import {
  createFolder,
  createNote,
  getControl,
  goBack,
  openScenario,
  pressButtons,
} from './support/pageActions';

test.use({ viewport: { width: 390, height: 500 } });

test('Back keeps the scroll position of the parent folder', async ({ page }) => {
  await openScenario(page, 'sample');
  await getControl(page, 'Boiler service').scrollIntoViewIfNeeded();
  const boxBefore = await getControl(page, 'Recipes').boundingBox();

  await pressButtons(page, 'Recipes');
  await goBack(page);

  await expect.poll(() => getControl(page, 'Recipes').boundingBox()).toEqual(boxBefore);
});

test('a new folder is scrolled into view', async ({ page }) => {
  await openScenario(page, 'sample');

  await createFolder(page, 'Garden');

  await expect(getControl(page, 'Garden')).toBeInViewport();
});

test('a new note is scrolled into view after Back', async ({ page }) => {
  await openScenario(page, 'sample');

  await createNote(page, 'Seeds');

  await expect(getControl(page, 'Seeds')).toBeInViewport();
});
