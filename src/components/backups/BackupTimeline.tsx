import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import type { Backup } from '../../domain/backupPolicy';
import { useAppStores } from '../../hooks/useAppStores';
import { useOverlays } from '../../hooks/useOverlays';
import { usePagePadding } from '../../hooks/usePagePadding';
import { BACKUP_STRINGS } from '../../strings/backupStrings';
import { formatDay, formatDayAndTime, formatTime } from '../../strings/formatDate';
import { formatFileSize } from '../../strings/formatFileSize';
import { HUES } from '../../theme/hues';
import { TouchTarget } from '../controls/TouchTarget';
import { EmptyPlaceholder } from '../feedback/EmptyPlaceholder';
import { GuideLineRow } from '../layout/GuideLineRow';
import { IconTile } from '../layout/IconTile';
import { SummaryCard } from '../layout/SummaryCard';
import { AppText } from '../text/AppText';
import { BackupSheet } from './BackupSheet';

interface BackupTimelineProps {
  header?: ReactElement | null;
}

export function BackupTimeline({ header }: BackupTimelineProps): ReactElement {
  const { openOverlay } = useOverlays();
  const backups = useStore(useAppStores().backups, (state) => state.backups);

  function renderBackup({ item: backup, index }: { item: Backup; index: number }): ReactElement {
    const day = formatDay(backup.createdAt);
    const previousBackup = backups[index - 1];
    const details = BACKUP_STRINGS.formatDetails(backup);
    return (
      <>
        {(previousBackup === undefined || formatDay(previousBackup.createdAt) !== day) && (
          <GuideLineRow kind="heading" hasLineAbove={index > 0} hasLineBelow>
            <AppText role="heading" variant="heading">
              {day}
            </AppText>
          </GuideLineRow>
        )}
        <GuideLineRow kind="card" hasLineAbove hasLineBelow={index < backups.length - 1}>
          <TouchTarget
            label={`${formatDayAndTime(backup.createdAt)}, ${details}`}
            onPress={() => openOverlay(<BackupSheet backup={backup} />)}
          >
            <SummaryCard
              tile={
                backup.isSafetyBackup ? (
                  <IconTile icon={ArchiveRestore} color={HUES.violet.accent} />
                ) : (
                  <IconTile icon={Archive} color={HUES.blue.accent} />
                )
              }
              title={formatTime(backup.createdAt)}
              details={details}
              accessory={
                <AppText variant="caption" tone="secondaryLabel">
                  {formatFileSize(backup.sizeBytes)}
                </AppText>
              }
            />
          </TouchTarget>
        </GuideLineRow>
      </>
    );
  }

  return (
    <FlatList
      data={backups}
      keyExtractor={(backup) => backup.fileName}
      renderItem={renderBackup}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyPlaceholder
          icon={Archive}
          title={BACKUP_STRINGS.emptyTitle}
          message={BACKUP_STRINGS.emptyHint}
        />
      }
      contentContainerStyle={usePagePadding()}
    />
  );
}
