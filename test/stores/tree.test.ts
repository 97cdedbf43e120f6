import { FolderNotEmptyError } from '../../src/domain/editNode';
import { getChildren } from '../../src/domain/nodeTree';
import { InvalidMoveTargetError, planMove } from '../../src/domain/planMove';
import { TextLimitError } from '../../src/domain/treeNode';
import { eagerSlicer } from '../support/eagerSlicer';
import { JPEG_BYTES } from '../support/prepareDevice';
import { failOperations } from '../support/stores/failureInjection';
import {
  flushWrites,
  installFakeClock,
  launchStores,
  restartStores,
  shiftClock,
} from '../support/stores/launchStores';
import {
  findNode,
  getLatestNotice,
  getNotebook,
  listRows,
  listTreeTitles,
} from '../support/stores/storeQueries';

installFakeClock();

const NOTES = [
  {
    title: 'Travel',
    children: [{ title: 'Lisbon', keywords: ['sun'], imagePath: 'images/a.jpg', children: [] }],
  },
  { title: 'Home', children: [{ title: 'Rent' }] },
  { title: 'Milk', body: 'Two pints' },
];
let app;

beforeEach(async () => {
  app = await launchStores({ notes: NOTES, settings: { defaultBgColor: '#FFF3C4' } });
});

describe('creating and editing', () => {
  test('a new note has the default colours', () => {
    expect(app.tree.getState().createNode(null, {}).bgColor).toBe('#FFF3C4');
  });

  test('a note created in a missing folder goes to the root', () => {
    expect(app.tree.getState().createNode('missing', {}).parentId).toBeNull();
  });

  test.each([
    ['title', 200],
    ['body', 100_000],
  ])('a %s over %d characters is rejected', (field, maxLength) => {
    const { createNode, updateNode } = app.tree.getState();
    const edit = { [field]: 'a'.repeat(maxLength + 1) };

    expect(() => createNode(null, edit)).toThrow(TextLimitError);
    expect(() => updateNode('Milk', edit)).toThrow(TextLimitError);
  });

  test.each([
    [{ body: 'Two pints' }, false],
    [{ listSort: 'alpha' }, false],
    [{ body: 'One pint' }, true],
  ])('the edit %j changes modifiedAt: %s', (edit, isModified) => {
    const { modifiedAt } = findNode(app, 'Milk');
    shiftClock(1);

    app.tree.getState().updateNode('Milk', edit);

    expect(findNode(app, 'Milk').modifiedAt !== modifiedAt).toBe(isModified);
  });

  test('a note converted to a folder keeps its body', () => {
    app.tree.getState().updateNode('Milk', { kind: 'folder' });

    expect(findNode(app, 'Milk')).toMatchObject({ kind: 'folder', body: 'Two pints' });
  });

  test('a folder with children cannot become a note', () => {
    expect(() => app.tree.getState().updateNode('Home', { kind: 'note' })).toThrow(
      FolderNotEmptyError,
    );
  });
});

describe('reordering', () => {
  test('a drop takes the midpoint of its neighbours', () => {
    app.tree.getState().reorderNode('Milk', 1);

    expect(findNode(app, 'Milk').position).toBe(1.5);
  });

  test('200 drops into the same gap keep the order and a gap of at least 1e-6', () => {
    const expectedIds = ['Travel', 'Home', 'Milk'];

    for (let dropCount = 0; dropCount < 200; dropCount += 1) {
      expectedIds.splice(1, 0, expectedIds.pop());
      app.tree.getState().reorderNode(expectedIds[1], 1);

      const children = getChildren(getNotebook(app).tree, null);
      expect(children.map(({ id }) => id)).toEqual(expectedIds);
      expect(children[1].position - children[0].position).toBeGreaterThanOrEqual(1e-6);
    }
  });
});

describe('moving and copying', () => {
  describe.each(['Travel', 'Lisbon', 'Milk', 'missing'])('moving Travel into %s', (targetId) => {
    test('is rejected by planMove', async () => {
      const plan = planMove(getNotebook(app).tree, ['Travel'], targetId, eagerSlicer);

      await expect(plan).rejects.toThrow(InvalidMoveTargetError);
    });

    test('leaves the tree unchanged', async () => {
      const titlesBefore = listTreeTitles(app);

      await app.branchActions.moveBranches(['Travel'], targetId);

      expect(listTreeTitles(app)).toEqual(titlesBefore);
    });

    test('shows an error notice', async () => {
      await app.branchActions.moveBranches(['Travel'], targetId);

      expect(getLatestNotice(app).kind).toBe('error');
    });
  });

  test('a selection moves to the end of the target in its order', async () => {
    await app.branchActions.moveBranches(['Travel', 'Milk'], 'Home');

    expect(listTreeTitles(app)).toEqual(['Home', '  Rent', '  Travel', '    Lisbon', '  Milk']);
  });

  test('undoing an earlier move never creates a cycle', async () => {
    await app.branchActions.moveBranches(['Lisbon'], null);
    const firstNotice = getLatestNotice(app);
    await app.branchActions.moveBranches(['Travel'], 'Lisbon');

    firstNotice.action.onPress();
    await flushWrites(app);

    expect(listTreeTitles(app)).toEqual(['Home', '  Rent', 'Milk', 'Lisbon', '  Travel']);
  });

  test('a copy has the keywords and pictures of its original', async () => {
    await app.branchActions.copyBranches(['Travel'], null);

    expect(listRows(await restartStores(app)).at(-1)).toMatchObject({
      title: 'Lisbon',
      keywordNames: ['sun'],
      imageBytes: JPEG_BYTES,
    });
  });

  test('a copy that fails changes nothing and says so', async () => {
    const oldRows = listRows(app);
    app.device.conditions.beforeOperation = failOperations(/copyFromUri/);

    await app.branchActions.copyBranches(['Travel'], null);

    expect(listRows(app)).toEqual(oldRows);
    expect(getLatestNotice(app).message).toBe('Couldn’t make the copy. Nothing was changed.');
  });
});
