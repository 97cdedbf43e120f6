import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { FormFootnote } from '../../components/form/FormFootnote';
import { HeaderTextButton } from '../../components/layout/HeaderTextButton';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ConfirmationModal } from '../../components/overlays/ConfirmationModal';
import { compareByCodeUnit } from '../../domain/compareText';
import type { DeletedBranch } from '../../domain/deletedBranch';
import { useAppStores } from '../../hooks/useAppStores';
import { useOverlays } from '../../hooks/useOverlays';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTreeStore } from '../../hooks/useTreeStore';
import { BRANCH_STRINGS, RECENTLY_DELETED_STRINGS } from '../../strings/branchStrings';
import { CARD_GAP } from '../../theme/layoutTokens';
import { DeletedBranchCard } from './DeletedBranchCard';

export function RecentlyDeletedScreen(): ReactElement {
  const { branchActions } = useAppStores();
  const { openOverlay } = useOverlays();
  const branchesById = useTreeStore(({ notebook }) => notebook.deletedBranchesById);
  const branches = useMemo(
    () =>
      [...branchesById.values()].sort((left, right) =>
        compareByCodeUnit(right.deletedAt, left.deletedAt),
      ),
    [branchesById],
  );
  const hasBranches = branches.length > 0;

  function confirmPurge(purgedBranches: readonly DeletedBranch[]): void {
    const nodeCount = purgedBranches.reduce((count, branch) => count + branch.entries.length, 0);
    openOverlay(
      <ConfirmationModal
        title={RECENTLY_DELETED_STRINGS.formatPermanentQuestion(nodeCount)}
        message={RECENTLY_DELETED_STRINGS.permanentWarning}
        confirmLabel={BRANCH_STRINGS.delete}
        onConfirm={() => branchActions.purgeBranches(purgedBranches)}
      />,
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader
        title={RECENTLY_DELETED_STRINGS.title}
        rightItems={
          hasBranches && (
            <HeaderTextButton
              label={RECENTLY_DELETED_STRINGS.empty}
              onPress={() => confirmPurge(branches)}
            />
          )
        }
      />
      <FlatList
        data={branches}
        renderItem={({ item: branch }) => (
          <DeletedBranchCard
            branch={branch}
            onRestore={() => void branchActions.restoreBranch(branch)}
            onPurge={() => confirmPurge([branch])}
          />
        )}
        windowSize={7}
        ListHeaderComponent={
          hasBranches ? <FormFootnote text={RECENTLY_DELETED_STRINGS.explanation} /> : null
        }
        ListEmptyComponent={
          <EmptyPlaceholder
            icon={Trash}
            title={RECENTLY_DELETED_STRINGS.emptyTitle}
            message={RECENTLY_DELETED_STRINGS.emptyHint}
          />
        }
        contentContainerStyle={[styles.content, usePagePadding()]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
});
