import FolderSync from 'lucide-react-native/icons/folder-sync';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FormRow } from '../../components/form/FormRow';
import { FormSection } from '../../components/form/FormSection';
import { useAppStores } from '../../hooks/useAppStores';
import { BACKUP_STRINGS } from '../../strings/backupStrings';
import { SPACING_SCALE } from '../../theme/layoutTokens';

export function BackupMirrorSection(): ReactElement {
  const { backups, backupMirror } = useAppStores();
  const { mirror, setDirectory } = useStore(backupMirror);
  return (
    <View style={styles.section}>
      <FormSection footnote={BACKUP_STRINGS.externalDirectoryHint}>
        <FormRow
          icon={FolderSync}
          label={BACKUP_STRINGS.externalDirectory}
          value={mirror?.directory.name ?? BACKUP_STRINGS.chooseDirectory}
          onPress={() => void backups.getState().chooseMirrorDirectory()}
        />
        {mirror !== null && (
          <FormRow
            icon={FolderX}
            label={BACKUP_STRINGS.stopCopying}
            onPress={() => setDirectory(null)}
          />
        )}
      </FormSection>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING_SCALE.sm },
});
