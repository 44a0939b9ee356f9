import {createRoot} from 'react-dom/client';
import {App} from '../../../src/App';
import {createAppServices} from '../../../src/core/createAppServices';
import {createCoachClient} from '../../../src/services/coachClient';
import {createSwitchableCoach} from '../../fakes/coach';
import type {FakeNetwork} from '../../fakes/network';
import {createBrowserPlatform} from './browserPlatform';
import {startDeviceSimulators} from './devices';
import {startLightSimulators} from './lights';
import {createSimulator} from './simulator';
import {PHONE_READY_EVENT} from './phoneHandle';
import {installTextScale} from './textScale';

export async function startApp(network: FakeNetwork): Promise<void> {
  const platform = await createBrowserPlatform(network);
  const simulator = createSimulator(platform);
  startDeviceSimulators(platform, simulator);
  startLightSimulators(platform, simulator);
  const services = createAppServices({
    platform,
    apiBaseUrl: location.origin,
    createCoach: api =>
      createSwitchableCoach(
        createCoachClient(api),
        () => simulator.getSettings().coachMode,
      ),
  });
  installTextScale(simulator.getSettings().textScale);
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );

  window.phone = {platform, services, simulator};
  window.parent.dispatchEvent(
    new CustomEvent(PHONE_READY_EVENT, {detail: window.phone}),
  );
}
