import { collectImagePaths, listReleasedImagePaths } from '../domain/imageReferences';
import {
  buildNotebook,
  countChangedNodes,
  type Notebook,
  type NotebookChange,
} from '../domain/notebook';
import { repairRecords } from '../domain/repairRecords';
import type { TimeSlicer } from '../domain/timeSlicer';
import type { AppServices } from '../services/AppServices';
import { createDatabaseWriter, type DatabaseWriter } from './createDatabaseWriter';
import { createImageFiles, type ImageFiles } from './createImageFiles';
import type { WriteQueue } from './createWriteQueue';
import { mapCollections } from './databaseLayout';
import { getStoredRecords, type DatabaseContents } from './readDatabase';

// Above this, comparing each node's image would take longer than a frame.
const MAX_COMPARED_NODE_COUNT = 10_000;

/** Keeps the database and the image files in step with the notebook in memory. */
export interface NotebookStorage {
  readonly imageFiles: ImageFiles;
  /** Builds the notebook that later changes apply to. Nothing is written before the next commit. */
  openNotebook: (contents: DatabaseContents) => Notebook;
  /** Call it just before the change is applied in memory. */
  persistChange: (change: NotebookChange) => void;
  /** A commit also removes leftover shards and released images. */
  scheduleCommit: () => void;
}

interface OpenDatabase {
  readonly notebook: Notebook;
  readonly writer: DatabaseWriter;
}

export function createNotebookStorage(
  services: AppServices,
  writeQueue: WriteQueue,
  createSlicer: () => TimeSlicer,
): NotebookStorage {
  const imageFiles = createImageFiles({ services, createSlicer, getCommittedImagePaths });
  let database: OpenDatabase | null = null;

  async function getCommittedImagePaths(): Promise<ReadonlySet<string> | null> {
    if (database === null || database.writer.hasUncommittedChanges()) return null;
    const { notebook } = database;
    const { revision } = notebook;
    const imagePaths = await collectImagePaths(notebook, createSlicer());
    return notebook.revision === revision ? imagePaths : null;
  }

  async function commitChanges(): Promise<void> {
    await database?.writer.commitChanges(createSlicer());
    void imageFiles.removeUnreferencedImages();
  }

  function openDatabase(contents: DatabaseContents): OpenDatabase {
    const records = getStoredRecords(contents);
    if (contents.status !== 'damaged') {
      return {
        notebook: buildNotebook(records),
        writer: createDatabaseWriter(services.keyValueStore, contents),
      };
    }
    // The next commit replaces all shards of a damaged database with the repaired records.
    const repairedRecords = repairRecords(records);
    const writer = createDatabaseWriter(services.keyValueStore, {
      ...contents,
      shards: mapCollections(() => []),
    });
    writer.addChange({ saved: repairedRecords });
    return { notebook: buildNotebook(repairedRecords), writer };
  }

  return {
    imageFiles,
    openNotebook: (contents) => {
      database = openDatabase(contents);
      return database.notebook;
    },
    persistChange: (change) => {
      if (database === null) throw new Error('persistChange was called before openNotebook');
      if (countChangedNodes(change) > MAX_COMPARED_NODE_COUNT) imageFiles.releaseAllImages();
      else listReleasedImagePaths(database.notebook, change).forEach(imageFiles.releaseImage);
      database.writer.addChange(change);
      writeQueue.scheduleWrite(commitChanges);
    },
    scheduleCommit: () => writeQueue.scheduleWrite(commitChanges),
  };
}
