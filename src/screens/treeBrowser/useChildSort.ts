import { getChildSort } from '../../domain/childOrder';
import type { ChildSort, FolderId } from '../../domain/treeNode';
import { useSetting } from '../../hooks/useSetting';
import { useTreeStore } from '../../hooks/useTreeStore';

export function useChildSort(folderId: FolderId): [ChildSort, (childSort: ChildSort) => void] {
  const [rootChildSort, setRootChildSort] = useSetting('rootChildSort');
  const updateNode = useTreeStore((state) => state.updateNode);
  const currentSort = useTreeStore(({ notebook }) =>
    getChildSort(notebook.tree, folderId, rootChildSort),
  );
  return [
    currentSort,
    folderId === null ? setRootChildSort : (childSort): void => updateNode(folderId, { childSort }),
  ];
}
