import { __iconData as fileXIcon } from 'lucide-react-native/icons/file-x';
import { __iconData as lockIcon } from 'lucide-react-native/icons/lock';
import { __iconData as squarePenIcon } from 'lucide-react-native/icons/square-pen';
import { __iconData as warningIcon } from 'lucide-react-native/icons/triangle-exclamation-point';
import type { AppLink } from '../domain/appLink';
import { getDisplayedChildIds } from '../domain/childOrder';
import { getListProgress, type ListProgress } from '../domain/listLine';
import { getChildIds, getNode, hasFolder, type NodeTree } from '../domain/nodeTree';
import type { FolderId, TreeNode } from '../domain/treeNode';
import type { AppStores } from '../stores/createAppStores';
import type { StoredWidgetConfig } from '../stores/createWidgetConfigStore';
import { COMMON_STRINGS } from '../strings/commonStrings';
import { formatNumber } from '../strings/formatCount';
import { formatDayAndTime } from '../strings/formatDate';
import { NODE_STRINGS } from '../strings/nodeStrings';
import { WIDGET_STRINGS } from '../strings/widgetStrings';
import type { ColorTokens } from '../theme/colorTokens';
import { resolveNodeIcon } from '../theme/icons/resolveNodeIcon';
import { resolveNoteColors } from '../theme/resolveNoteColors';
import type { CardContent, WidgetContent, WidgetItem } from './WidgetContent';
import { getRowCapacity, type WidgetSize } from './widgetLayout';

const STATUS_ITEMS = {
  locked: {
    icon: lockIcon,
    title: WIDGET_STRINGS.locked,
    details: WIDGET_STRINGS.lockedHint,
    shortDetails: WIDGET_STRINGS.shortUnlockHint,
  },
  noteDeleted: {
    icon: fileXIcon,
    title: WIDGET_STRINGS.noteDeleted,
    details: WIDGET_STRINGS.noteDeletedHint,
    shortDetails: WIDGET_STRINGS.shortOpenHint,
  },
  unreadable: {
    icon: warningIcon,
    title: WIDGET_STRINGS.unreadable,
    details: WIDGET_STRINGS.unreadableHint,
    shortDetails: WIDGET_STRINGS.shortOpenHint,
  },
};

// Content is rebuilt after every edit, and nodes are immutable.
const progressByNode = new WeakMap<TreeNode, ListProgress>();

function findProgress(node: TreeNode): ListProgress | undefined {
  if (node.kind !== 'note' || !node.isList) return undefined;
  const progress = progressByNode.get(node) ?? getListProgress(node.body);
  progressByNode.set(node, progress);
  return progress.itemCount > 0 ? progress : undefined;
}

/** Unlike formatNodeTitle, this never falls back to the first line of the body. */
function formatWidgetTitle(node: TreeNode): string {
  return node.title.trim() || NODE_STRINGS.untitled[node.kind];
}

function getConfiguredLink(config: StoredWidgetConfig): AppLink {
  if (config === 'unreadable') return { type: 'list' };
  const { mode, nodeId } = config;
  if (mode === 'newNote') return { type: 'new-note', folderId: nodeId };
  return mode === 'editNote' && nodeId !== null ? { type: 'edit', nodeId } : { type: 'list' };
}

function buildNodeItem(node: TreeNode, link: AppLink, colors: ColorTokens): WidgetItem {
  const { icon, color } = resolveNodeIcon(node, colors);
  return { icon: icon.__iconData, iconColor: color, title: formatWidgetTitle(node), link };
}

function buildRow(tree: NodeTree, nodeId: string, colors: ColorTokens): WidgetItem {
  const node = getNode(tree, nodeId);
  const progress = findProgress(node);
  return {
    ...buildNodeItem(node, { type: 'open', nodeId }, colors),
    details:
      node.kind === 'folder'
        ? formatNumber(getChildIds(tree, nodeId).length)
        : progress && NODE_STRINGS.formatProgress(progress),
  };
}

function buildNoteCard(node: TreeNode, link: AppLink, themeColors: ColorTokens): CardContent {
  const colors = resolveNoteColors(node, themeColors.scheme);
  return {
    ...buildNodeItem(node, link, colors),
    type: 'note',
    colors,
    details: formatDayAndTime(node.modifiedAt),
    progress: findProgress(node),
  };
}

function buildStatusCard(
  status: keyof typeof STATUS_ITEMS,
  link: AppLink,
  colors: ColorTokens,
): CardContent {
  return {
    ...STATUS_ITEMS[status],
    type: 'status',
    iconColor: colors.secondaryLabel,
    link,
    colors,
  };
}

function buildNewNoteCard(
  details: string | undefined,
  link: AppLink,
  colors: ColorTokens,
): CardContent {
  return {
    type: 'action',
    icon: squarePenIcon,
    iconColor: colors.buttonLabel,
    title: NODE_STRINGS.newNote,
    details,
    link,
    colors,
  };
}

function formatDestination(tree: NodeTree, folderId: FolderId): string | undefined {
  if (folderId === null) return undefined;
  return WIDGET_STRINGS.formatDestination(
    hasFolder(tree, folderId) ? formatWidgetTitle(getNode(tree, folderId)) : COMMON_STRINGS.root,
  );
}

/** The caller waits for startup.loadApp first. */
export function buildWidgetContent(
  stores: AppStores,
  config: StoredWidgetConfig,
  size: WidgetSize,
  colors: ColorTokens,
): WidgetContent {
  const link = getConfiguredLink(config);
  if (stores.lock.getState().hasPassword) {
    return link.type === 'new-note'
      ? buildNewNoteCard(WIDGET_STRINGS.locked, link, colors)
      : buildStatusCard('locked', link, colors);
  }
  if (config === 'unreadable' || stores.startup.getState().status !== 'ready') {
    return buildStatusCard('unreadable', link, colors);
  }

  const { tree } = stores.tree.getState().notebook;
  if (link.type === 'new-note') {
    return buildNewNoteCard(formatDestination(tree, link.folderId), link, colors);
  }
  if (link.type === 'edit') {
    const node = tree.nodesById.get(link.nodeId);
    return node === undefined
      ? buildStatusCard('noteDeleted', { type: 'list' }, colors)
      : buildNoteCard(node, link, colors);
  }

  const nodeIds = getDisplayedChildIds(
    tree,
    null,
    stores.settings.getState().settings.rootChildSort,
  );
  const rows = nodeIds.slice(0, getRowCapacity(size)).map((id) => buildRow(tree, id, colors));
  return { type: 'list', colors, rows, hiddenRowCount: nodeIds.length - rows.length };
}
