import { useCallback, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { DraggableList } from '../../../components/layout/DraggableList';
import { useScrollToIndex } from '../../../hooks/useScrollToIndex';
import { SPACING_SCALE } from '../../../theme/layoutTokens';
import { FindBar } from '../find/FindBar';
import type { FindProps } from '../find/useFindInNote';
import { useEditedNodeValue, useEditorSession } from '../useEditorSession';
import { AddItemRow } from './AddItemRow';
import { ChecklistHeading } from './ChecklistHeading';
import { ChecklistRow } from './ChecklistRow';
import { useChecklistMatches } from './useChecklistMatches';
import { useRowKeys, type RowKey } from './useRowKeys';

export function ChecklistView(findProps: FindProps): ReactElement {
  const session = useEditorSession();
  const { checklistActions } = session;
  const listSort = useEditedNodeValue(session, (node) => node.listSort);
  const rowKeys = useRowKeys(listSort);
  const { findState, matchRangesByKey, currentMatchKey } = useChecklistMatches(listSort, findProps);
  const activeField = useStore(session.cursor, (state) => state.activeField);
  const { scrollToIndex, listProps } = useScrollToIndex<RowKey>();
  // The drag gesture would cancel the long press that selects or pastes text in an input.
  const isDraggable = listSort === 'manual' && activeField === null;

  const revealedKey = activeField ?? currentMatchKey;

  function revealRow(): void {
    const rowIndex = rowKeys.findIndex((rowKey) => rowKey === revealedKey);
    if (rowIndex !== -1) scrollToIndex(rowIndex, 0.6);
  }

  const handleRevealedKeyChange = useEffectEvent(revealRow);
  useEffect(() => handleRevealedKeyChange(), [revealedKey]);

  const renderRow = useCallback(
    ({ item: rowKey }: { item: RowKey }) => {
      if (rowKey === 'add') return <AddItemRow />;
      return (
        <ChecklistRow
          itemKey={rowKey}
          listSort={listSort}
          isActive={rowKey === activeField}
          isDraggable={isDraggable}
          matchRanges={matchRangesByKey.get(rowKey)}
        />
      );
    },
    [listSort, activeField, isDraggable, matchRangesByKey],
  );

  return (
    <>
      <DraggableList
        {...listProps}
        data={rowKeys}
        dragEnabled={isDraggable}
        keyExtractor={String}
        renderItem={renderRow}
        onReorder={({ from, to }) => {
          const rowKey = rowKeys[from];
          if (typeof rowKey === 'number') checklistActions.moveItem(rowKey, to - from);
        }}
        // The list shrinks when the keyboard opens, which can hide the row that is being edited.
        onLayout={revealRow}
        initialNumToRender={18}
        maxToRenderPerBatch={8}
        ListHeaderComponent={ChecklistHeading}
        contentContainerStyle={styles.content}
      />
      <FindBar {...findProps} findState={findState} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING_SCALE.xxl },
});
