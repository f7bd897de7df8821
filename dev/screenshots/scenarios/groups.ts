import { createOrganisation } from '../../factories/organisations';
import { createGroup, createParticipant } from '../../factories/roster';
import type { ScenarioTable } from '../scenario';

export const scenarios: ScenarioTable = {
  async groupList(app, { church }) {
    await Promise.all([createGroup(church, { name: 'Choir' }), createParticipant(church)]);
    await app.launchApp(church.admin);
    await app.openRoute('Groups');
    await app.captureScreen('list');
    await app.pressControl(/^Juniors/);
    await app.captureScreen('edit');
    await app.pressControl('Delete group');
    await app.captureScreen('delete-confirmation');
    await app.pressControl('Delete');
    await app.waitForText('is only for this group');
    await app.captureScreen('delete-refused');
  },

  async firstGroup(app) {
    await app.launchApp((await createOrganisation(app.backend)).admin);
    await app.openRoute('Groups');
    await app.captureScreen('list-empty');
    await app.pressControl('New group');
    await app.fillField('Name', 'Nursery');
    await app.fillField('From age', '3');
    await app.fillField('To age', '1');
    await app.pressControl('Save');
    await app.captureScreen('new-invalid');
  },
};
