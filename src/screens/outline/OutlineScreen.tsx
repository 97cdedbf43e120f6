import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NodePicker } from '../../components/outline/NodePicker';
import { getNode } from '../../domain/nodeTree';
import type { FolderId } from '../../domain/treeNode';
import { useNodeCount, useTreeStore } from '../../hooks/useTreeStore';
import { BROWSER_STRINGS } from '../../strings/browserStrings';
import type { AppScreenProps } from '../AppRouteParams';
import { useFolderNavigation } from '../useFolderNavigation';

export function OutlineScreen({ route }: AppScreenProps<'Outline'>): ReactElement {
  const jumpToFolder = useFolderNavigation();
  const tree = useTreeStore(({ notebook }) => notebook.tree);
  const isEmpty = useNodeCount() === 0;

  function jumpToNode(nodeId: FolderId): void {
    const node = nodeId === null ? null : getNode(tree, nodeId);
    if (node?.kind === 'note') {
      jumpToFolder(node.parentId, { name: 'NodeEditor', params: { nodeId: node.id } });
    } else {
      jumpToFolder(nodeId);
    }
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={BROWSER_STRINGS.outline} />
      <NodePicker
        currentFolderId={route.params.folderId}
        hint={isEmpty ? BROWSER_STRINGS.emptyOutlineHint : undefined}
        onSelect={jumpToNode}
      />
    </ScreenFrame>
  );
}
