import { memo, useDeferredValue, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsActive } from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import { SELECTION_MARK_SIZE, SelectionMark } from '../../../components/controls/SelectionMark';
import { useDragHandle } from '../../../components/layout/DraggableList';
import type { MatchRange } from '../../../components/text/MarkedText';
import { findItem } from '../../../domain/checklist';
import type { ListSort } from '../../../domain/treeNode';
import { useColorTokens } from '../../../hooks/useColorTokens';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { FLOATING_SHADOW } from '../../../theme/layoutTokens';
import { LinkedText } from '../LinkedText';
import { useEditorSession } from '../useEditorSession';
import { CHECKLIST_STYLES } from './checklistStyles';
import { ItemInput } from './ItemInput';

interface ChecklistRowProps {
  itemKey: number;
  listSort: ListSort;
  isActive: boolean;
  isDraggable: boolean;
  matchRanges?: readonly MatchRange[];
}

export const ChecklistRow = memo(function ChecklistRow({
  itemKey: key,
  listSort,
  isActive,
  isDraggable,
  matchRanges,
}: ChecklistRowProps): ReactElement | null {
  const colors = useColorTokens();
  const { draft, cursor, checklistActions } = useEditorSession();
  const item = useStore(draft, ({ history }) => findItem(history.current.items ?? [], key));
  const isLifted = useIsActive();
  const isMotionReduced = useReducedMotion();
  const { onLongPress, delayLongPress, ...moveActionProps } = useDragHandle(isDraggable, (offset) =>
    checklistActions.moveItem(key, offset),
  );
  // The input stays mounted until the next one has the focus, or the keyboard would close and reopen.
  const wasActive = useDeferredValue(isActive);

  if (item === undefined) return null;
  const { text, isChecked } = item;
  const startEditing = (): void => cursor.getState().moveCursor(key, text.length);

  return (
    <View
      style={[
        CHECKLIST_STYLES.row,
        isLifted && { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
      ]}
    >
      <BouncyCheckbox
        role="checkbox"
        aria-label={text || EDITOR_STRINGS.emptyItem}
        aria-checked={isChecked}
        useBuiltInState={false}
        disableText
        size={SELECTION_MARK_SIZE}
        fillColor="transparent"
        iconComponent={<SelectionMark isSelected={isChecked} />}
        bounceEffectIn={isMotionReduced ? 1 : 0.8}
        style={CHECKLIST_STYLES.mark}
        onPress={() => checklistActions.toggleItem(key)}
        {...moveActionProps}
      />
      {isActive || wasActive ? (
        <ItemInput item={item} listSort={listSort} />
      ) : (
        // The wrapper is not an accessibility element, which would hide the links inside it.
        <Pressable
          accessible={false}
          focusable={false}
          style={styles.textTarget}
          delayLongPress={delayLongPress}
          onLongPress={onLongPress}
          onPress={startEditing}
        >
          <LinkedText
            text={text}
            tone={isChecked ? 'secondaryLabel' : 'label'}
            matchRanges={matchRanges}
            accessibilityHint={EDITOR_STRINGS.editHint}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={startEditing}
            style={[CHECKLIST_STYLES.text, isChecked && styles.checkedText]}
          />
        </Pressable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  textTarget: { flex: 1, flexDirection: 'row' },
  checkedText: { textDecorationLine: 'line-through' },
});
