import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { registerBackgroundRefresh } from '../../src/services/backgroundRefresh';
import { createDevControls } from './controls';
import { createBrowserDevice } from './device';
import { Panel } from './panel/Panel';

function createRootById(id: string) {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return createRoot(element);
}

// End-to-end tests start one retailer server each and pass its origin in the URL.
const retailerOrigin: string =
  new URLSearchParams(window.location.search).get('retailer') ??
  import.meta.env.VITE_RETAILER_ORIGIN;

const device = createBrowserDevice(retailerOrigin);
registerBackgroundRefresh(device);
window.devControls = createDevControls(device, retailerOrigin);

createRootById('app').render(<App device={device} />);
createRootById('panel').render(<Panel controls={window.devControls} />);
