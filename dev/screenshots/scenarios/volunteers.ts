import { createMember, createOrganisation } from '../../factories/organisations';
import type { DemoChurch } from '../../seed/seed-church';
import type { ScenarioTable } from '../scenario';
import type { ScreenshotSession } from '../screenshot-session';

async function openNextSunday(app: ScreenshotSession, church: DemoChurch): Promise<void> {
  const event = church.sundayEvents.find(({ status }) => status === 'scheduled');
  await app.launchApp(church.admin);
  await app.openRoute('Volunteers', event && { eventId: event.id });
}

export const scenarios: ScenarioTable = {
  async board(app, { church }) {
    await openNextSunday(app, church);
    await app.captureScreen('board');
    await app.pressControl('Fill Helper');
    await app.captureScreen('board-picker');
    await app.pressControl(/^Elena Costa/);
    await app.captureScreen('board-picker-warning');
    await app.pressControl('Cancel');
    await app.pressControl('Close');
    await app.pressControl('Copy to following events');
    await app.captureScreen('board-copy');
    await app.pressControl('Close');
    await app.pressControl('Previous event');
    await app.captureScreen('board-empty');
  },

  async suggestions(app, { church }) {
    await openNextSunday(app, church);
    await app.pressControl(/^Suggest people/);
    await app.pressControl('Next 5 weeks');
    await app.captureScreen('suggestions');
    await app.pressControl('This event');
    await app.setFault('assignDuties', 'fail');
    await app.pressControl(/^Assign /);
    await app.captureScreen('suggestions-error');
  },

  async duty(app, { church }) {
    await openNextSunday(app, church);
    await app.pressControl(/^Helper, Jo/);
    await app.captureScreen('duty-declined');
    await app.pressControl('Choose someone');
    await app.waitForText('Not free');
    await app.pressControl('Close');
    await app.pressControl('More options');
    await app.captureScreen('duty-menu');
    await app.pressControl('Close');
    await app.pressControl('Back');
    await app.pressControl('Add duty to Welcome team');
    await app.pressControl('Save');
    await app.captureScreen('duty-form-invalid');
    await app.pressControl('Helper');
    await app.pressControl(/^Person, /);
    await app.pressControl(/^Ken Sato/);
    await app.captureScreen('duty-form');
  },

  async teams(app, { church }) {
    await openNextSunday(app, church);
    await app.pressControl('Teams');
    await app.captureScreen('teams');
    await app.pressControl(/^Nursery team/);
    await app.captureScreen('team');
    await app.pressControl('Edit team');
    await app.captureScreen('team-form');
    await app.pressControl('Choose people');
    await app.captureScreen('team-form-people');
  },

  async people(app, { church }) {
    await openNextSunday(app, church);
    await app.pressControl('People');
    await app.captureScreen('people');
    await app.pressControl(/^Elena Costa/);
    await app.captureScreen('person');
    await app.pressControl(/^Background check/);
    await app.captureScreen('person-check');
    await app.pressControl('Close');
    await app.pressControl('Duties');
    await app.captureScreen('person-duties');
    await app.pressControl('History');
    await app.captureScreen('person-history');
  },

  async myDuties(app, { church }) {
    await app.launchApp(church.volunteer);
    await app.openRoute('MyDuties');
    await app.captureScreen('mine');
    await app.pressControl(/^Room lead, /);
    await app.captureScreen('mine-detail');
    await app.pressControl('Can’t make it');
    await app.captureScreen('mine-decline');
    await app.pressControl('Close');
    await app.pressControl('Back');
    await app.pressControl('Open');
    await app.captureScreen('mine-open');
    await app.pressControl('Away');
    await app.captureScreen('mine-away');
    await app.pressControl('Coming');
    await app.setOnline(false);
    await app.captureScreen('mine-offline');
    await app.setOnline(true);
    await app.pressControl('Away');
    await app.pressControl('Add dates');
    await app.pickDate('First day', '2027-01-17');
    await app.captureScreen('mine-away-form');
  },

  async reminders(app, { church }) {
    await app.launchApp(church.admin);
    await app.scrollToText('2 duties to fill');
    await app.captureScreen('reminders-administrator');
    await app.launchApp(church.volunteer);
    await app.scrollToText('Room lead');
    await app.captureScreen('reminders-volunteer');
  },

  async emptyOrganisation(app) {
    const org = await createOrganisation(app.backend);
    await app.launchApp(org.admin);
    await app.openRoute('Volunteers');
    await app.captureScreen('empty-events');
    await app.pressControl('Teams');
    await app.captureScreen('empty-teams');
    await app.launchApp(await createMember(org, 'volunteer'));
    await app.openRoute('MyDuties');
    await app.captureScreen('empty-mine');
    await app.pressControl('See open duties');
    await app.captureScreen('empty-open');
  },
};
