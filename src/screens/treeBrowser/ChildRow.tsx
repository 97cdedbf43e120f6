import { memo, type ReactElement } from 'react';
import { useIsActive } from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import { useDragHandle } from '../../components/layout/DraggableList';
import { GuideLineRow } from '../../components/layout/GuideLineRow';
import { NodeCard } from '../../components/nodes/NodeCard';
import { getChildIds, getNode } from '../../domain/nodeTree';
import { useAppStores } from '../../hooks/useAppStores';
import { useTreeNode } from '../../hooks/useTreeStore';
import { useNodeOpener } from '../useNodeOpener';

interface ChildRowProps {
  nodeId: string;
  isLast: boolean;
  isDraggable: boolean;
  isSelecting: boolean;
}

export const ChildRow = memo(function ChildRow({
  nodeId,
  isLast,
  isDraggable,
  isSelecting,
}: ChildRowProps): ReactElement | null {
  const { tree, selection } = useAppStores();
  const openNode = useNodeOpener();
  const node = useTreeNode(nodeId);
  const isSelected = useStore(selection, (state) =>
    isSelecting ? state.selection?.nodeIds.has(nodeId) : undefined,
  );
  const isLifted = useIsActive();

  const dragHandleProps = useDragHandle(isDraggable, (offset) => {
    const { notebook, reorderNode } = tree.getState();
    const siblingIds = getChildIds(notebook.tree, getNode(notebook.tree, nodeId).parentId);
    const targetIndex = siblingIds.indexOf(nodeId) + offset;
    if (targetIndex >= 0 && targetIndex < siblingIds.length) reorderNode(nodeId, targetIndex);
  });

  if (node === undefined) return null;
  return (
    <GuideLineRow kind="card" hasLineAbove={!isLifted} hasLineBelow={!isLast && !isLifted}>
      <NodeCard
        node={node}
        isSelected={isSelected}
        isLifted={isLifted}
        onPress={() => (isSelecting ? selection.getState().toggleNode(nodeId) : openNode(node))}
        {...dragHandleProps}
      />
    </GuideLineRow>
  );
});
