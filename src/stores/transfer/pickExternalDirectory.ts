import type { ExternalDirectory } from '../../services/ExternalStorage';
import { BACKUP_STRINGS } from '../../strings/backupStrings';
import type { CoreStores } from '../createCoreStores';

/** Resolves to null when the user cancels, and after showing a failure. */
export async function pickExternalDirectory({
  services,
  systemUi,
  notices,
}: CoreStores): Promise<ExternalDirectory | null> {
  if (services.externalStorage === null) return null;
  try {
    return await systemUi.openSystemUi(services.externalStorage.pickDirectory);
  } catch {
    notices.getState().showError(BACKUP_STRINGS.chooseDirectoryFailed);
    return null;
  }
}
