import type { AppLink } from '../domain/appLink';
import { resolveFolderId, type NodeTree } from '../domain/nodeTree';
import type { FolderId } from '../domain/treeNode';
import type { AppRoute } from '../screens/AppRouteParams';
import { buildFolderRoutes, createNewNoteParams } from '../screens/routeBuilders';

/** The stack that a link opens. A link to a node that no longer exists opens the list. */
export function buildLinkRoutes(
  tree: NodeTree,
  link: AppLink,
  currentRoutes: readonly AppRoute[],
): AppRoute[] {
  function buildRoutes(folderId: FolderId, topRoute?: AppRoute): AppRoute[] {
    return buildFolderRoutes(tree, resolveFolderId(tree, folderId), currentRoutes).concat(
      topRoute ?? [],
    );
  }

  switch (link.type) {
    case 'list':
      return buildRoutes(null);
    case 'search':
      return buildRoutes(null, { name: 'Search', params: { folderId: null } });
    case 'new-note':
    case 'new-checklist':
      return buildRoutes(link.folderId, {
        name: 'NodeEditor',
        params: createNewNoteParams(link.folderId, link.type === 'new-checklist'),
      });
    case 'open':
    case 'edit': {
      const node = tree.nodesById.get(link.nodeId);
      if (node?.kind !== 'note') return buildRoutes(link.nodeId);
      return buildRoutes(node.parentId, {
        name: 'NodeEditor',
        params: { nodeId: node.id, startsEditing: link.type === 'edit' },
      });
    }
  }
}
