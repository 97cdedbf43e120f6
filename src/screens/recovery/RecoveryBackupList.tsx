import type { ReactElement } from 'react';
import { BackupTimeline } from '../../components/backups/BackupTimeline';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StandaloneHeader } from '../../components/layout/StandaloneHeader';
import { BACKUP_STRINGS } from '../../strings/backupStrings';

interface RecoveryBackupListProps {
  onClose: () => void;
}

export function RecoveryBackupList({ onClose }: RecoveryBackupListProps): ReactElement {
  return (
    <ScreenFrame hasHeader={false}>
      <StandaloneHeader title={BACKUP_STRINGS.title} onCancel={onClose} />
      <BackupTimeline />
    </ScreenFrame>
  );
}
