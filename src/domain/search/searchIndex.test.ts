import fc from 'fast-check';
import { eagerSlicer } from '../../../test/support/eagerSlicer';
import { applyNotebookChange, buildNotebook } from '../notebook';
import { createTreeNode } from '../treeNode';
import { createSearchIndex } from './searchIndex';
import { searchNodes } from './searchNodes';
import { TRIGRAMS_PER_CHUNK } from './trigramFilter';

function createNote(index, body, modifiedAtMs = index) {
  const modifiedAt = new Date(modifiedAtMs).toISOString();
  return createTreeNode({ id: String(index), title: '-', position: index, body, modifiedAt });
}

async function buildIndex(bodies) {
  const notebook = buildNotebook({ nodes: bodies.map((body, index) => createNote(index, body)) });
  const searchIndex = createSearchIndex(notebook, () => eagerSlicer);
  await searchIndex.buildFilters(eagerSlicer);
  return { notebook, searchIndex };
}

async function searchIds(notebook, searchIndex, term) {
  const request = { terms: [term], filters: {}, slicer: eagerSlicer, onFirstPage: () => undefined };
  return (await searchNodes(notebook, searchIndex, request)).map(({ node }) => node.id);
}

test('after edits, an index with filters finds what a new one without filters finds', async () => {
  const unit = fc.constantFrom('a', 'b', '豆');
  const bodyArbitrary = fc.string({ unit, maxLength: 12 });

  await fc.assert(
    fc.asyncProperty(
      fc.array(bodyArbitrary, { minLength: 100 }),
      fc.array(fc.tuple(fc.nat(120), bodyArbitrary, fc.nat(120))),
      fc.string({ unit, minLength: 1, maxLength: 4 }),
      async (bodies, edits, term) => {
        const { notebook, searchIndex } = await buildIndex(bodies);
        for (const [index, body, modifiedAtMs] of edits) {
          await searchIndex.buildFilters(eagerSlicer);
          applyNotebookChange(notebook, {
            saved: { nodes: [createNote(index, body, modifiedAtMs)] },
          });
        }

        const newIndex = createSearchIndex(notebook, () => eagerSlicer);
        expect(await searchIds(notebook, searchIndex, term)).toEqual(
          await searchIds(notebook, newIndex, term),
        );
      },
    ),
    { seed: 1 },
  );
});

test('an edit keeps the filters of the other blocks', async () => {
  const { notebook, searchIndex } = await buildIndex(Array(320).fill('tea'));

  applyNotebookChange(notebook, { saved: { nodes: [createNote(100, 'jam', 1000)] } });

  expect((await searchIndex.getBlocks()).filter(({ filter }) => filter !== null)).toHaveLength(9);
});

test('a term that spans two chunks of a long body is found', async () => {
  const { notebook, searchIndex } = await buildIndex([
    `${'a'.repeat(TRIGRAMS_PER_CHUNK - 6)}zeppelins`,
  ]);

  expect(await searchIds(notebook, searchIndex, 'zeppelins')).toEqual(['0']);
});
