import { useCallback } from 'react';
import {
  getDisplayedChildIds,
  needsSlicedSort,
  sortChildrenInSlices,
} from '../../domain/childOrder';
import type { TimeSlicer } from '../../domain/timeSlicer';
import type { FolderId } from '../../domain/treeNode';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { useTreeStore } from '../../hooks/useTreeStore';
import { useChildSort } from './useChildSort';

/** Null while a large folder is being sorted. */
export function useDisplayedChildIds(folderId: FolderId): readonly string[] | null {
  const [childSort] = useChildSort(folderId);
  const tree = useTreeStore(({ notebook }) => notebook.tree);
  const childIds = useTreeStore(() =>
    needsSlicedSort(tree, folderId, childSort)
      ? null
      : getDisplayedChildIds(tree, folderId, childSort),
  );
  const sortChildren = useCallback(
    (slicer: TimeSlicer) => sortChildrenInSlices(tree, folderId, childSort, slicer),
    [tree, folderId, childSort],
  );
  // Its result causes a render, in which the selector above finds the order cached.
  useSlicedResult(childIds === null ? sortChildren : null);
  return childIds;
}
