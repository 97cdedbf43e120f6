// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';
import { createAppStores } from './src/stores/createAppStores';
import { registerWidget } from './src/widget/registerWidget';

const services = createDeviceServices();
const stores = createAppStores(services);

registerRootComponent(() => createElement(App, { services, stores }));
registerWidget({ services, stores });
