import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import {
  chooseFile,
  getControl,
  openScenario,
  pressButtons,
  selectMenuItem,
} from './support/pageActions';

test('an export brings the pictures to a new phone', async ({ page }) => {
  await openScenario(page, 'sample');
  await selectMenuItem(page, 'More options', 'Settings');
  const downloadEvent = page.waitForEvent('download');
  await pressButtons(page, 'Export', 'Export and share');
  const download = await downloadEvent;

  await openScenario(page, 'fresh');
  await pressButtons(page, 'Import from a file');
  await chooseFile(
    page,
    'Choose a file',
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
  await getControl(page, 'Replace all', 'radio').click();
  await pressButtons(page, /^Replace all with/);

  await expect(getControl(page, 'Print for the hallway').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('scrolling an imported folder of 5,000 notes keeps the mounted rows bounded', async ({
  page,
}) => {
  const outlines = Array.from(
    { length: 5000 },
    (_, index) => `<outline text="Row ${index}"/>`,
  ).join('');
  await openScenario(page, 'fresh');
  await pressButtons(page, 'Import from a file');
  await chooseFile(
    page,
    'Choose a file',
    'rows.opml',
    `<opml version="2.0"><body>${outlines}</body></opml>`,
  );
  await pressButtons(page, 'Merge 5,000 items', /^Imported/);

  await getControl(page, 'Row 3').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByRole('button', { name: /^Row 2\d\d$/ }).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });

  expect(await page.getByRole('button', { name: /^Row/ }).count()).toBeLessThan(120);
});
