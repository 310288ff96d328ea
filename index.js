import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDevice } from './src/device';
import { registerBackgroundRefresh } from './src/services/backgroundRefresh';

const device = createDevice();

registerBackgroundRefresh(device);
AppRegistry.registerComponent(appName, () => () => <App device={device} />);
