import fc from 'fast-check';
import {
  getKeywordNameKey,
  MAX_KEYWORD_LENGTH,
  normalizeKeywordName,
} from '../../../src/domain/keyword';
import type { NotebookRecords } from '../../../src/domain/notebookRecords';
import {
  CHILD_SORTS,
  createTreeNode,
  LIST_SORTS,
  NODE_KINDS,
  type FolderId,
} from '../../../src/domain/treeNode';

export const PROPERTY_OPTIONS = { seed: 20260401, numRuns: 200 };

const SYNTAX_FRAGMENTS = [
  ...'\n\r\t "\'\\/<>&,:#%.(){}\0\x01\x7f\x85\u2028\ufeff\uffffé日😀',
  ...'\r\n|---\n|[x] |[ ] |- |- [x] |# |![](a.jpg)|&amp;|<b>|</b>|]]>|\\u0041'.split('|'),
  ...'..|CON|__MACOSX|_folder|a|A|.md|.jpg| (2)|true|1.10'.split('|'),
];

export interface GeneratedNotebook {
  readonly records: NotebookRecords;
  readonly images: ReadonlyMap<string, Uint8Array>;
}

/** UTF-8 text cannot hold a lone surrogate, so a format without escapes leaves them out. */
export function createNotebookArbitrary({
  hasLoneSurrogates,
}: {
  hasLoneSurrogates: boolean;
}): fc.Arbitrary<GeneratedNotebook> {
  const fragments = SYNTAX_FRAGMENTS.concat(hasLoneSurrogates ? ['\ud83d', '\ude00'] : []);
  const unit = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...fragments) },
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const color = fc.stringMatching(/^#[0-9A-F]{6}$/);
  const timestamp = fc
    .integer({ min: 0, max: 4e12 })
    .map((epochMs) => new Date(epochMs).toISOString());
  const keywordName = fc
    .string({ unit, maxLength: 3 })
    .map(normalizeKeywordName)
    .filter((name) => name !== '' && name.length <= MAX_KEYWORD_LENGTH);
  const nodeInput = fc.record({
    parentChoice: fc.nat(),
    keywordIndexes: fc.uniqueArray(fc.nat(4)),
    image: fc.option(fc.uint8Array({ minLength: 1 }), { freq: 2 }),
    fields: fc.record({
      kind: fc.constantFrom(...NODE_KINDS),
      title: fc.oneof(unit, fc.string({ unit, maxLength: 8 })),
      body: fc.string({ unit, maxLength: 30, size: 'max' }),
      position: fc.integer().map((value) => value / 7),
      textColor: color,
      bgColor: color,
      iconId: fc.option(fc.constant('house')),
      iconColor: fc.option(color),
      isList: fc.boolean(),
      listSort: fc.constantFrom(...LIST_SORTS),
      childSort: fc.option(fc.constantFrom(...CHILD_SORTS), { nil: undefined }),
      showModified: fc.boolean(),
      createdAt: timestamp,
      modifiedAt: timestamp,
    }),
  });

  return fc
    .tuple(
      fc.uniqueArray(nodeInput, { minLength: 1, selector: ({ fields }) => fields.position }),
      fc.uniqueArray(keywordName, { maxLength: 5, selector: getKeywordNameKey }),
    )
    .map(([inputs, names]) => {
      const keywords = names.map((name, index) => ({ id: `keyword-${index}`, name }));
      const images = new Map<string, Uint8Array>();
      const folderIds: FolderId[] = [null];
      const nodes = inputs.map(({ fields, parentChoice, image }, index) => {
        const id = `id-${index}`;
        const parentId = folderIds[parentChoice % folderIds.length] ?? null;
        if (fields.kind === 'folder') folderIds.push(id);
        if (image !== null) images.set(`images/${id}.jpg`, image);
        return createTreeNode({ ...fields, id, parentId, imagePath: image && `images/${id}.jpg` });
      });
      const nodeKeywords = inputs.flatMap(({ keywordIndexes }, index) =>
        keywordIndexes
          .filter((keywordIndex) => keywordIndex < keywords.length)
          .map((keywordIndex) => ({ nodeId: `id-${index}`, keywordId: `keyword-${keywordIndex}` })),
      );
      return { records: { nodes, keywords, nodeKeywords }, images };
    });
}
