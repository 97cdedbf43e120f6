import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { Backup } from '../../domain/backupPolicy';
import { useAppStores } from '../../hooks/useAppStores';
import { useOverlays } from '../../hooks/useOverlays';
import { useNodeCount } from '../../hooks/useTreeStore';
import { getBackupPath } from '../../storage/backupFiles';
import { EXPORT_FORMATS } from '../../stores/transfer/exportFormats';
import { BACKUP_STRINGS } from '../../strings/backupStrings';
import { formatDayAndTime } from '../../strings/formatDate';
import { formatFileSize } from '../../strings/formatFileSize';
import { ActionButton } from '../controls/ActionButton';
import { BottomSheet } from '../overlays/BottomSheet';
import { ConfirmationModal } from '../overlays/ConfirmationModal';
import { AppText } from '../text/AppText';

interface BackupSheetProps {
  backup: Backup;
}

export function BackupSheet({ backup }: BackupSheetProps): ReactElement {
  const { services, imports, shareActions } = useAppStores();
  const { openOverlay, closeOverlay } = useOverlays();
  const currentNodeCount = useNodeCount();

  function confirmRestore(): void {
    openOverlay(
      <ConfirmationModal
        title={BACKUP_STRINGS.restoreQuestion}
        message={BACKUP_STRINGS.formatRestoreExplanation(
          backup.createdAt,
          backup.nodeCount,
          currentNodeCount,
        )}
        confirmLabel={BACKUP_STRINGS.restore}
        isDestructive={currentNodeCount > 0}
        onConfirm={() => void imports.getState().restoreBackup(backup.fileName)}
      />,
    );
  }

  function shareBackup(): void {
    closeOverlay();
    void shareActions.sendFile(
      services.documentFiles.getUri(getBackupPath(backup.fileName)),
      EXPORT_FORMATS.treenotes.mimeType,
    );
  }

  return (
    <BottomSheet title={formatDayAndTime(backup.createdAt)}>
      <AppText variant="message" tone="secondaryLabel">
        {BACKUP_STRINGS.formatDetails(backup)} · {formatFileSize(backup.sizeBytes)}
      </AppText>
      <ActionButton
        icon={History}
        label={BACKUP_STRINGS.restoreThisBackup}
        onPress={confirmRestore}
      />
      <ActionButton
        appearance="tinted"
        icon={Share}
        label={BACKUP_STRINGS.shareThisBackup}
        onPress={shareBackup}
      />
    </BottomSheet>
  );
}
