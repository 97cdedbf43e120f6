import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListProgress } from '../../domain/listLine';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import { ProgressBar } from '../feedback/ProgressBar';

interface ListProgressBarProps {
  progress: ListProgress;
}

export function ListProgressBar({ progress }: ListProgressBarProps): ReactElement | null {
  if (progress.itemCount === 0) return null;
  return (
    <View style={styles.container}>
      <ProgressBar
        percent={(100 * progress.checkedCount) / progress.itemCount}
        text={NODE_STRINGS.formatProgress(progress)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 6 },
});
