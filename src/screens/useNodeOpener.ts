import { useNavigation } from '@react-navigation/native';
import type { TreeNode } from '../domain/treeNode';
import type { AppNavigation } from './AppRouteParams';

/** Returns a function that opens a folder or a note above the current screen. */
export function useNodeOpener(): (node: TreeNode, searchQuery?: string) => void {
  const navigation = useNavigation<AppNavigation>();
  return (node, searchQuery) => {
    // The second tap of a double tap arrives during the transition.
    if (!navigation.isFocused()) return;
    if (node.kind === 'folder' && searchQuery === undefined) {
      navigation.push('TreeBrowser', { folderId: node.id });
    } else {
      navigation.push('NodeEditor', { nodeId: node.id, searchQuery });
    }
  };
}
