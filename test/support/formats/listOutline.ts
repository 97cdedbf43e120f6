import type { NotebookRecords } from '../../../src/domain/notebookRecords';
import type { FolderId, TreeNode } from '../../../src/domain/treeNode';

export interface OutlineRow extends TreeNode {
  readonly depth: number;
  readonly keywordNames: string[];
}

/** The nodes of a small tree, depth-first in manual order. */
export function listOutline(
  records: NotebookRecords,
  parentId: FolderId = null,
  depth = 0,
): OutlineRow[] {
  return records.nodes
    .filter((node) => node.parentId === parentId)
    .sort((first, second) => first.position - second.position)
    .flatMap((node) => {
      const links = records.nodeKeywords.filter(({ nodeId }) => nodeId === node.id);
      const keywordNames = records.keywords
        .filter(({ id }) => links.some(({ keywordId }) => keywordId === id))
        .map(({ name }) => name)
        .sort();
      return [{ ...node, depth, keywordNames }, ...listOutline(records, node.id, depth + 1)];
    });
}

/** Titles indented by two spaces for each level. */
export function listTitles(records: NotebookRecords): string[] {
  return listOutline(records).map(({ depth, title }) => '  '.repeat(depth) + title);
}

/** The fields that every export format preserves. */
export function listPortableFields(records: NotebookRecords): Partial<OutlineRow>[] {
  return listOutline(records).map(
    ({ depth, kind, title, body, isList, keywordNames, modifiedAt }) => ({
      depth,
      kind,
      title,
      body,
      isList,
      keywordNames,
      modifiedAt,
    }),
  );
}
