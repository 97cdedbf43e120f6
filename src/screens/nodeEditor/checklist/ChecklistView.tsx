import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DraggableList } from '../../../components/layout/DraggableList';
import { ListProgressBar } from '../../../components/nodes/ListProgressBar';
import type { ChecklistItem } from '../../../domain/checklist';
import { countListItems } from '../../../domain/listLine';
import { useScrollToIndex } from '../../../hooks/useScrollToIndex';
import { EDITOR_MARGIN, SPACING_SCALE } from '../../../theme/layoutTokens';
import { FindBar } from '../find/FindBar';
import type { FindProps } from '../find/useFindInNote';
import { NodeHeading } from '../NodeHeading';
import { useDraftContent, useEditedNode, useEditorSession } from '../useEditorSession';
import { AddItemRow } from './AddItemRow';
import { ChecklistRow } from './ChecklistRow';
import { useChecklistMatches } from './useChecklistMatches';

const ADD_ITEM_ROW = { key: 'add' } as const;

type Row = ChecklistItem | typeof ADD_ITEM_ROW;

export function ChecklistView(findProps: FindProps): ReactElement {
  const session = useEditorSession();
  const { checklistActions } = session;
  const { listSort } = useEditedNode(session);
  const storedItems = useDraftContent('items');
  const items = useMemo(
    () => checklistActions.sortItems(storedItems ?? [], listSort),
    [checklistActions, storedItems, listSort],
  );
  const { findState, matchRangesByKey, currentMatchKey } = useChecklistMatches(items, findProps);
  const activeField = useStore(session.cursor, (state) => state.activeField);
  const { scrollToIndex, listProps } = useScrollToIndex<Row>();
  // The drag gesture would cancel the long press that selects or pastes text in an input.
  const isDraggable = listSort === 'manual' && activeField === null;

  const rows = useMemo(() => {
    const firstCheckedIndex =
      listSort === 'uncheckedFirst' ? items.findIndex((item) => item.isChecked) : -1;
    const allRows: Row[] = [...items];
    allRows.splice(firstCheckedIndex === -1 ? items.length : firstCheckedIndex, 0, ADD_ITEM_ROW);
    return allRows;
  }, [items, listSort]);

  // The list shrinks when the keyboard opens, which can hide the row that is being edited.
  const [listHeight, setListHeight] = useState(0);
  const revealedKey = activeField ?? currentMatchKey;
  const revealRow = useEffectEvent(() => {
    const rowIndex = rows.findIndex((row) => row.key === revealedKey);
    if (rowIndex !== -1) scrollToIndex(rowIndex, 0.6);
  });
  useEffect(() => revealRow(), [revealedKey, listHeight]);

  const renderRow = useCallback(
    ({ item: row }: { item: Row }) => {
      if (row.key === 'add') return <AddItemRow />;
      return (
        <ChecklistRow
          item={row}
          listSort={listSort}
          isActive={row.key === activeField}
          isDraggable={isDraggable}
          matchRanges={matchRangesByKey.get(row.key)}
        />
      );
    },
    [listSort, activeField, isDraggable, matchRangesByKey],
  );

  return (
    <>
      <DraggableList
        {...listProps}
        data={rows}
        dragEnabled={isDraggable}
        keyExtractor={(row) => String(row.key)}
        renderItem={renderRow}
        onReorder={({ from, to }) => {
          const item = items[from];
          if (item !== undefined) checklistActions.moveItem(item.key, to - from);
        }}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        initialNumToRender={18}
        maxToRenderPerBatch={12}
        ListHeaderComponent={
          <View style={styles.heading}>
            <NodeHeading />
            <ListProgressBar progress={countListItems(items)} />
          </View>
        }
        contentContainerStyle={styles.content}
      />
      <FindBar {...findProps} findState={findState} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING_SCALE.xxl },
  heading: { paddingHorizontal: EDITOR_MARGIN, paddingBottom: SPACING_SCALE.sm },
});
