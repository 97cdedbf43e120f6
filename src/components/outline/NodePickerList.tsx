import { memo, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { getChildIds, hasFolder } from '../../domain/nodeTree';
import { toggleSetMember } from '../../domain/toggleSetMember';
import type { FolderId, NodeKind } from '../../domain/treeNode';
import { getPathNodes } from '../../domain/treeTraversal';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useSetting } from '../../hooks/useSetting';
import { useTreeStore } from '../../hooks/useTreeStore';
import { listOutlineRows, type OutlineRowData } from './listOutlineRows';
import { OutlineList } from './OutlineList';
import { OutlineRow } from './OutlineRow';

const BASE_ROW_HEIGHT = 48;

export interface NodePickerListProps {
  query: string;
  /** With "folder", notes are hidden. With "note", tapping a folder expands it. Default: both. */
  selectableKind?: NodeKind;
  /** The list opens expanded and scrolled to this folder. */
  currentFolderId?: FolderId;
  isDisabled?: (nodeId: FolderId) => boolean;
  onSelect: (nodeId: FolderId) => void;
}

/** The outline, or the search results while query is not blank. */
export const NodePickerList = memo(function NodePickerList({
  query,
  selectableKind,
  currentFolderId = null,
  isDisabled,
  onSelect,
}: NodePickerListProps): ReactElement {
  const rowHeight = Math.round(
    BASE_ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale * 0.85),
  );
  const [rootChildSort] = useSetting('rootChildSort');
  const treeState = useTreeStore((state) => state);
  const { tree } = treeState.notebook;
  const includesNotes = selectableKind !== 'folder';

  const [expandedIds, setExpandedIds] = useState(() =>
    new Set<FolderId>(getPathNodes(tree, currentFolderId).map((node) => node.id)).add(null),
  );
  const outlineRows = useMemo(
    () => listOutlineRows(treeState.notebook.tree, { expandedIds, includesNotes, rootChildSort }),
    [treeState, expandedIds, includesNotes, rootChildSort],
  );
  const currentRowIndex = outlineRows.findIndex((row) => row.node?.id === currentFolderId);

  const isSearching = query.trim() !== '';
  const filters = useMemo(() => ({ kind: selectableKind }), [selectableKind]);
  const results = useSearchResults(query, filters, isSearching);
  const resultRows = useMemo(
    () => results?.entries.map(({ node }) => ({ node, depth: null })),
    [results],
  );
  const rows = (isSearching && resultRows) || outlineRows;
  const isOutline = rows === outlineRows;

  function toggleFolder(folderId: FolderId): void {
    setExpandedIds(toggleSetMember(expandedIds, folderId));
  }

  function renderRow({ item }: { item: OutlineRowData }): ReactElement {
    const nodeId = item.node?.id ?? null;
    const isExpandable =
      isOutline &&
      getChildIds(tree, nodeId).some((childId) => includesNotes || hasFolder(tree, childId));
    const isSelectable = selectableKind !== 'note' || item.node?.kind === 'note';
    return (
      <OutlineRow
        {...item}
        height={rowHeight}
        isExpanded={isExpandable ? expandedIds.has(nodeId) : undefined}
        isCurrent={nodeId !== null && nodeId === currentFolderId}
        isDisabled={isDisabled?.(nodeId) ?? false}
        onToggle={() => toggleFolder(nodeId)}
        onPress={() => (isSelectable ? onSelect(nodeId) : toggleFolder(nodeId))}
      />
    );
  }

  return (
    <OutlineList
      key={String(isOutline)}
      rows={rows}
      rowHeight={rowHeight}
      currentRowIndex={isOutline ? currentRowIndex : 0}
      renderRow={renderRow}
    />
  );
});
