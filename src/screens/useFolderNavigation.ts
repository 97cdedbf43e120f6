import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { FolderId } from '../domain/treeNode';
import { useAppStores } from '../hooks/useAppStores';
import type { AppNavigation, AppRoute } from './AppRouteParams';
import { buildFolderRoutes } from './routeBuilders';

type JumpToFolder = (folderId: FolderId, topRoute?: AppRoute) => void;

/** Returns a function that replaces the stack with a folder, and optionally one screen above it. */
export function useFolderNavigation(): JumpToFolder {
  const navigation = useNavigation<AppNavigation>();
  const { tree } = useAppStores();
  return useCallback(
    (folderId, topRoute) => {
      const state = navigation.getState();
      const routes = buildFolderRoutes(
        tree.getState().notebook.tree,
        folderId,
        state.routes as AppRoute[],
      ).concat(topRoute ?? []);
      const isUnchanged =
        routes.length === state.routes.length &&
        routes.every((route, index) => route === state.routes[index]);
      if (!isUnchanged) {
        navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
      }
    },
    [navigation, tree],
  );
}
