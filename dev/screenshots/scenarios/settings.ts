import { DAY_MS } from '@kinlatch/domain/time';
import { createNotification } from '../../factories/notifications';
import { createUser } from '../../factories/organisations';
import { createParticipant } from '../../factories/roster';
import type { ScenarioTable } from '../scenario';

export const scenarios: ScenarioTable = {
  async overview(app, { church }) {
    await app.launchApp(church.parent);
    await app.openRoute('Tabs', { screen: 'SettingsTab' });
    await app.captureScreen('settings-parent');
    await app.openRoute('Profile');
    await app.captureScreen('profile');
    await app.openRoute('NotificationSettings');
    await app.captureScreen('notifications');
    await app.launchApp(church.admin);
    await app.openRoute('Settings');
    await app.captureScreen('settings-administrator');
    await app.scrollToText('Kinlatch 1.0.0');
    await app.captureScreen('settings-end');
    await app.openRoute('OrganisationSettings');
    await app.captureScreen('organisation');
    await app.openRoute('Branding');
    await app.captureScreen('branding');
  },

  async invalidProfile(app, { church }) {
    await app.launchApp(church.parent);
    await app.openRoute('Profile');
    await app.fillField('Phone', '555');
    await app.pressControl('Save');
    await app.captureScreen('profile-invalid');
  },

  async permissions(app, { church }) {
    await app.launchApp(church.parent, {
      phoneSettings: {
        permissions: { camera: 'granted', location: 'undetermined', notifications: 'denied' },
        promptAnswer: 'denied',
      },
    });
    await app.openRoute('NotificationSettings');
    await app.pressControl('Remind me when I arrive');
    await app.captureScreen('location-request');
    await app.pressControl('Continue');
    await app.captureScreen('notifications-denied');
  },

  async branding(app, { church }) {
    await app.launchApp(church.admin, { faults: { updateOrganisation: 'hang' } });
    await app.openRoute('Branding');
    await app.fillField('Colour code', '#12');
    await app.pressControl('Save');
    await app.captureScreen('branding-invalid');
    await app.pressControl('Pink');
    await app.pressControl('Save');
    await app.captureScreen('branding-saving', { isBusy: true });
  },

  async organisation(app, { church }) {
    const oldInstant = app.backend.clock.now() - 200 * DAY_MS;
    await createParticipant(church, { firstName: 'Eli', archived: true, archivedAt: oldInstant });
    await createNotification(church, church.parent, { sentAt: oldInstant });
    await app.launchApp(church.admin, { faults: { updateOrganisation: 'fail' } });
    await app.openRoute('OrganisationSettings');
    await app.pressControl(/^Time zone, /);
    await app.captureScreen('time-zone');
    await app.pressControl(/^Anchorage/);
    await app.captureScreen('time-zone-confirm');
    await app.pressControl('Cancel');
    await app.pressControl(/^Keep old records for, /);
    await app.pressControl('90 days');
    await app.captureScreen('retention-preview');
    await app.pressControl('Keep for 90 days');
    await app.captureScreen('organisation-error');
  },

  async privacy(app) {
    await app.launchApp(await createUser(app.backend, 'new.parent@example.org'));
    await app.openRoute('Privacy');
    await app.captureScreen('privacy');
  },

  async deleteAccount(app, { church }) {
    await app.launchApp(church.admin);
    await app.openRoute('DeleteAccount');
    await app.captureScreen('delete-account');
    await app.pressControl('Delete my account');
    await app.captureScreen('delete-account-confirm');
    await app.pressControl('Delete for good');
    await app.captureScreen('delete-account-refused');
  },
};
