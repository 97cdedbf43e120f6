import { FORMAT_LABELS } from '../../strings/formatStrings';
import { joinPath } from '../archive/entryPath';
import { ZipWriter } from '../archive/ZipWriter';
import type { ExportRequest, ExportResult } from '../exportTypes';
import { walkRecords, type VisitedNode } from '../walkRecords';
import { formatExportedBody } from './exportedBody';
import { FileNameAllocator, FOLDER_FILE_STEM } from './FileNameAllocator';
import { formatFrontMatter, GENERATOR_NAME } from './frontMatter';

/** With the longest file name added, a path stays under the 260 characters that Windows allows. */
const MAX_DIRECTORY_PATH_LENGTH = 160;

interface Directory {
  readonly path: string;
  readonly names: FileNameAllocator;
  /** The parent folder's directory relative to this one, when it is not the enclosing directory. */
  readonly parentReference?: string;
}

function createSubdirectory(parent: Directory, title: string): Directory {
  const path = joinPath(parent.path, parent.names.allocateStem(title));
  return { path, names: new FileNameAllocator() };
}

function formatFile(
  { node, siblingIndex, keywordNames }: VisitedNode,
  imageName: string | undefined,
  parentReference: string | undefined,
): string {
  const frontMatter = formatFrontMatter({
    title: node.title,
    tags: keywordNames.length > 0 ? keywordNames : undefined,
    created: node.createdAt,
    updated: node.modifiedAt,
    order: siblingIndex + 1,
    kind: node.kind === 'folder' ? node.kind : undefined,
    checklist: node.isList || undefined,
    image: imageName,
    parent: parentReference,
    generator: GENERATOR_NAME,
  });
  return frontMatter + formatExportedBody(node.body, node.isList, imageName);
}

export async function writeMarkdownArchive(request: ExportRequest): Promise<ExportResult> {
  const zip = new ZipWriter(request);
  const root: Directory = { path: '', names: new FileNameAllocator() };
  const overflowDirectory = createSubdirectory(root, FORMAT_LABELS.deepFoldersDirectory);
  const ancestorDirectories: Directory[] = [];
  const missingImagePaths = new Set<string>();

  /** A folder whose path would be too long starts again near the root and names its parent. */
  function createFolderDirectory(parent: Directory, title: string): Directory {
    const directory = createSubdirectory(parent, title);
    if (directory.path.length <= MAX_DIRECTORY_PATH_LENGTH) return directory;
    const parentReference = `../../${parent.path}`;
    return { ...createSubdirectory(overflowDirectory, title), parentReference };
  }

  async function writeNode(
    visited: VisitedNode,
    directoryPath: string,
    stem: string,
    parentReference?: string,
  ): Promise<void> {
    const { imagePath } = visited.node;
    const image = imagePath === null ? null : request.openImage(imagePath);
    let imageName: string | undefined;
    if (image !== null) {
      imageName = `${stem}.jpg`;
      await zip.addFile(joinPath(directoryPath, imageName), image).finally(() => image.close());
    } else if (imagePath !== null) {
      missingImagePaths.add(imagePath);
    }
    const text = formatFile(visited, imageName, parentReference);
    await zip.addText(joinPath(directoryPath, `${stem}.md`), text);
  }

  await walkRecords(request, (visited) => {
    const { node } = visited;
    ancestorDirectories.length = visited.depth;
    const parent = ancestorDirectories.at(-1) ?? root;
    if (node.kind === 'note') {
      return writeNode(visited, parent.path, parent.names.allocateStem(node.title));
    }
    const directory = createFolderDirectory(parent, node.title);
    ancestorDirectories.push(directory);
    return writeNode(visited, directory.path, FOLDER_FILE_STEM, directory.parentReference);
  });
  zip.writeDirectory();
  return { missingImageCount: missingImagePaths.size };
}
