import type { ReactElement } from 'react';
import { BackupTimeline } from '../../components/backups/BackupTimeline';
import { ActionButton } from '../../components/controls/ActionButton';
import { BottomBar } from '../../components/layout/BottomBar';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppStores } from '../../hooks/useAppStores';
import { BACKUP_STRINGS } from '../../strings/backupStrings';
import { BackupMirrorSection } from './BackupMirrorSection';

export function BackupsScreen(): ReactElement {
  const { services, backups } = useAppStores();
  return (
    <ScreenFrame
      footer={
        <BottomBar layout="actions">
          <ActionButton
            label={BACKUP_STRINGS.backUpNow}
            onPress={() => void backups.getState().backUpNow()}
          />
        </BottomBar>
      }
    >
      <ScreenHeader title={BACKUP_STRINGS.title} />
      <BackupTimeline header={services.externalStorage && <BackupMirrorSection />} />
    </ScreenFrame>
  );
}
