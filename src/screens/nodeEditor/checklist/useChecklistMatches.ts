import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { MatchRange } from '../../../components/text/MarkedText';
import { clipRanges } from '../../../domain/textRange';
import type { ListSort } from '../../../domain/treeNode';
import { useFindInNote, type FindProps, type FindState } from '../find/useFindInNote';
import { useEditorSession } from '../useEditorSession';

interface ChecklistMatches {
  readonly findState: FindState;
  readonly matchRangesByKey: ReadonlyMap<number, readonly MatchRange[]>;
  readonly currentMatchKey: number | null;
}

const NO_MATCHES: Omit<ChecklistMatches, 'findState'> = {
  matchRangesByKey: new Map(),
  currentMatchKey: null,
};

/** Searches the items' text in displayed order, without their stored prefixes. */
export function useChecklistMatches(listSort: ListSort, findProps: FindProps): ChecklistMatches {
  const { draft, checklistActions } = useEditorSession();
  const isOpen = findProps.findQuery !== null;
  const searchedItems = useStore(draft, ({ history }) => (isOpen ? history.current.items : null));
  const items = useMemo(
    () => (searchedItems === null ? [] : checklistActions.sortItems(searchedItems, listSort)),
    [checklistActions, searchedItems, listSort],
  );
  const text = useMemo(() => items.map((item) => item.text).join('\n'), [items]);
  const findState = useFindInNote(text, findProps);
  const { matchRanges } = findState;

  const matches = useMemo(() => {
    if (matchRanges.length === 0) return NO_MATCHES;
    const matchRangesByKey = new Map<number, MatchRange[]>();
    let currentMatchKey: number | null = null;
    let startIndex = 0;
    let matchIndex = 0;
    for (const item of items) {
      const endIndex = startIndex + item.text.length;
      const firstMatchIndex = matchIndex;
      while ((matchRanges[matchIndex]?.startIndex ?? Infinity) < endIndex) matchIndex += 1;
      const itemRanges = clipRanges(matchRanges.slice(firstMatchIndex, matchIndex), {
        startIndex,
        endIndex,
      });
      if (itemRanges.length > 0) matchRangesByKey.set(item.key, itemRanges);
      if (itemRanges.some((range) => range.isCurrent)) currentMatchKey = item.key;
      startIndex = endIndex + 1;
    }
    return { matchRangesByKey, currentMatchKey };
  }, [items, matchRanges]);

  return { findState, ...matches };
}
