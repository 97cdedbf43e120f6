import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchTarget } from '../../components/controls/TouchTarget';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { NodeTile } from '../../components/nodes/NodeTile';
import { AppText, type TextTone } from '../../components/text/AppText';
import { getRemainingDays, type DeletedBranch } from '../../domain/deletedBranch';
import { useColorTokens } from '../../hooks/useColorTokens';
import { RECENTLY_DELETED_STRINGS } from '../../strings/branchStrings';
import { formatNodeTitle } from '../../strings/nodeStrings';
import { CORNER_RADII } from '../../theme/layoutTokens';

interface DeletedBranchCardProps {
  branch: DeletedBranch;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedBranchCard({
  branch,
  onRestore,
  onPurge,
}: DeletedBranchCardProps): ReactElement {
  const colors = useColorTokens();
  const title = formatNodeTitle(branch.rootNode);

  function renderButton(text: string, tone: TextTone, onPress: () => void): ReactElement {
    return (
      <TouchTarget label={`${text}: ${title}`} style={styles.button} onPress={onPress}>
        <AppText variant="heading" tone={tone}>
          {text}
        </AppText>
      </TouchTarget>
    );
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <SummaryCard
        tile={<NodeTile node={branch.rootNode} />}
        title={title}
        details={RECENTLY_DELETED_STRINGS.formatDetails(
          branch.entries.length,
          getRemainingDays(branch, Date.now()),
        )}
      />
      <View style={[styles.buttons, { borderTopColor: colors.separator }]}>
        {renderButton(RECENTLY_DELETED_STRINGS.deleteNow, 'dangerLabel', onPurge)}
        {renderButton(RECENTLY_DELETED_STRINGS.restore, 'linkLabel', onRestore)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADII.card },
  buttons: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  button: { flex: 1, alignItems: 'center' },
});
