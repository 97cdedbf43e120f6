import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MANIFEST_KEY } from '../../src/storage/databaseLayout';
import { readStoredNodes } from '../support/readStoredNodes';
import { getCardTitles } from '../support/screenQueries';
import { advanceTime, enterPassword, enterText, goBack, runEvent } from '../support/userActions';
import { describeOnAndroid } from './describeOnAndroid';
import { CONFIGS, drawWidget, startWidgetProcess } from './startWidgetProcess';

const EDIT_LISBON = { ...CONFIGS.editNote, nodeId: 'lisbon' };
const LOCKED_TEXTS = ['Locked', 'Tap to unlock Fernfold'];

function failConfigReads(operationName, key) {
  if (operationName === 'getItem' && key.startsWith('widgetConfig')) throw new Error('read failed');
}

test('the task handler is registered on Android only', async () => {
  const { registerTask } = await startWidgetProcess();

  expect(registerTask).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

describeOnAndroid('a task with no UI', () => {
  test.each([
    ['list', ['Fernfold', 'Groceries', '1 of 2', 'Travel', '1']],
    ['editNote', ['Groceries', expect.stringMatching(/^Today, /), '1 of 2']],
    ['newNote', ['New note', 'In Travel']],
  ])('draws %s mode', async (mode, expectedTexts) => {
    const widget = await drawWidget(CONFIGS[mode]);

    expect(widget.getTexts()).toEqual(expectedTexts);
  });

  test.each([
    ['list', LOCKED_TEXTS],
    ['editNote', LOCKED_TEXTS],
    ['newNote', ['New note', 'Locked']],
  ])('draws %s mode as locked when a password is set', async (mode, expectedTexts) => {
    const widget = await drawWidget(CONFIGS[mode], { password: 'abcd' });

    expect(widget.getTexts()).toEqual(expectedTexts);
  });

  test.each(Object.keys(CONFIGS))(
    'draws locked %s mode identically for any notes',
    async (mode) => {
      const password = 'abcd';
      const notes = [
        { id: 'groceries', bgColor: '#123456', iconId: 'plane', iconColor: '#654321' },
        { id: 'travel', children: [] },
      ];
      const expectedDrawing = (
        await drawWidget(CONFIGS[mode], { password, notes: [] })
      ).getDrawing();

      const widget = await drawWidget(CONFIGS[mode], { password, notes });

      expect(widget.getDrawing()).toEqual(expectedDrawing);
    },
  );

  test('links the list, its "+" and each row', async () => {
    const widget = await drawWidget(CONFIGS.list);

    expect(widget.getUrisByLabel()).toEqual({
      Fernfold: 'fernfold://list',
      'New note': 'fernfold://new-note',
      'Groceries. 1 of 2': 'fernfold://open/groceries',
      'Travel. 1': 'fernfold://open/travel',
    });
  });

  test('draws both colour schemes', async () => {
    const { light, dark } = (await drawWidget(CONFIGS.list)).getDrawing();

    expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual([
      '#ffffff',
      '#1c1c1e',
    ]);
  });

  test('draws each widget with its own config', async () => {
    const widget = await drawWidget({ ...CONFIGS.newNote, widgetId: '2' });

    await widget.runTask('WIDGET_ADDED', 2);

    expect([widget.getTexts(1)[0], widget.getTexts(2)[0]]).toEqual(['Fernfold', 'New note']);
  });

  test.each([
    [{ width: 320, height: 90 }, ['Fernfold', '1 more', 'Groceries', '1 of 2']],
    [{ width: 170, height: 200 }, ['Fernfold', 'Groceries', 'Travel']],
    [{ width: 170, height: 40 }, ['Fernfold']],
  ])('draws what fits after a resize to %j', async (size, expectedTexts) => {
    const widget = await drawWidget(CONFIGS.list);

    await widget.runTask('WIDGET_RESIZED', 1, size);

    expect(widget.getTexts()).toEqual(expectedTexts);
  });

  test('draws the empty message without notes', async () => {
    const widget = await drawWidget(CONFIGS.list, { notes: [] });

    expect(widget.getTexts()).toContain('No notes yet — tap + to create one.');
  });

  test.each(['list', 'editNote'])('draws no body of an untitled note in %s mode', async (mode) => {
    const widget = await drawWidget(CONFIGS[mode], {
      notes: [{ id: 'groceries', body: 'Secret' }],
    });

    expect(widget.getTexts()).toContain('Untitled note');
    expect(JSON.stringify(widget.getDrawing())).not.toContain('Secret');
  });

  test('keeps markup in a colour out of the drawing', async () => {
    const color = '"/><script/>';
    const notes = [{ id: 'groceries', iconColor: color, textColor: color, bgColor: color }];

    const widget = await drawWidget(CONFIGS.editNote, { notes });

    expect(JSON.stringify(widget.getDrawing())).not.toContain('script');
  });

  test.each([
    ['a/b?c#d', 'fernfold://open/a%2Fb%3Fc%23d'],
    ['\ud800', 'fernfold://list'],
  ])('links the id %j as %s', async (id, expectedUri) => {
    const widget = await drawWidget(CONFIGS.list, { notes: [{ id, title: 'Imported' }] });

    expect(widget.getUrisByLabel().Imported).toBe(expectedUri);
  });

  test('reports an unreadable database', async () => {
    const widget = await startWidgetProcess();
    widget.device.disk.valuesByKey.delete(MANIFEST_KEY);

    await widget.runTask('WIDGET_UPDATE');

    expect(widget.getTexts()).toContain('Can’t load');
  });

  test.each([
    ['readable data', () => undefined],
    ['an unreadable database', (device) => device.disk.valuesByKey.delete(MANIFEST_KEY)],
    ['an unreadable config', (device) => (device.conditions.beforeOperation = failConfigReads)],
  ])('writes nothing with %s', async (_caseName, injectFault) => {
    const { device, stores, runTask } = await startWidgetProcess({ configs: [CONFIGS.editNote] });
    injectFault(device);
    const expectedValues = new Map(device.disk.valuesByKey);

    await runTask('WIDGET_UPDATE');
    await stores.writeQueue.flushPendingWrites();

    expect(new Map(device.disk.valuesByKey)).toEqual(expectedValues);
  });

  test('removes only the config of a deleted widget', async () => {
    const { device, runTask } = await startWidgetProcess({
      configs: [CONFIGS.editNote, { ...CONFIGS.newNote, widgetId: '2' }],
    });

    await runTask('WIDGET_DELETED');

    const keys = [...device.disk.valuesByKey.keys()];
    expect(keys.filter((key) => key.startsWith('widgetConfig'))).toEqual(['widgetConfig-2']);
  });
});

describeOnAndroid('a widget on the home screen', () => {
  test('shows an edit that is saved on backgrounding, before any timer fires', async () => {
    const widget = await drawWidget(EDIT_LISBON);
    await widget.tapWidget();
    await enterText('Title', 'Porto');

    await runEvent(() => widget.device.setLifecycleState('background'));

    expect(widget.getTexts()).toContain('Porto');
  });

  test('is not redrawn for an edit that it does not show', async () => {
    const { stores, nativeModule } = await drawWidget(CONFIGS.list);

    await runEvent(() => stores.tree.getState().updateNode('lisbon', { title: 'Porto' }));

    expect(nativeModule.drawWidgetById).toHaveBeenCalledTimes(1);
  });

  test('is redrawn unchanged when the launcher requests it', async () => {
    const { runTask, nativeModule } = await drawWidget(CONFIGS.list);

    await runTask('WIDGET_UPDATE');

    expect(nativeModule.drawWidgetById).toHaveBeenCalledTimes(2);
  });

  describe.each(['manual', 'modified'])(
    'after an edit among 2,000 notes in %s order',
    (rootChildSort) => {
      let widget;
      let readNode;

      beforeEach(async () => {
        const notes = Array.from({ length: 2000 }, (_, index) => ({
          title: `Note ${index}`,
          createdAt: '2020-01-01T00:00:00.000Z',
        }));
        widget = await drawWidget(CONFIGS.list, { notes, settings: { rootChildSort } });
        await runEvent(() => widget.device.setLifecycleState('active'));
        const { notebook, updateNode } = widget.stores.tree.getState();
        readNode = jest.spyOn(notebook.tree.nodesById, 'get');
        await runEvent(() => updateNode('Note 0', { title: 'Edited' }));
      });

      test('has read only a few nodes', () => {
        expect(readNode.mock.calls.length).toBeLessThan(50);
      });

      test('shows the edit once the user leaves the app', async () => {
        await runEvent(() => widget.device.setLifecycleState('background'));

        expect(widget.getTexts()).toContain('Edited');
      });
    },
  );

  test('reports that its note was deleted', async () => {
    const widget = await drawWidget(CONFIGS.editNote);

    await runEvent(() => widget.stores.branchActions.deleteBranches(['groceries']));

    expect(widget.getTexts()).toContain('Note deleted');
  });

  test('locks when a password is set, even if its config is unreadable', async () => {
    const widget = await drawWidget(CONFIGS.editNote);
    widget.device.conditions.beforeOperation = failConfigReads;

    await runEvent(() => widget.stores.lock.getState().setPassword('abcd'));

    expect(widget.getTexts()).toEqual(LOCKED_TEXTS);
  });

  test('draws no title from an update that was in progress when the password was set', async () => {
    const { stores, nativeModule, getTexts } = await drawWidget(CONFIGS.list);
    const widgetInfos = await nativeModule.getWidgetInfo();
    // The second call is the library's own, directly before it draws.
    nativeModule.getWidgetInfo
      .mockResolvedValueOnce(widgetInfos)
      .mockImplementationOnce(async () => {
        await stores.lock.getState().setPassword('abcd');
        return widgetInfos;
      });

    await runEvent(() => stores.tree.getState().updateNode('groceries', { title: 'Secret' }));

    expect(getTexts()).toEqual(LOCKED_TEXTS);
    expect(JSON.stringify(nativeModule.drawWidgetById.mock.calls)).not.toContain('Secret');
  });

  test('shows titles again when the password is removed', async () => {
    const widget = await drawWidget(CONFIGS.list, { password: 'abcd' });

    await runEvent(() => widget.stores.lock.getState().removePassword());

    expect(widget.getTexts()).toContain('Groceries');
  });
});

describeOnAndroid('a tap', () => {
  test('opens the list when the note no longer exists', async () => {
    const widget = await drawWidget({ ...CONFIGS.editNote, nodeId: 'missing' });

    await widget.tapWidget();

    expect(getCardTitles()).toEqual(['Groceries', 'Travel']);
  });

  test('creates the new note in the configured folder', async () => {
    const widget = await drawWidget(CONFIGS.newNote);

    await widget.tapWidget();
    await enterText('Title', 'Skye');
    await goBack();

    expect(await readStoredNodes(widget.device)).toContainEqual(
      expect.objectContaining({ title: 'Skye', parentId: 'travel' }),
    );
  });

  test('opens the note after unlocking, and the widget stays locked', async () => {
    const widget = await drawWidget(EDIT_LISBON, { password: 'abcd' });

    await widget.tapWidget();
    await enterPassword('abcd');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Tram 28');
    expect(widget.getTexts()).toEqual(LOCKED_TEXTS);
  });

  test.each([
    ['a text note', EDIT_LISBON],
    ['a checklist', CONFIGS.editNote],
    ['a new note', CONFIGS.newNote],
  ])('on %s, unlocking and Back leave every node unchanged', async (_caseName, config) => {
    const widget = await drawWidget(config, { password: 'abcd' });
    const expectedNodes = await readStoredNodes(widget.device);

    await widget.tapWidget();
    await enterPassword('abcd');
    await advanceTime(2000);
    await goBack();
    await advanceTime(2000);

    expect(getCardTitles()).not.toHaveLength(0);
    expect(await readStoredNodes(widget.device)).toEqual(expectedNodes);
  });
});
