import { useMemo, type ReactElement, type Ref } from 'react';
import type { AccessibilityProps, FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListProps,
} from 'react-native-reorderable-list';
import { useServices } from '../../hooks/useServices';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { MOTION_DURATION_MS } from '../../theme/layoutTokens';

// The pan activates after a row's long press, so it blocks neither scrolling nor swiping back. Its
// activation cancels a pending long press, whose JS timer can be several frames late.
const LONG_PRESS_DELAY_MS = 300;
const PAN_ACTIVATION_DELAY_MS = 400;

// With this FlatList prop, which its TypeScript types omit, an unchanged cell does not re-render.
const MEMOIZED_CELL_PROPS = { strictMode: true };
const CELL_ANIMATIONS = { opacity: 1 };
const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

type DraggableListProps<Item> = ReorderableListProps<Item> & { ref?: Ref<FlatList<Item>> };

export function DraggableList<Item>({
  dragEnabled = true,
  ...listProps
}: DraggableListProps<Item>): ReactElement {
  const panGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS).enabled(dragEnabled),
    [dragEnabled],
  );
  return (
    <ReorderableList
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      itemLayoutAnimation={ROW_TRANSITION}
      shouldUpdateActiveItem
      {...MEMOIZED_CELL_PROPS}
      windowSize={5}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

interface DragHandleProps extends AccessibilityProps {
  delayLongPress?: number;
  onLongPress?: () => void;
}

/** The props that make a row of a DraggableList draggable, and movable with a screen reader. */
export function useDragHandle(
  isEnabled: boolean,
  moveRow: (offset: -1 | 1) => void,
): DragHandleProps {
  const startDrag = useReorderableDrag();
  const { haptics } = useServices();
  if (!isEnabled) return {};
  return {
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress: () => {
      haptics.playEffect('dragPickup');
      startDrag();
    },
    accessibilityActions: [
      { name: 'moveUp', label: COMMON_STRINGS.moveUp },
      { name: 'moveDown', label: COMMON_STRINGS.moveDown },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      moveRow(nativeEvent.actionName === 'moveUp' ? -1 : 1),
  };
}
