import { v4 as createUuid } from 'uuid';
import type { NodeTree } from '../domain/nodeTree';
import type { FolderId } from '../domain/treeNode';
import { getPathNodes } from '../domain/treeTraversal';
import type { AppRoute, AppRouteParams } from './AppRouteParams';

/**
 * The stack that shows folderId: the root, the parent and the folder, and those other ancestors that
 * are in currentRoutes. Reusing a route keeps its screen mounted, and so its scroll position.
 */
export function buildFolderRoutes(
  tree: NodeTree,
  folderId: FolderId,
  currentRoutes: readonly AppRoute[],
): AppRoute[] {
  const routesByFolderId = new Map<FolderId, AppRoute>();
  for (const route of currentRoutes) {
    if (route.name === 'TreeBrowser') routesByFolderId.set(route.params.folderId, route);
  }
  const pathIds = [null, ...getPathNodes(tree, folderId).map((node) => node.id)];
  return pathIds
    .filter((id, index) => index === 0 || index >= pathIds.length - 2 || routesByFolderId.has(id))
    .map((id) => routesByFolderId.get(id) ?? { name: 'TreeBrowser', params: { folderId: id } });
}

export function createNewNoteParams(
  parentId: FolderId,
  isList = false,
): AppRouteParams['NodeEditor'] {
  return { nodeId: createUuid(), newNote: { parentId, isList }, startsEditing: true };
}
