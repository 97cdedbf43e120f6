import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FormPickerRow } from '../../components/form/FormPickerRow';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { BACKUP_INTERVALS_HOURS } from '../../domain/backupPolicy';
import { LOCK_TIMEOUTS_SEC } from '../../domain/lockPolicy';
import { MAX_BACKUPS_KEPT } from '../../domain/settings';
import { useAppStores } from '../../hooks/useAppStores';
import { useSetting } from '../../hooks/useSetting';
import { useTreeStore } from '../../hooks/useTreeStore';
import { BACKUP_STRINGS } from '../../strings/backupStrings';
import { RECENTLY_DELETED_STRINGS } from '../../strings/branchStrings';
import { formatNumber } from '../../strings/formatCount';
import { formatCardDate } from '../../strings/formatDate';
import { KEYWORD_STRINGS } from '../../strings/keywordStrings';
import { LOCK_STRINGS } from '../../strings/lockStrings';
import { APP_INFO_STRINGS, PREFERENCE_STRINGS } from '../../strings/preferenceStrings';
import { EXPORT_STRINGS, IMPORT_STRINGS } from '../../strings/transferStrings';
import type { AppScreenProps } from '../AppRouteParams';
import { AppearanceSection } from './AppearanceSection';

const BACKUP_COUNTS = Array.from({ length: MAX_BACKUPS_KEPT }, (_, index) => index + 1);

export function PreferencesScreen({ navigation }: AppScreenProps<'Preferences'>): ReactElement {
  const { lock, backups } = useAppStores();
  const hasPassword = useStore(lock, (state) => state.hasPassword);
  const latestBackup = useStore(backups, (state) => state.backups[0]);
  const keywordCount = useTreeStore(({ notebook }) => notebook.keywordsById.size);
  const deletedCount = useTreeStore(({ notebook }) => notebook.deletedBranchesById.size);
  const [lockTimeoutSec, setLockTimeoutSec] = useSetting('lockTimeoutSec');
  const [backupEveryHours, setBackupEveryHours] = useSetting('backupEveryHours');
  const [backupsKept, setBackupsKept] = useSetting('backupsKept');

  function openPasswordScreen(): void {
    if (hasPassword) navigation.navigate('PasswordOptions');
    else navigation.navigate('PasswordForm', { mode: 'set' });
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={PREFERENCE_STRINGS.title} />
      <PageScrollView>
        <AppearanceSection />
        <FormSection title={PREFERENCE_STRINGS.privacy}>
          <FormRow
            icon={Lock}
            label={LOCK_STRINGS.password}
            value={hasPassword ? PREFERENCE_STRINGS.on : PREFERENCE_STRINGS.off}
            onPress={openPasswordScreen}
          />
          <FormPickerRow
            icon={Timer}
            label={LOCK_STRINGS.lockAfter}
            options={LOCK_TIMEOUTS_SEC}
            value={lockTimeoutSec}
            formatOption={LOCK_STRINGS.formatTimeout}
            onChange={setLockTimeoutSec}
          />
        </FormSection>
        <FormSection title={BACKUP_STRINGS.title}>
          <FormPickerRow
            icon={CalendarClock}
            label={BACKUP_STRINGS.interval}
            options={BACKUP_INTERVALS_HOURS}
            value={backupEveryHours}
            formatOption={BACKUP_STRINGS.formatInterval}
            onChange={setBackupEveryHours}
          />
          <FormPickerRow
            icon={Layers}
            label={BACKUP_STRINGS.backupsKept}
            options={BACKUP_COUNTS}
            value={backupsKept}
            formatOption={formatNumber}
            onChange={setBackupsKept}
          />
          <FormRow
            icon={History}
            label={BACKUP_STRINGS.restoreFromBackup}
            value={latestBackup ? formatCardDate(latestBackup.createdAt) : BACKUP_STRINGS.noBackups}
            onPress={() => navigation.navigate('Backups')}
          />
        </FormSection>
        <FormSection title={PREFERENCE_STRINGS.yourNotes}>
          <FormRow
            icon={Upload}
            label={EXPORT_STRINGS.title}
            onPress={() => navigation.navigate('Export', { nodeId: null })}
          />
          <FormRow
            icon={Download}
            label={IMPORT_STRINGS.title}
            onPress={() => navigation.navigate('ImportReview')}
          />
          <FormRow
            icon={Tag}
            label={KEYWORD_STRINGS.title}
            value={formatNumber(keywordCount)}
            onPress={() => navigation.navigate('Keywords')}
          />
          <FormRow
            icon={Trash}
            label={RECENTLY_DELETED_STRINGS.title}
            value={formatNumber(deletedCount)}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </FormSection>
        <FormSection>
          <FormRow
            icon={Info}
            label={APP_INFO_STRINGS.title}
            onPress={() => navigation.navigate('AppInfo')}
          />
        </FormSection>
      </PageScrollView>
    </ScreenFrame>
  );
}
