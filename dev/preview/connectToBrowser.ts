import type { UiServices } from '../../src/services/AppServices';
import type { FileStore } from '../../src/services/FileStore';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { FakeFile } from '../fakes/FakeConditions';
import { FakePopupMenu } from '../fakes/FakePopupMenu';
import { drawSamplePhoto } from './drawSamplePhoto';

const SAMPLE_TRANSCRIPT = 'and the warranty card';
const TRANSCRIPT_DELAY_MS = 600;

function openFileDialog(acceptedTypes: string): Promise<FakeFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes,
  });
  const closed = new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
  });
  input.click();
  return closed.then(async () => {
    const file = input.files?.[0];
    return file === undefined
      ? null
      : { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  });
}

function downloadFile(uri: string): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: uri.slice(uri.lastIndexOf('/') + 1),
  }).click();
}

function addObjectUrls(files: FileStore, { disk }: FakeDevice): FileStore {
  const objectUrlsByBytes = new WeakMap<Uint8Array, string>();
  return {
    ...files,
    getUri: (path) => {
      const uri = files.getUri(path);
      const bytes = disk.filesByUri.get(uri);
      if (bytes === undefined) return uri;
      if (!objectUrlsByBytes.has(bytes)) {
        objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes.slice()])));
      }
      return `${objectUrlsByBytes.get(bytes)}#${uri}`;
    },
  };
}

/** Lets the fake device display, pick and download real files, and follow the tab's visibility. */
export function connectToBrowser(device: FakeDevice): UiServices {
  const { services, conditions } = device;
  conditions.chooseFile = (source): Promise<FakeFile | null> =>
    source === 'camera'
      ? drawSamplePhoto(1)
      : openFileDialog(source === 'gallery' ? 'image/*' : '');
  document.addEventListener('visibilitychange', () =>
    device.setLifecycleState(document.hidden ? 'background' : 'active'),
  );

  return {
    ...services,
    PopupMenu: FakePopupMenu,
    documentFiles: addObjectUrls(services.documentFiles, device),
    cacheFiles: addObjectUrls(services.cacheFiles, device),
    shareSheet: {
      shareFile: (uri, mimeType) =>
        services.shareSheet.shareFile(uri, mimeType).then(() => downloadFile(uri)),
      shareText: (text) =>
        services.shareSheet
          .shareText(text)
          .then(() => window.alert(`The share sheet receives:\n\n${text}`)),
    },
    speechInput: {
      ...services.speechInput,
      start: () => {
        setTimeout(() => device.emitTranscript('interim', SAMPLE_TRANSCRIPT), TRANSCRIPT_DELAY_MS);
        return services.speechInput.start();
      },
    },
    // This behaves like React Native's idle callback. Chromium's own waits 50 ms between calls.
    taskScheduler: {
      waitForIdle: () => scheduler.postTask(() => undefined, { priority: 'background' }),
    },
  };
}
