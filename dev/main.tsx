import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { completeReactNativeWeb } from './preview/completeReactNativeWeb';
import { DeviceChrome } from './preview/DeviceChrome';
import { parseLaunchOptions } from './preview/launchOptions';
import { fetchPreviewConfig } from './preview/previewConfig';
import { createPreviewServices } from './preview/previewServices';
import { PushBanner } from './preview/PushBanner';
import { seedApp } from './standIns/seedApp';

completeReactNativeWeb();

const { bridgeUrl } = await fetchPreviewConfig();
const { services, controls } = createPreviewServices(bridgeUrl);

const { seed, faults = {} } = parseLaunchOptions(location.search);
// A reload is then a relaunch, which must not seed again.
history.replaceState(null, '', location.pathname);
if (seed) await seedApp(services, seed);
controls.setFaults(faults);
window.previewControls = controls;

const container = document.getElementById('app');
if (!container) throw new Error('device.html has no element with id "app"');
createRoot(container).render(
  <DeviceChrome>
    <App services={services} />
    <PushBanner pushChannel={services.pushChannel} />
  </DeviceChrome>,
);
