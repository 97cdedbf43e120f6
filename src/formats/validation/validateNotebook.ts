import { collectNodeImagePaths } from '../../domain/imageReferences';
import { assertNodeCount } from '../importLimits';
import type { ImportedNotebook } from '../importTypes';
import type { ImportContext, ParsedNotebook } from '../readerTypes';
import { enforceTextLimits } from './enforceTextLimits';
import { normalizeKeywords } from './normalizeKeywords';
import { validateTree } from './validateTree';

/** Establishes the guarantees of ImportedNotebook for the output of any reader. */
export async function validateNotebook(
  notebook: ParsedNotebook,
  context: ImportContext,
): Promise<ImportedNotebook> {
  const nodesById = await validateTree(notebook.nodes, context);
  const nodes = await enforceTextLimits(nodesById, context);
  if (!context.isOwnBackup) assertNodeCount(nodes.length);
  const { keywords, nodeKeywords } = await normalizeKeywords(notebook, nodesById, context);
  const imagePaths = await collectNodeImagePaths(nodes, context.slicer);
  return {
    format: notebook.format,
    exportedAt: notebook.exportedAt,
    nodes,
    keywords,
    nodeKeywords,
    imageCount: imagePaths.size,
    warnings: context.warningLog.formatWarnings(),
  };
}
