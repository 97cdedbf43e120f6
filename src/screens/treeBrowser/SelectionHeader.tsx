import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { HeaderTextButton } from '../../components/layout/HeaderTextButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { FolderId } from '../../domain/treeNode';
import { useAppStores } from '../../hooks/useAppStores';
import { BROWSER_STRINGS } from '../../strings/browserStrings';

interface SelectionHeaderProps {
  folderId: FolderId;
  childIds: readonly string[];
}

export function SelectionHeader({ folderId, childIds }: SelectionHeaderProps): ReactElement {
  const { selection, selectNodes, endSelection } = useStore(useAppStores().selection);
  const selectedCount = selection?.nodeIds.size ?? 0;
  const areAllSelected = selectedCount === childIds.length;
  return (
    <ScreenHeader
      title={BROWSER_STRINGS.formatSelectedCount(selectedCount)}
      onCancel={endSelection}
      rightItems={
        <HeaderTextButton
          label={areAllSelected ? BROWSER_STRINGS.selectNone : BROWSER_STRINGS.selectAll}
          onPress={() => selectNodes(folderId, areAllSelected ? [] : childIds)}
        />
      }
    />
  );
}
