export async function openScenario(page, scenarioName) {
  await page.goto(`/?scenario=${scenarioName}`);
  await page.getByRole('button').first().waitFor();
}

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getControl(page, name).click();
}

export async function selectMenuItem(page, menuName, ...itemNames) {
  await pressButtons(page, menuName);
  for (const name of itemNames) await getControl(page, name, 'menuitem').click();
}

export function getField(page, label) {
  return page.locator('input, textarea').and(page.getByLabel(label, { exact: true }));
}

export function setConditions(page, conditions) {
  return page.evaluate(
    (values) => void Object.assign(window.fakeDevice.conditions, values),
    conditions,
  );
}

export async function createFolder(page, title) {
  await selectMenuItem(page, 'Add', 'New folder');
  await getField(page, 'Folder name').fill(title);
  await pressButtons(page, 'Create');
}

/** Backgrounds the app, which flushes its writes, and reloads once IndexedDB has stored them. */
export async function restartApp(page) {
  await page.evaluate(async () => {
    window.fakeDevice.setLifecycleState('background');
    await new Promise((resolve) => setTimeout(resolve));
    await window.fakeDevice.disk.waitForWrites();
  });
  await page.reload();
}

const LONG_PRESS_DURATION_MS = 900;

/** Long-presses source and moves it onto target. The caller releases the mouse button. */
export async function startDrag(page, source, target) {
  await source.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 30 });
}

export async function chooseFile(page, buttonName, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export function goBack(page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click();
}

export async function createNote(page, title) {
  await selectMenuItem(page, 'Add', 'New note');
  await getField(page, 'Title').fill(title);
  await goBack(page);
}
