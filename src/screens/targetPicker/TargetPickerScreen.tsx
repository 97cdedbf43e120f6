import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NewFolderButton } from '../../components/outline/NewFolderButton';
import { NodePicker } from '../../components/outline/NodePicker';
import { hasFolder } from '../../domain/nodeTree';
import { isValidMoveTarget } from '../../domain/planMove';
import type { FolderId } from '../../domain/treeNode';
import { useAppStores } from '../../hooks/useAppStores';
import { useTreeNode, useTreeStore } from '../../hooks/useTreeStore';
import { BRANCH_STRINGS } from '../../strings/branchStrings';
import { formatShortTitle } from '../../strings/nodeStrings';
import type { AppScreenProps } from '../AppRouteParams';

export function TargetPickerScreen({
  route,
  navigation,
}: AppScreenProps<'TargetPicker'>): ReactElement {
  const { operation, nodeIds } = route.params;
  const { branchActions, selection } = useAppStores();
  const tree = useTreeStore(({ notebook }) => notebook.tree);
  const firstNode = useTreeNode(nodeIds[0] ?? null);
  const parentId = firstNode?.parentId ?? null;
  const subject = BRANCH_STRINGS.formatSubject(
    firstNode ? formatShortTitle(firstNode) : '',
    nodeIds.length,
  );
  const branchRootIds = new Set(nodeIds);
  const includesFolder = nodeIds.some((nodeId) => hasFolder(tree, nodeId));

  function selectTarget(targetId: FolderId): void {
    // The second tap of a double tap arrives during the transition.
    if (!navigation.isFocused()) return;
    selection.getState().endSelection();
    navigation.goBack();
    if (operation === 'move') void branchActions.moveBranches(nodeIds, targetId);
    else void branchActions.copyBranches(nodeIds, targetId);
  }

  return (
    <ScreenFrame>
      <ScreenHeader
        title={BRANCH_STRINGS.formatPickerTitle(operation, subject)}
        onCancel={() => navigation.goBack()}
        rightItems={<NewFolderButton parentId={parentId} onCreate={selectTarget} />}
      />
      <NodePicker
        selectableKind="folder"
        currentFolderId={parentId}
        isDisabled={(targetId) => !isValidMoveTarget(tree, branchRootIds, targetId)}
        hint={BRANCH_STRINGS.formatPickerHint(operation, subject, includesFolder)}
        onSelect={selectTarget}
      />
    </ScreenFrame>
  );
}
