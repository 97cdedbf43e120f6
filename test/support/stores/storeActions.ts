import { flushWrites, shiftClock } from './launchStores';
import { getBackups } from './storeQueries';

export function addNote(app, title, parentId = null) {
  app.tree.getState().createNode(parentId, { id: title, title });
}

export async function pressUndo(app) {
  app.notices
    .getState()
    .notices.find(({ kind }) => kind === 'undo')
    .action.onPress();
  await flushWrites(app);
}

/** Moves the clock first, so that each backup has a date of its own. Returns the file's name. */
export async function backUpAfter(app, hourCount = 1) {
  shiftClock(hourCount);
  await app.backups.getState().backUpNow();
  return getBackups(app).find(({ createdAt }) => Date.parse(createdAt) === Date.now())?.fileName;
}

/** Returns the bytes that the share sheet receives. */
export async function exportFile(app, nodeId = null) {
  await app.exportActions.exportNotes({ nodeId, format: 'treenotes', destination: 'shareSheet' });
  return app.device.disk.filesByUri.get(app.device.getCalls('shareFile').at(-1));
}

export async function chooseImportFile(app, content, name = 'notes.json') {
  app.device.conditions.chooseFile = async () => ({
    name,
    bytes: Uint8Array.from(Buffer.from(content)),
  });
  await app.imports.getState().chooseFile();
}
