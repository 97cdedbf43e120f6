import { TEMPORARY_DIRECTORIES } from '../storage/temporaryFiles';
import { writeFileBytes } from '../storage/writeFileBytes';
import { SHARE_STRINGS } from '../strings/shareStrings';
import type { CoreStores } from './createCoreStores';

// Android's share intent has failed from about 128 KB of text.
export const MAX_SHARED_TEXT_LENGTH = 50_000;

export interface ShareActions {
  sendText: (text: string) => Promise<void>;
  sendFile: (uri: string, mimeType: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

export function createShareActions({ services, systemUi, notices }: CoreStores): ShareActions {
  const { cacheFiles, clipboard, shareSheet } = services;

  async function openShareSheet(task: () => Promise<void>): Promise<void> {
    try {
      await systemUi.openSystemUi(task);
    } catch {
      notices.getState().showError(SHARE_STRINGS.shareFailed);
    }
  }

  function writeTextFile(text: string): string {
    const path = `${TEMPORARY_DIRECTORIES.outgoingShare}/fernfold-notes.txt`;
    writeFileBytes(cacheFiles, path, new TextEncoder().encode(text));
    return cacheFiles.getUri(path);
  }

  return {
    sendText: (text) =>
      openShareSheet(() =>
        text.length > MAX_SHARED_TEXT_LENGTH
          ? shareSheet.shareFile(writeTextFile(text), 'text/plain')
          : shareSheet.shareText(text),
      ),
    sendFile: (uri, mimeType) => openShareSheet(() => shareSheet.shareFile(uri, mimeType)),
    copyText: async (text) => {
      try {
        await clipboard.copyText(text);
        notices.getState().showSuccess(SHARE_STRINGS.copied);
      } catch {
        notices.getState().showError(SHARE_STRINGS.copyFailed);
      }
    },
  };
}
