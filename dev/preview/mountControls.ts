import { formatAppLink } from '../../src/domain/appLink';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { drawSamplePhoto } from './drawSamplePhoto';
import type { BrowserDisk } from './openBrowserDisk';

/** Adds a collapsible panel that resets the preview and simulates device events. */
export function mountControls(device: FakeDevice, disk: BrowserDisk): void {
  const { conditions } = device;
  const panel = document.createElement('details');
  panel.style.cssText =
    'position:fixed;left:0;bottom:64px;padding:6px;font:13px sans-serif;background:#ddd;color:#000';
  panel.append(Object.assign(document.createElement('summary'), { textContent: 'Device' }));

  function addButton(textContent: string, onclick: () => unknown): void {
    const button = Object.assign(document.createElement('button'), { textContent, onclick });
    button.style.cssText = 'display:block;width:100%;margin-top:4px';
    panel.append(button);
  }

  function addCheckbox(text: string, onChange: (isChecked: boolean) => unknown): void {
    const checkbox = Object.assign(document.createElement('input'), { type: 'checkbox' });
    checkbox.onchange = (): unknown => onChange(checkbox.checked);
    const label = document.createElement('label');
    label.style.display = 'block';
    label.append(checkbox, text);
    panel.append(label);
  }

  addCheckbox('In the background', (isChecked) =>
    device.setLifecycleState(isChecked ? 'background' : 'active'),
  );
  addCheckbox('Storage is full', (isChecked) => (conditions.isStorageFull = isChecked));
  addCheckbox('Camera is denied', (isChecked) => (conditions.isCameraDenied = isChecked));
  addCheckbox(
    'Microphone is denied',
    (isChecked) => (conditions.speechError = isChecked ? 'denied' : null),
  );
  addCheckbox(
    'Speech is offline',
    (isChecked) => (conditions.speechError = isChecked ? 'offlineUnavailable' : null),
  );
  addButton('Share two photos', async () => {
    const photos = await Promise.all([0, 1].map(drawSamplePhoto));
    device.shareContent(photos.map((photo) => photo.bytes));
  });
  addButton('Share a link', () =>
    device.shareContent(['Ten walks near Sintra https://example.com/walks']),
  );
  addButton('Tap the new-note widget', () =>
    device.openDeepLink(formatAppLink({ type: 'new-note', folderId: null })),
  );
  addButton('Reset', () => disk.eraseDisk().then(() => location.reload()));
  document.body.append(panel);
}
