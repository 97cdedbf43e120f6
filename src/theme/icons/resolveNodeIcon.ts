import * as fileText from 'lucide-react-native/icons/file-text';
import * as folder from 'lucide-react-native/icons/folder';
import * as listChecks from 'lucide-react-native/icons/list-checks';
import type { TreeNode } from '../../domain/treeNode';
import type { ColorTokens } from '../colorTokens';
import { findIcon } from './iconCatalog';
import type { IconModule } from './IconModule';

function getDefaultIcon(node: TreeNode): IconModule {
  if (node.kind === 'folder') return folder;
  return node.isList ? listChecks : fileText;
}

export function resolveNodeIcon(
  node: TreeNode,
  colors: ColorTokens,
): { icon: IconModule; color: string } {
  return {
    icon: findIcon(node.iconId) ?? getDefaultIcon(node),
    color: node.iconColor ?? (node.kind === 'folder' ? colors.tint : colors.secondaryLabel),
  };
}
