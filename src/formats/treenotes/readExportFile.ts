import type { z } from 'zod';
import { forEachInSlices } from '../../domain/timeSlicer';
import type { TreeNode } from '../../domain/treeNode';
import { IMPORT_REJECTIONS } from '../../strings/formatStrings';
import { assertNodeCount } from '../importLimits';
import { ImportRejectedError } from '../importTypes';
import type { ImportContext, ParsedNotebook } from '../readerTypes';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  keywordSchema,
  nodeKeywordSchema,
  nodeSchema,
  timestampSchema,
} from './exportFileSchemas';
import { JsonScanner } from './JsonScanner';
import { readImageSection, type StagedImages } from './readImageSection';

/** The members of the file's top-level object. */
type Sections = ReadonlyMap<string, unknown>;

/** Checks the members read so far, so that an unsupported file is rejected without reading it all. */
function assertSupportedHeader(sections: Sections): void {
  if (!sections.has('format')) return;
  if (sections.get('format') !== EXPORT_FORMAT) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.wrongFormat);
  }
  const version = sections.get('version');
  if (typeof version === 'number' && version > EXPORT_VERSION) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.formatNewerVersion(version));
  }
}

async function readSections(
  context: ImportContext,
): Promise<{ sections: Sections; stagedImages: StagedImages }> {
  const scanner = new JsonScanner(context);
  if (scanner.peekCharacter() !== '{') throw new ImportRejectedError(IMPORT_REJECTIONS.wrongFormat);
  const sections = new Map<string, unknown>();
  let stagedImages: StagedImages = new Map();

  await scanner.readObject(async (key) => {
    if (sections.has(key)) {
      throw new ImportRejectedError(IMPORT_REJECTIONS.formatInvalidSection(key));
    }
    if (key === 'images' && scanner.peekCharacter() === '{') {
      stagedImages = await readImageSection(scanner, context);
      sections.set(key, stagedImages);
    } else if (scanner.peekCharacter() === '[') {
      const elements: unknown[] = [];
      await scanner.readArray((element) => {
        elements.push(element);
        if (key === 'nodes' && !context.isOwnBackup) assertNodeCount(elements.length);
      });
      sections.set(key, elements);
    } else {
      sections.set(key, await scanner.readValue());
    }
    assertSupportedHeader(sections);
  });

  if (scanner.peekCharacter() !== null) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.invalidJson);
  }
  return { sections, stagedImages };
}

async function parseRecords<Output>(
  sectionName: string,
  section: unknown,
  schema: z.ZodType<Output>,
  { slicer }: ImportContext,
): Promise<Output[]> {
  if (!Array.isArray(section)) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.formatInvalidSection(sectionName));
  }
  const records: Output[] = [];
  await forEachInSlices<unknown>(section, slicer, (element, index) => {
    const result = schema.safeParse(element);
    if (!result.success) {
      const field = String(result.error.issues[0]?.path[0] ?? 'id');
      throw new ImportRejectedError(
        IMPORT_REJECTIONS.formatInvalidRecord(sectionName, index + 1, field),
      );
    }
    records.push(result.data);
  });
  return records;
}

function linkStagedImage(node: TreeNode, images: StagedImages, context: ImportContext): TreeNode {
  if (node.imagePath === null) return node;
  const stagedPath = images.get(node.imagePath);
  if (stagedPath === undefined) context.warningLog.addWarning('missingImage', node.title);
  if (stagedPath === null) context.warningLog.addWarning('damagedImage', node.title);
  return { ...node, imagePath: stagedPath ?? null };
}

export async function readExportFile(context: ImportContext): Promise<ParsedNotebook> {
  // Records are parsed last: "version" may follow records that only a newer schema accepts.
  const { sections, stagedImages } = await readSections(context);
  if (!sections.has('format')) throw new ImportRejectedError(IMPORT_REJECTIONS.wrongFormat);
  if (sections.get('version') !== EXPORT_VERSION) {
    throw new ImportRejectedError(IMPORT_REJECTIONS.formatInvalidSection('version'));
  }

  const nodes: TreeNode[] = await parseRecords('nodes', sections.get('nodes'), nodeSchema, context);
  await forEachInSlices(nodes, context.slicer, (node, index) => {
    nodes[index] = linkStagedImage(node, stagedImages, context);
  });
  const keywordSection = sections.get('keywords') ?? [];
  const nodeKeywordSection = sections.get('nodeKeywords') ?? [];
  return {
    format: 'treenotes',
    exportedAt: timestampSchema.safeParse(sections.get('exportedAt')).data ?? null,
    nodes,
    keywords: await parseRecords('keywords', keywordSection, keywordSchema, context),
    nodeKeywords: await parseRecords(
      'nodeKeywords',
      nodeKeywordSection,
      nodeKeywordSchema,
      context,
    ),
  };
}
