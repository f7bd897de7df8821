import { deleteApp } from 'firebase/app';
import { browserSessionPersistence } from 'firebase/auth';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { navigationRef } from '../../src/navigation/navigation-ref';
import type { AppServices } from '../../src/services/app-services';
import type { PreviewAutomation } from '../browser/preview-automation';
import { AppWithInsets } from '../stand-ins/AppWithInsets';
import { connectPhone } from '../stand-ins/connect-phone';
import { createEmulatorClient } from '../stand-ins/emulator-client';
import { FakePhone } from '../stand-ins/fake-phone';
import { createBrowserServices, createTabStorage } from './browser-services';
import { connectControlPanel, showStatus } from './control-panel';

const root = createRoot(document.getElementById('root') as HTMLElement);

/** Inside the frame of index.html, a person uses the app against the dev stack. */
function startInteractivePreview(): void {
  const phone = new FakePhone();
  phone.storage = createTabStorage();
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  phone.device = { ...phone.device, locale, timezone: timeZone };
  const services = phone.createServices(
    createEmulatorClient({ persistence: browserSessionPersistence }),
    Date,
  );
  connectControlPanel(phone);
  root.render(<AppWithInsets services={createBrowserServices(services, phone, showStatus)} />);
}

/** Opened directly, phone.html waits for the screenshot runner to launch the app. */
function createAutomation(): PreviewAutomation {
  let services: AppServices | undefined;
  return {
    phone: new FakePhone(),
    navigationRef,
    async launchApp({ now, locale, phoneSettings, faults, ...connection }) {
      flushSync(() => root.render(null));
      if (services) {
        await deleteApp(services.firebase.auth.app);
      }
      this.phone = Object.assign(new FakePhone(), phoneSettings);
      this.phone.device.locale = locale;
      Object.entries(faults ?? {}).forEach(([name, fault]) =>
        this.phone.network.faults.set(name, fault),
      );
      services = await connectPhone(this.phone, { now: () => now }, connection);
      const app = <AppWithInsets services={services} />;
      flushSync(() => root.render(app));
    },
  };
}

if (window.parent === window) {
  window.kinlatchPreview = createAutomation();
} else {
  startInteractivePreview();
}
