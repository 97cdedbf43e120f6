import { useStore } from 'zustand';
import type { FolderId, TreeNode } from '../domain/treeNode';
import type { TreeState } from '../stores/createTreeStore';
import { useAppStores } from './useAppStores';

export function useTreeStore<Value>(selectValue: (state: TreeState) => Value): Value {
  return useStore(useAppStores().tree, selectValue);
}

export function useTreeNode(nodeId: FolderId): TreeNode | undefined {
  return useTreeStore(({ notebook }) =>
    nodeId === null ? undefined : notebook.tree.nodesById.get(nodeId),
  );
}

export function useNodeCount(): number {
  return useTreeStore(({ notebook }) => notebook.tree.nodesById.size);
}
