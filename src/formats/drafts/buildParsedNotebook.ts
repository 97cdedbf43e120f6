import type { Keyword, NodeKeyword } from '../../domain/keyword';
import { forEachInSlices } from '../../domain/timeSlicer';
import { createTreeNode, DEFAULT_BG_COLOR, type TreeNode } from '../../domain/treeNode';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { formatPartTitle } from '../formatPartTitle';
import { ImportRejectedError, type ImportFormat } from '../importTypes';
import type { ImportContext, ParsedNotebook } from '../readerTypes';
import type { NodeDraft } from './NodeDraft';

function createImageChildren(parent: TreeNode, imagePaths: readonly string[]): TreeNode[] {
  return imagePaths.map((imagePath, index) =>
    createTreeNode({
      id: `${parent.id}-image-${index + 2}`,
      parentId: parent.id,
      title: formatPartTitle(parent.title, index + 2),
      position: index + 1,
      imagePath,
      createdAt: parent.createdAt,
      modifiedAt: parent.modifiedAt,
    }),
  );
}

/** Siblings keep the order of `drafts`, which must contain every draft's parent. */
export async function buildParsedNotebook(
  format: ImportFormat,
  drafts: readonly NodeDraft[],
  { slicer, importedAt, warningLog }: ImportContext,
): Promise<ParsedNotebook> {
  // A file of only trashed notes is valid; its review shows how many were skipped.
  if (drafts.length === 0 && !warningLog.hasWarning('trashedNote')) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.formatNoNotes(warningLog.formatWarnings()));
  }

  const nodeIds = new Map<NodeDraft, string>();
  function getNodeId(draft: NodeDraft): string {
    const id = nodeIds.get(draft) ?? `node-${nodeIds.size + 1}`;
    nodeIds.set(draft, id);
    return id;
  }

  const nodes: TreeNode[] = [];
  const keywordsByName = new Map<string, Keyword>();
  const nodeKeywords: NodeKeyword[] = [];
  await forEachInSlices(drafts, slicer, (draft, index) => {
    const [imagePath = null, ...furtherImagePaths] = new Set(draft.imagePaths);
    const createdAt = draft.createdAt ?? draft.modifiedAt ?? importedAt;
    const node = createTreeNode({
      id: getNodeId(draft),
      parentId: draft.parent === undefined ? null : getNodeId(draft.parent),
      kind: draft.kind ?? 'note',
      title: draft.title,
      body: draft.body ?? '',
      position: index + 1,
      bgColor: draft.bgColor ?? DEFAULT_BG_COLOR,
      imagePath,
      isList: draft.isList ?? false,
      createdAt,
      modifiedAt: draft.modifiedAt ?? createdAt,
    });
    nodes.push(node);
    for (const child of createImageChildren(node, furtherImagePaths)) nodes.push(child);

    for (const name of draft.keywordNames ?? []) {
      const keyword = keywordsByName.get(name) ?? {
        id: `keyword-${keywordsByName.size + 1}`,
        name,
      };
      keywordsByName.set(name, keyword);
      nodeKeywords.push({ nodeId: node.id, keywordId: keyword.id });
    }
  });
  const keywords = Array.from(keywordsByName.values());
  return { format, exportedAt: null, nodes, keywords, nodeKeywords };
}
