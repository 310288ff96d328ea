import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createDevice } from '../../src/device';
import { registerBackgroundRefresh } from '../../src/services/backgroundRefresh';
import {
  createFakeBilling,
  createSubscription,
  storeBehaviors,
} from '../fakes/billing';
import {
  DEFAULT_RETAILER_PORT,
  getRetailerBuildSettings,
} from '../retailer/buildSettings';

const phone = createDevice();
const billing = createFakeBilling();
const device = {
  ...phone,
  billing,
  buildSettings: {
    ...phone.buildSettings,
    // Android reaches the computer's loopback through `adb reverse`.
    ...getRetailerBuildSettings(`http://127.0.0.1:${DEFAULT_RETAILER_PORT}`),
  },
};

for (const behavior of storeBehaviors) {
  DevSettings.addMenuItem(`Store: ${behavior}`, () =>
    billing.store.setState({ behavior }),
  );
}
DevSettings.addMenuItem('Store: expire the subscription', () =>
  billing.store.setState({ subscription: createSubscription('expired') }),
);

registerBackgroundRefresh(device);
AppRegistry.registerComponent(appName, () => () => <App device={device} />);
