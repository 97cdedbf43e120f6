import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, useColorScheme, View } from 'react-native';
import { DevicePopupMenu } from './DevicePopupMenu';

jest.mock('@react-native-menu/menu', () => ({ MenuView: jest.requireActual('react-native').View }));

function renderMenu(items) {
  render(
    <DevicePopupMenu label="More options" items={items}>
      <View />
    </DevicePopupMenu>,
  );
  return screen.getByRole('button', { name: 'More options' });
}

function createAction(title, options = {}) {
  return { title, onSelect: jest.fn(), ...options };
}

function pressAction(menu, { id }) {
  fireEvent(menu, 'pressAction', { nativeEvent: { event: id } });
}

beforeEach(() => useColorScheme.mockReturnValue('light'));

test('choosing an action calls its onSelect', () => {
  const action = createAction('Settings');
  const menu = renderMenu([createAction('Select'), action]);

  pressAction(menu, menu.props.actions[1]);

  expect(action.onSelect).toHaveBeenCalledTimes(1);
});

test('a submenu action is distinct from a top-level action with the same title', () => {
  const topLevelAction = createAction('Name');
  const submenuAction = createAction('Name');
  const menu = renderMenu([topLevelAction, { title: 'Sort', actions: [submenuAction] }]);

  pressAction(menu, menu.props.actions[1].subactions[0]);

  expect(submenuAction.onSelect).toHaveBeenCalledTimes(1);
  expect(topLevelAction.onSelect).not.toHaveBeenCalled();
});

test.each([
  [{ isChecked: true }, { state: 'on' }],
  [{ isChecked: false }, { state: 'off' }],
  [{}, { state: undefined }],
  [{ isDisabled: true }, { attributes: { disabled: true } }],
  [
    { isDestructive: true },
    { titleColor: '#D70015', attributes: { destructive: Platform.OS === 'ios' } },
  ],
])('an action with %j gets the native fields %j', (options, expectedFields) => {
  const menu = renderMenu([createAction('Action', options)]);

  expect(menu.props.actions).toMatchObject([expectedFields]);
});

test('only iOS gets a symbol, in the text colour of the theme', () => {
  useColorScheme.mockReturnValue('dark');

  const [{ image, imageColor }] = renderMenu([createAction('Add', { symbolName: 'plus' })]).props
    .actions;

  expect({ image, imageColor }).toEqual(
    Platform.select({ ios: { image: 'plus', imageColor: '#FFFFFF' }, android: {} }),
  );
});

test('the native menu follows the theme', () => {
  useColorScheme.mockReturnValue('dark');

  expect(renderMenu([]).props.themeVariant).toBe('dark');
});
