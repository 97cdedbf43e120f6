import { render } from '@testing-library/react-native';
import { AppRegistry, Image, NativeModules, PixelRatio } from 'react-native';
import { FakePopupMenu } from '../../dev/fakes/FakePopupMenu';
import { App } from '../../src/App';
import { createAppStores } from '../../src/stores/createAppStores';
import { createWidgetConfigStore } from '../../src/stores/createWidgetConfigStore';
import { registerWidget } from '../../src/widget/registerWidget';
import { prepareDevice } from '../support/prepareDevice';
import { advanceTime } from '../support/userActions';

// The library's JavaScript runs unchanged. It reads its native module on import.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {};
  return jest.requireActual('react-native-android-widget');
});

const NOTES = [
  { id: 'groceries', title: 'Groceries', isList: true, body: '[x] Milk\n[ ] Eggs' },
  { id: 'travel', title: 'Travel', children: [{ id: 'lisbon', title: 'Lisbon', body: 'Tram 28' }] },
];

export const CONFIGS = {
  list: { widgetId: '1', mode: 'list', nodeId: null },
  editNote: { widgetId: '1', mode: 'editNote', nodeId: 'groceries' },
  newNote: { widgetId: '1', mode: 'newNote', nodeId: 'travel' },
};

function createWidgetInfo(widgetId, size) {
  return { widgetName: 'Notes', widgetId, width: 320, height: 200, ...size };
}

function collectViewProps({ props, children }) {
  return [props, ...children.flatMap(collectViewProps)];
}

/** Starts the process as index.ts does, with no UI. It takes `configs` and the options of prepareDevice. */
export async function startWidgetProcess({ configs = [], ...deviceOptions } = {}) {
  const device = await prepareDevice({ notes: NOTES, ...deviceOptions });
  device.setLifecycleState('background');
  const configStore = createWidgetConfigStore(device.services.keyValueStore);
  for (const config of configs) await configStore.saveConfig(config);

  const widgetInfosById = new Map();
  const nativeModule = Object.assign(NativeModules.AndroidWidget, {
    getWidgetInfo: jest.fn(async () => [...widgetInfosById.values()]),
    drawWidgetById: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
  });
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'assets_mark' });
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReset();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReset();

  const services = { ...device.services, PopupMenu: FakePopupMenu };
  const stores = createAppStores(services);
  registerWidget({ services, stores });

  function getDrawing(widgetId = 1) {
    return nativeModule.drawWidgetById.mock.calls.findLast(([, , id]) => id === widgetId)[0];
  }

  function getUrisByLabel() {
    const clickableProps = collectViewProps(getDrawing().light).filter(
      (props) => props.clickAction === 'OPEN_URI',
    );
    return Object.fromEntries(
      clickableProps.map((props) => [props.accessibilityLabel, props.clickActionData.uri]),
    );
  }

  async function startActivity(rootElement) {
    device.setLifecycleState('active');
    render(rootElement);
    await advanceTime(0);
  }

  return {
    device,
    stores,
    configStore,
    nativeModule,
    registerTask,
    getDrawing,
    getUrisByLabel,
    getTexts: (widgetId) =>
      collectViewProps(getDrawing(widgetId).light).flatMap((props) => props.text ?? []),
    runTask: (widgetAction, widgetId = 1, size = {}) => {
      const widgetInfo = createWidgetInfo(widgetId, size);
      if (widgetAction === 'WIDGET_DELETED') widgetInfosById.delete(widgetId);
      else widgetInfosById.set(widgetId, widgetInfo);
      const [, provideTask] = registerTask.mock.lastCall;
      return provideTask()({ ...widgetInfo, widgetAction });
    },
    tapWidget: () => {
      device.conditions.initialUrl = getDrawing().light.props.clickActionData.uri;
      return startActivity(<App services={services} stores={stores} />);
    },
    openConfiguration: () => {
      const [, provideComponent] = registerComponent.mock.lastCall;
      const ConfigurationRoot = provideComponent();
      widgetInfosById.set(1, createWidgetInfo(1));
      return startActivity(<ConfigurationRoot widgetInfo={createWidgetInfo(1)} />);
    },
  };
}

/** Starts the process and runs the update task of widget 1. */
export async function drawWidget(config, deviceOptions) {
  const widget = await startWidgetProcess({ configs: [config], ...deviceOptions });
  await widget.runTask('WIDGET_UPDATE');
  return widget;
}
