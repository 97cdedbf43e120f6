import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { StandalonePage } from '../../components/layout/StandalonePage';
import { ConfirmationModal } from '../../components/overlays/ConfirmationModal';
import { useAppStores } from '../../hooks/useAppStores';
import { useOverlays } from '../../hooks/useOverlays';
import { BACKUP_STRINGS, RECOVERY_STRINGS } from '../../strings/backupStrings';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { RecoveryBackupList } from './RecoveryBackupList';

export function RecoveryScreen(): ReactElement {
  const { startup, backups, notices } = useAppStores();
  const { openOverlay } = useOverlays();
  const { status, readableNodeCount, loadApp, recoverNotebook } = useStore(startup);
  const hasBackups = useStore(backups, (state) => state.backups.length > 0);
  const [isListOpen, setIsListOpen] = useState(false);
  const isMissing = status === 'missing';
  const reportFailure = (): void => notices.getState().showError(RECOVERY_STRINGS.stillUnreadable);
  const openReadableNotes = (): void => void recoverNotebook().catch(reportFailure);

  async function retryLoad(): Promise<void> {
    await loadApp();
    if (startup.getState().status !== 'ready') reportFailure();
  }

  function confirmOpenReadable(): void {
    openOverlay(
      <ConfirmationModal
        title={RECOVERY_STRINGS.openReadableQuestion}
        message={RECOVERY_STRINGS.formatOpenReadableExplanation(readableNodeCount)}
        confirmLabel={RECOVERY_STRINGS.open}
        onConfirm={openReadableNotes}
      />,
    );
  }

  if (isListOpen) return <RecoveryBackupList onClose={() => setIsListOpen(false)} />;

  const restoreButton = (
    <ActionButton
      appearance={isMissing ? 'filled' : 'tinted'}
      label={BACKUP_STRINGS.restoreFromBackup}
      disabled={!hasBackups}
      onPress={() => setIsListOpen(true)}
    />
  );
  return (
    <StandalonePage>
      {isMissing ? (
        <EmptyPlaceholder
          icon={ArchiveRestore}
          title={RECOVERY_STRINGS.missingTitle}
          message={RECOVERY_STRINGS.missing}
        >
          {restoreButton}
          <ActionButton
            appearance="plain"
            label={RECOVERY_STRINGS.startEmpty}
            onPress={openReadableNotes}
          />
        </EmptyPlaceholder>
      ) : (
        <EmptyPlaceholder
          isFailure
          icon={TriangleAlert}
          title={RECOVERY_STRINGS.unreadableTitle}
          message={RECOVERY_STRINGS.unreadable}
        >
          <ActionButton label={COMMON_STRINGS.tryAgain} onPress={() => void retryLoad()} />
          {restoreButton}
          <ActionButton
            appearance="plain"
            label={RECOVERY_STRINGS.openReadable}
            onPress={confirmOpenReadable}
          />
        </EmptyPlaceholder>
      )}
    </StandalonePage>
  );
}
