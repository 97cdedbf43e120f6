import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { DraggableList } from '../../components/layout/DraggableList';
import type { FolderId } from '../../domain/treeNode';
import { useAppStores } from '../../hooks/useAppStores';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useScrollToIndex } from '../../hooks/useScrollToIndex';
import { ChildRow } from './ChildRow';
import { EmptyFolderPlaceholder } from './EmptyFolderPlaceholder';
import { FolderHeading } from './FolderHeading';
import { useChildSort } from './useChildSort';

// Scrolling to a distant row renders every row on the way, which takes too long beyond this.
const MAX_REVEALED_INDEX = 200;

interface ChildListProps {
  folderId: FolderId;
  childIds: readonly string[];
  isSelecting: boolean;
}

export const ChildList = memo(function ChildList({
  folderId,
  childIds,
  isSelecting,
}: ChildListProps): ReactElement {
  const { tree } = useAppStores();
  const [childSort] = useChildSort(folderId);
  const { scrollToIndex, listProps } = useScrollToIndex<string>();
  const previousIdsRef = useRef(childIds);
  const isDraggable = childSort === 'manual' && !isSelecting;

  // A new child can land outside the visible part of the list.
  useEffect(() => {
    const previousIds = previousIdsRef.current;
    previousIdsRef.current = childIds;
    const isAppended =
      childIds.length === previousIds.length + 1 && childIds.at(-2) === previousIds.at(-1);
    if (isAppended && previousIds.length <= MAX_REVEALED_INDEX) {
      scrollToIndex(previousIds.length, 0.5);
    }
  }, [childIds, scrollToIndex]);

  const lastChildId = childIds.at(-1);
  const renderRow = useCallback(
    ({ item: nodeId }: { item: string }) => (
      <ChildRow
        nodeId={nodeId}
        isLast={nodeId === lastChildId}
        isDraggable={isDraggable}
        isSelecting={isSelecting}
      />
    ),
    [lastChildId, isDraggable, isSelecting],
  );

  return (
    <DraggableList
      {...listProps}
      data={childIds as string[]}
      dragEnabled={isDraggable}
      keyExtractor={(childId) => childId}
      renderItem={renderRow}
      onReorder={({ from, to }) => {
        const nodeId = childIds[from];
        if (nodeId !== undefined) tree.getState().reorderNode(nodeId, to);
      }}
      ListHeaderComponent={<FolderHeading folderId={folderId} hasChildren={childIds.length > 0} />}
      ListEmptyComponent={<EmptyFolderPlaceholder folderId={folderId} />}
      contentContainerStyle={usePagePadding()}
    />
  );
});
