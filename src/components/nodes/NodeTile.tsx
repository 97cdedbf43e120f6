import type { ReactElement } from 'react';
import type { TreeNode } from '../../domain/treeNode';
import { useColorTokens } from '../../hooks/useColorTokens';
import { resolveNodeIcon } from '../../theme/icons/resolveNodeIcon';
import { IconTile, TILE_SHAPE } from '../layout/IconTile';
import { NodePicture } from './NodePicture';

interface NodeTileProps {
  node: TreeNode;
}

/** A node's thumbnail, or its icon when it has no picture. */
export function NodeTile({ node }: NodeTileProps): ReactElement {
  const { icon, color } = resolveNodeIcon(node, useColorTokens());
  if (node.imagePath !== null) {
    return <NodePicture imagePath={node.imagePath} usage="thumbnail" style={TILE_SHAPE} />;
  }
  return <IconTile icon={icon.default} color={color} />;
}
