import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterPassword,
  goBack,
  pressButtons,
  pressControl,
} from '../support/userActions';
import { describeOnAndroid } from './describeOnAndroid';
import { CONFIGS, startWidgetProcess } from './startWidgetProcess';

async function openConfiguration(options) {
  const widget = await startWidgetProcess(options);
  await widget.openConfiguration();
  return widget;
}

describeOnAndroid('the configuration screen', () => {
  test('draws the widget and finishes on save', async () => {
    const { nativeModule, getTexts } = await openConfiguration();

    await pressButtons('Save widget');

    expect(getTexts()).toContain('Groceries');
    expect(nativeModule.finishWidgetConfiguration).toHaveBeenCalledWith(1, 'ok');
  });

  test.each([
    ['Edit a chosen note', ['Note', 'Groceries'], CONFIGS.editNote],
    ['Create a new note', ['Folder', 'Travel'], CONFIGS.newNote],
    ['Create a new note', [], { ...CONFIGS.newNote, nodeId: null }],
  ])('stores "%s" with the choice %j', async (modeLabel, buttonNames, expectedConfig) => {
    const { configStore } = await openConfiguration();

    await pressControl('radio', modeLabel);
    await pressButtons(...buttonNames, 'Save widget');

    expect(await configStore.readConfig('1')).toEqual(expectedConfig);
  });

  test('reopens with the current choice', async () => {
    await openConfiguration({ configs: [CONFIGS.editNote] });

    expect(screen.getByRole('radio', { name: 'Edit a chosen note' })).toBeChecked();
    expect(screen.getByText('Groceries')).toBeOnTheScreen();
  });

  test('cannot save edit mode without an existing note', async () => {
    await openConfiguration({ configs: [{ ...CONFIGS.editNote, nodeId: 'missing' }] });

    expect(screen.getByRole('button', { name: 'Save widget' })).toBeDisabled();
  });

  test.each([
    ['Cancel', () => pressButtons('Cancel')],
    ['Back', goBack],
  ])('discards changes on %s', async (_actionName, cancelConfiguration) => {
    const { configStore, nativeModule } = await openConfiguration({ configs: [CONFIGS.editNote] });
    await pressControl('radio', 'Create a new note');

    await cancelConfiguration();

    expect(nativeModule.finishWidgetConfiguration).toHaveBeenCalledWith(1, 'cancel');
    expect(await configStore.readConfig('1')).toEqual(CONFIGS.editNote);
  });

  test('returns from the picker to the form on Back', async () => {
    await openConfiguration({ configs: [CONFIGS.editNote] });
    await pressButtons('Note');

    await goBack();

    expect(screen.getByText('Set up widget')).toBeOnTheScreen();
  });

  test('reports a failed save and stays open', async () => {
    const { device, nativeModule } = await openConfiguration();
    device.conditions.isStorageFull = true;

    await pressButtons('Save widget');

    expect(screen.getByText(/^Couldn’t save the widget/)).toBeOnTheScreen();
    expect(nativeModule.finishWidgetConfiguration).not.toHaveBeenCalled();
  });

  test('reports an unreadable config', async () => {
    await openConfiguration({ configs: [{ widgetId: '1', mode: 'invalid' }] });

    expect(screen.getByText(/^Couldn’t read this widget’s settings/)).toBeOnTheScreen();
  });

  test('is not mounted while the app is locked', async () => {
    await openConfiguration({ password: 'abcd' });

    expect(screen.getByText('Fernfold is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Set up widget', { includeHiddenElements: true })).toBeNull();
  });

  test('opens after the correct password', async () => {
    await openConfiguration({ password: 'abcd' });

    await enterPassword('abcd');

    expect(screen.getByText('Set up widget')).toBeOnTheScreen();
  });

  test('is locked when opened after the lock timeout of an unlocked app', async () => {
    const widget = await openConfiguration({ password: 'abcd' });
    await enterPassword('abcd');
    screen.unmount();
    widget.device.setLifecycleState('background');
    await advanceTime(61_000);

    await widget.openConfiguration();

    expect(screen.getByText('Fernfold is locked')).toBeOnTheScreen();
  });
});
