import { useNavigation } from '@react-navigation/native';
import { ConfirmationModal } from '../components/overlays/ConfirmationModal';
import { collectBranchNodes } from '../domain/treeTraversal';
import { useAppStores } from '../hooks/useAppStores';
import { useOverlays } from '../hooks/useOverlays';
import type { MenuAction } from '../services/PopupMenu';
import { BRANCH_STRINGS } from '../strings/branchStrings';
import type { AppNavigation } from './AppRouteParams';

type BranchCommands = Record<'copy' | 'move' | 'share' | 'delete', MenuAction>;

/** The commands that a note's menu, a folder's menu and the selection toolbar have in common. */
export function useBranchCommands(
  nodeIds: readonly string[],
  onDeleteConfirmed: () => void,
): BranchCommands {
  const navigation = useNavigation<AppNavigation>();
  const { tree, branchActions, createSlicer } = useAppStores();
  const { openOverlay } = useOverlays();

  function deleteBranches(): void {
    onDeleteConfirmed();
    void branchActions.deleteBranches(nodeIds);
  }

  async function confirmDelete(): Promise<void> {
    const nodes = await collectBranchNodes(tree.getState().notebook.tree, nodeIds, createSlicer());
    openOverlay(
      <ConfirmationModal
        title={BRANCH_STRINGS.formatDeleteQuestion(nodes.length)}
        message={BRANCH_STRINGS.deleteExplanation}
        confirmLabel={BRANCH_STRINGS.delete}
        onConfirm={deleteBranches}
      />,
    );
  }

  return {
    copy: {
      title: BRANCH_STRINGS.copy,
      symbolName: 'doc.on.doc',
      onSelect: () => navigation.navigate('TargetPicker', { operation: 'copy', nodeIds }),
    },
    move: {
      title: BRANCH_STRINGS.move,
      symbolName: 'folder',
      onSelect: () => navigation.navigate('TargetPicker', { operation: 'move', nodeIds }),
    },
    share: {
      title: BRANCH_STRINGS.share,
      symbolName: 'square.and.arrow.up',
      onSelect: () => navigation.navigate('ShareComposer', { nodeIds }),
    },
    delete: {
      title: BRANCH_STRINGS.delete,
      symbolName: 'trash',
      isDestructive: true,
      onSelect: () => void confirmDelete(),
    },
  };
}
