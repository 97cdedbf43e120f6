import { memo, type ReactElement } from 'react';
import { GuideLineRow } from '../../components/layout/GuideLineRow';
import { NodeCard } from '../../components/nodes/NodeCard';
import { getDisplayTitle } from '../../domain/nodePreview';
import { buildSnippet } from '../../domain/search/buildSnippet';
import { findMatchRanges } from '../../domain/search/findMatchRanges';
import type { SearchEntry } from '../../domain/search/searchEntry';
import { isTitleMatch } from '../../domain/search/searchNodes';
import { useTreeStore } from '../../hooks/useTreeStore';
import { formatFolderPath } from '../../strings/nodeStrings';
import { useNodeOpener } from '../useNodeOpener';

interface ResultRowProps {
  entry: SearchEntry;
  query: string;
  terms: readonly string[];
  isLast: boolean;
}

export const ResultRow = memo(function ResultRow({
  entry,
  query,
  terms,
  isLast,
}: ResultRowProps): ReactElement {
  const { node } = entry;
  const openNode = useNodeOpener();
  const path = useTreeStore(({ notebook }) => formatFolderPath(notebook.tree, node.parentId));
  const snippet = buildSnippet(entry, terms);
  const titleRanges = findMatchRanges(getDisplayTitle(node), terms);
  // A folder that was found by its name opens its children, not its description.
  const opensAtMatch =
    snippet.matchRanges.length > 0 && !(node.kind === 'folder' && isTitleMatch(entry, terms));
  return (
    <GuideLineRow kind="card" hasLineAbove hasLineBelow={!isLast}>
      <NodeCard
        node={node}
        searchMatch={{ titleRanges, snippet, path }}
        onPress={() => openNode(node, opensAtMatch ? query : undefined)}
      />
    </GuideLineRow>
  );
});
