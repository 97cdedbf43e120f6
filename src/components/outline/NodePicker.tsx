import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getChildIds, hasFolder } from '../../domain/nodeTree';
import { toggleSetMember } from '../../domain/toggleSetMember';
import type { FolderId, NodeKind } from '../../domain/treeNode';
import { getPathNodes } from '../../domain/treeTraversal';
import { useColorTokens } from '../../hooks/useColorTokens';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useSetting } from '../../hooks/useSetting';
import { useTreeStore } from '../../hooks/useTreeStore';
import { BRANCH_STRINGS } from '../../strings/branchStrings';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import { SearchField } from '../controls/SearchField';
import { EmptyPlaceholder } from '../feedback/EmptyPlaceholder';
import { FormFootnote } from '../form/FormFootnote';
import { listOutlineRows, type OutlineRowData } from './listOutlineRows';
import { OutlineRow } from './OutlineRow';

const BASE_ROW_HEIGHT = 48;
// The list scrolls to the current folder only when more rows than this precede it.
const ROWS_ABOVE_CURRENT = 5;

interface NodePickerProps {
  /** With "folder", notes are hidden. With "note", tapping a folder expands it. Default: both. */
  selectableKind?: NodeKind;
  /** The list opens expanded and scrolled to this folder. */
  currentFolderId?: FolderId;
  isDisabled?: (nodeId: FolderId) => boolean;
  hint?: string;
  onSelect: (nodeId: FolderId) => void;
}

/** The whole tree as one virtualized, expandable, searchable list. */
export function NodePicker({
  selectableKind,
  currentFolderId = null,
  isDisabled,
  hint,
  onSelect,
}: NodePickerProps): ReactElement {
  const colors = useColorTokens();
  const pagePadding = usePagePadding();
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

  const [query, setQuery] = useState('');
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
    <View style={[styles.picker, pagePadding]}>
      <SearchField
        label={includesNotes ? SEARCH_STRINGS.searchNotes : BRANCH_STRINGS.searchFolders}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList<OutlineRowData>
        key={String(isOutline)}
        data={rows}
        keyExtractor={(row) => row.node?.id ?? ''}
        renderItem={renderRow}
        getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
        initialScrollIndex={isOutline ? Math.max(0, currentRowIndex - ROWS_ABOVE_CURRENT) : 0}
        initialNumToRender={18}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={<EmptyPlaceholder icon={SearchX} title={SEARCH_STRINGS.noResults} />}
        style={[styles.list, { backgroundColor: colors.surface }]}
      />
      {hint !== undefined && <FormFootnote text={hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, paddingTop: SPACING_SCALE.xs },
  list: { flexGrow: 0, marginTop: SPACING_SCALE.md, borderRadius: CORNER_RADII.card },
});
