import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { getDisplayedChildIds } from '../../domain/childOrder';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppStores } from '../../hooks/useAppStores';
import { useSetting } from '../../hooks/useSetting';
import { useTreeStore } from '../../hooks/useTreeStore';
import type { AppScreenProps } from '../AppRouteParams';
import { BrowserHeader } from './BrowserHeader';
import { ChildList } from './ChildList';
import { EmptyFolderPlaceholder } from './EmptyFolderPlaceholder';
import { SearchLauncher } from './SearchLauncher';
import { SelectionHeader } from './SelectionHeader';
import { SelectionToolbar } from './SelectionToolbar';
import { useParentRoute } from './useParentRoute';

export function TreeBrowserScreen({ route }: AppScreenProps<'TreeBrowser'>): ReactElement {
  const { folderId } = route.params;
  const { selection } = useAppStores();
  const { endSelection } = selection.getState();
  const isFocused = useIsFocused();
  const [rootChildSort] = useSetting('rootChildSort');
  const childIds = useTreeStore(
    useShallow(({ notebook }) => getDisplayedChildIds(notebook.tree, folderId, rootChildSort)),
  );
  const isSelecting = useStore(selection, (state) => state.selection?.folderId === folderId);
  const isNotebookEmpty = folderId === null && childIds.length === 0;

  useParentRoute(folderId);
  useAndroidBack(endSelection, isSelecting && isFocused);
  useEffect(() => (isSelecting ? endSelection : undefined), [isSelecting, endSelection]);

  return (
    <ScreenFrame footer={isSelecting && <SelectionToolbar childIds={childIds} />}>
      {isSelecting ? (
        <SelectionHeader folderId={folderId} childIds={childIds} />
      ) : (
        <BrowserHeader folderId={folderId} hasChildren={childIds.length > 0} />
      )}
      {!isSelecting && !isNotebookEmpty && <SearchLauncher folderId={folderId} />}
      {isNotebookEmpty ? (
        <PageScrollView>
          <EmptyFolderPlaceholder folderId={null} />
        </PageScrollView>
      ) : (
        <ChildList folderId={folderId} childIds={childIds} isSelecting={isSelecting} />
      )}
    </ScreenFrame>
  );
}
