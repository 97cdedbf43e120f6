import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/formats/createNotebookArbitrary';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
} from '../support/stores/launchStores';
import { pressUndo } from '../support/stores/storeActions';
import { getLatestNotice, getNotebook, listRows } from '../support/stores/storeQueries';

installFakeClock();

/** The model is a nested { title, kind, children } object. Its rows are in the app's row order. */
function listModelRows(parent, depth = 0) {
  return parent.children.flatMap((node) => [
    { node, parent, depth },
    ...listModelRows(node, depth + 1),
  ]);
}

function detachRow({ node, parent }) {
  parent.children.splice(parent.children.indexOf(node), 1);
}

function containsNode(branch, node) {
  return branch === node || branch.children.some((child) => containsNode(child, node));
}

/** Each applies one operation to both the app and the model. */
const OPERATIONS = {
  create: ({ app }, { target, choice, title }) => {
    const kind = choice % 3 === 0 ? 'note' : 'folder';
    app.tree.getState().createNode(target.id, { title, kind });
    target.node.children.push({ title, kind, children: [] });
  },
  move: async ({ app }, { source, target }) => {
    await app.branchActions.moveBranches([source.id], target.id);
    if (containsNode(source.node, target.node)) return;
    detachRow(source);
    target.node.children.push(source.node);
  },
  copy: async ({ app }, { source, target }) => {
    await app.branchActions.copyBranches([source.id], target.id);
    if (!containsNode(source.node, target.node)) {
      target.node.children.push(structuredClone(source.node));
    }
  },
  reorder: ({ app }, { source, choice }) => {
    const targetIndex = choice % source.parent.children.length;
    app.tree.getState().reorderNode(source.id, targetIndex);
    detachRow(source);
    source.parent.children.splice(targetIndex, 0, source.node);
  },
  convert: ({ app }, { source: { id, node } }) => {
    if (node.children.length > 0) return;
    node.kind = node.kind === 'note' ? 'folder' : 'note';
    app.tree.getState().updateNode(id, { kind: node.kind });
  },
  delete: async ({ app }, { source }) => {
    await app.branchActions.deleteBranches([source.id]);
    detachRow(source);
  },
  commit: ({ app }) => flushWrites(app),
  restart: async (state) => {
    state.app = await restartStores(state.app);
  },
};

async function runStep(state, { name, sourceChoice, targetChoice, choice, isUndone }, title) {
  const appRows = listRows(state.app);
  const rows = listModelRows(state.root).map((row, index) => ({ ...row, id: appRows[index].id }));
  const folders = [
    { id: null, node: state.root },
    ...rows.filter(({ node }) => node.kind === 'folder'),
  ];
  const source = rows[sourceChoice % rows.length];
  const target = folders[targetChoice % folders.length];
  const previousRoot = structuredClone(state.root);
  const previousNotice = getLatestNotice(state.app);

  await OPERATIONS[source === undefined ? 'create' : name](state, {
    source,
    target,
    choice,
    title,
  });

  const notice = getLatestNotice(state.app);
  if (isUndone && notice !== previousNotice && notice?.kind === 'undo') {
    await pressUndo(state.app);
    state.root = previousRoot;
  }
}

const stepArbitrary = fc.record({
  name: fc.constantFrom('create', 'create', ...Object.keys(OPERATIONS)),
  sourceChoice: fc.nat(),
  targetChoice: fc.nat(),
  choice: fc.nat(),
  isUndone: fc.boolean(),
});

test('random operation sequences keep the tree equal to a simple model', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (steps) => {
      const state = { app: await launchStores(), root: { children: [] } };
      for (const [index, step] of steps.entries()) {
        await runStep(state, step, `Node ${index}`);

        const expectedRows = listModelRows(state.root).map(
          ({ node, depth }) => `${depth} ${node.kind} ${node.title}`,
        );
        expect(
          listRows(state.app).map(({ depth, kind, title }) => `${depth} ${kind} ${title}`),
        ).toEqual(expectedRows);
        // An orphan or a cycle would be in the map without being reachable from the root.
        expect(getNotebook(state.app).tree.nodesById.size).toBe(expectedRows.length);
      }
    },
  );

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
});
