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

  async moreMenu(app, { church, daycare }) {
    await app.launchApp(daycare.admin);
    await app.pressControl('More');
    await app.captureScreen('more-administrator');
    await app.launchApp(church.volunteer);
    await app.pressControl('More');
    await app.captureScreen('more-volunteer');
  },
};
