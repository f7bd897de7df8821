import { HAS_SEEN_ONBOARDING_KEY } from '../../../src/services/storage/device-keys';
import { DEVICE_SCOPE, getStoragePath } from '../../../src/services/storage/stored-values';
import { createUser } from '../../factories/organisations';
import type { ScenarioTable } from '../scenario';

export const scenarios: ScenarioTable = {
  async signIn(app) {
    await app.launchApp(null);
    await app.captureScreen('sign-in');
    await app.fillField('Email', 'ana@');
    await app.pressControl('Send code');
    await app.captureScreen('sign-in-invalid');
    await app.fillField('Email', 'ana@example.org');
    await app.pressControl('Send code');
    await app.fillField('Sign-in code', '3051');
    await app.captureScreen('sign-in-code');
    await app.fillField('Sign-in code', '305100');
    await app.waitForText('Tries left');
    await app.captureScreen('sign-in-code-wrong');
    await app.pressControl('Use another email');
    await app.setFault('requestCode', 'fail');
    await app.pressControl('Send code');
    await app.captureScreen('sign-in-error');
  },

  async orgPicker(app, { church }) {
    await app.launchApp(church.admin, { orgId: null });
    await app.captureScreen('org-picker');
    await app.launchApp(await createUser(app.backend, 'new.parent@example.org'));
    await app.captureScreen('org-picker-empty');
    await app.pressControl('Your account');
    await app.captureScreen('org-picker-menu');
    await app.pressControl('Sign out');
    await app.captureScreen('sign-out');
  },

  async firstSession(app, { church }) {
    await app.launchApp(church.admin, { orgId: null });
    await app.waitForText('Hillside Kids');
    // Holds back the membership's download.
    await app.page.route(/Listen\/channel/, route =>
      route.request().postData()?.includes('memberships') ? undefined : route.continue(),
    );
    await app.pressControl(/^Hillside Kids/);
    await app.captureScreen('session-loading', { isBusy: true });
    await app.setOnline(false);
    await app.captureScreen('session-offline');
    await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async renderError(app, { church }) {
    await app.launchApp(church.volunteer);
    // Invalid JSON makes the navigator throw while it renders.
    await app.page.evaluate(
      path => window.kinlatchPreview.phone.storage.setString(path, 'simulated crash'),
      getStoragePath(DEVICE_SCOPE, HAS_SEEN_ONBOARDING_KEY),
    );
    await app.captureScreen('crash');
  },

  async moreMenu(app, { church, daycare }) {
    await app.launchApp(daycare.admin);
    await app.pressControl('More');
    await app.captureScreen('more-administrator');
    await app.launchApp(church.volunteer);
    await app.pressControl('More');
    await app.captureScreen('more-volunteer');
  },
};
