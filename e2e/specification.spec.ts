import { expect, test } from '@playwright/test';
import {
  createFolder,
  createNote,
  getControl,
  openScenario,
  pressButtons,
  restartApp,
  startDrag,
} from './support/pageActions';

test.beforeEach(({ page }) => openScenario(page, 'fresh'));

test('1: a fresh install shows the empty message after a reload', async ({ page }) => {
  await restartApp(page);

  await expect(page.getByText('No notes yet — tap + to create one.')).toBeVisible();
});

test('2: nested folders and their note persist across a reload', async ({ page }) => {
  for (const title of ['A', 'B']) {
    await createFolder(page, title);
    await pressButtons(page, title);
  }
  await createNote(page, 'Milk');

  await restartApp(page);

  await expect(getControl(page, 'A')).toContainText('1 item');
  await pressButtons(page, 'A', 'B');
  await expect(page.getByRole('navigation')).toHaveText('Root › A › B');
  await expect(getControl(page, 'Milk')).toBeVisible();
});

test('6: the order after a real drag persists across a reload', async ({ page }) => {
  for (const title of ['One', 'Two', 'Three']) await createNote(page, title);
  const cards = page.getByRole('button', { name: /^(One|Two|Three)$/ });

  await startDrag(page, getControl(page, 'Three'), getControl(page, 'One'));
  await page.mouse.up();
  await expect(cards.first()).toContainText('Three');
  await restartApp(page);

  await expect(cards).toContainText(['Three', 'One', 'Two']);
});
