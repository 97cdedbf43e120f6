import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { hasFolder } from '../../domain/nodeTree';
import type { FolderId } from '../../domain/treeNode';
import { useTreeNode, useTreeStore } from '../../hooks/useTreeStore';
import type { AppNavigation } from '../AppRouteParams';
import { useFolderNavigation } from '../useFolderNavigation';

/**
 * Keeps the parent folder directly below this screen, so that Back and the swipe go up one level
 * after a jump or a move. Leaves the screen when its folder no longer exists.
 */
export function useParentRoute(folderId: FolderId): void {
  const navigation = useNavigation<AppNavigation>();
  const jumpToFolder = useFolderNavigation();
  const isFocused = useIsFocused();
  const folderExists = useTreeStore(({ notebook }) => hasFolder(notebook.tree, folderId));
  const parentId = useTreeNode(folderId)?.parentId;

  useEffect(() => {
    if (!isFocused || !navigation.isFocused()) return;
    // A folder that was opened from search results goes back to them instead.
    const isBrowsing = navigation.getState().routes.every((route) => route.name === 'TreeBrowser');
    if (!folderExists) navigation.goBack();
    else if (isBrowsing) jumpToFolder(folderId);
  }, [navigation, jumpToFolder, isFocused, folderExists, folderId, parentId]);
}
