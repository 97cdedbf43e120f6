import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { LoadingIndicator } from '../../components/feedback/LoadingIndicator';
import { DeferredMount } from '../../components/layout/DeferredMount';
import { PageScrollView } from '../../components/layout/PageScrollView';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppStores } from '../../hooks/useAppStores';
import type { AppScreenProps } from '../AppRouteParams';
import { BrowserHeader } from './BrowserHeader';
import { ChildList } from './ChildList';
import { EmptyFolderPlaceholder } from './EmptyFolderPlaceholder';
import { SearchLauncher } from './SearchLauncher';
import { SelectionHeader } from './SelectionHeader';
import { SelectionToolbar } from './SelectionToolbar';
import { useDisplayedChildIds } from './useDisplayedChildIds';
import { useParentRoute } from './useParentRoute';

export function TreeBrowserScreen({ route }: AppScreenProps<'TreeBrowser'>): ReactElement {
  const { folderId } = route.params;
  const { selection } = useAppStores();
  const { endSelection } = selection.getState();
  const isFocused = useIsFocused();
  const childIds = useDisplayedChildIds(folderId);
  const isSelecting = useStore(selection, (state) => state.selection?.folderId === folderId);
  const isEmpty = childIds?.length === 0;

  useParentRoute(folderId);
  useAndroidBack(endSelection, isSelecting && isFocused);
  useEffect(() => (isSelecting ? endSelection : undefined), [isSelecting, endSelection]);

  return (
    <ScreenFrame footer={isSelecting && childIds && <SelectionToolbar childIds={childIds} />}>
      {isSelecting && childIds ? (
        <SelectionHeader folderId={folderId} childIds={childIds} />
      ) : (
        <BrowserHeader folderId={folderId} hasChildren={!isEmpty} />
      )}
      {folderId === null && isEmpty ? (
        <PageScrollView>
          <EmptyFolderPlaceholder folderId={null} />
        </PageScrollView>
      ) : (
        <DeferredMount isImmediate={folderId === null}>
          {!isSelecting && <SearchLauncher folderId={folderId} />}
          {childIds === null ? (
            <LoadingIndicator />
          ) : (
            <ChildList folderId={folderId} childIds={childIds} isSelecting={isSelecting} />
          )}
        </DeferredMount>
      )}
    </ScreenFrame>
  );
}
