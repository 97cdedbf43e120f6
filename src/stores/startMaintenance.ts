import { formatAppLink } from '../domain/appLink';
import type { AppShortcut } from '../services/AppShortcuts';
import type { Unsubscribe } from '../services/Unsubscribe';
import { removeTemporaryFiles } from '../storage/temporaryFiles';
import { NODE_STRINGS } from '../strings/nodeStrings';
import { SEARCH_STRINGS } from '../strings/searchStrings';
import type { AppStores } from './createAppStores';

// The first screen renders before any of this work starts.
export const MAINTENANCE_DELAY_MS = 2000;

const APP_SHORTCUTS: readonly AppShortcut[] = [
  {
    id: 'newNote',
    title: NODE_STRINGS.newNote,
    url: formatAppLink({ type: 'new-note', folderId: null }),
  },
  {
    id: 'newChecklist',
    title: NODE_STRINGS.newChecklist,
    url: formatAppLink({ type: 'new-checklist', folderId: null }),
  },
  { id: 'search', title: SEARCH_STRINGS.title, url: formatAppLink({ type: 'search' }) },
];

/** Backs up and cleans up, at launch and on backgrounding. It requires a fully loaded notebook. */
export function startMaintenance(stores: AppStores): Unsubscribe {
  const {
    services,
    storage,
    backups,
    backupMirror,
    imports,
    operations,
    branchActions,
    pictureActions,
  } = stores;

  function runPeriodicTasks(): void {
    branchActions.purgeExpiredBranches();
    storage.scheduleCommit();
    void backups.getState().backUpIfDue();
  }

  // Android can recreate the activity, and so call this again, while an import is under way.
  if (imports.getState().file === null && operations.getState().operation === null) {
    removeTemporaryFiles(services.cacheFiles, 'consumedFiles');
    removeTemporaryFiles(services.cacheFiles, 'stagedImages');
    removeTemporaryFiles(services.cacheFiles, 'outgoingShare');
  }
  void pictureActions.recoverPendingPicture();
  // Both are repeated: the mirror by the next backup, which reports a failure, and shortcuts at the next launch.
  void Promise.allSettled([
    backupMirror.getState().loadMirror(),
    services.appShortcuts.setShortcuts(APP_SHORTCUTS),
  ]);

  const timer = setTimeout(runPeriodicTasks, MAINTENANCE_DELAY_MS);
  const unsubscribe = services.appLifecycle.subscribe((state) => {
    if (state === 'background') runPeriodicTasks();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
