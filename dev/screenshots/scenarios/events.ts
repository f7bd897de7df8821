import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { createOrganisation } from '../../factories/organisations';
import type { DemoChurch } from '../../seed/seed-church';
import { DEMO_VENUE } from '../../settings';
import type { ScenarioTable } from '../scenario';

/** `weekOffset` is 0 for the next Sunday and negative for past ones. */
function getSundayParams({ sundayEvents }: DemoChurch, weekOffset: number): { eventId: string } {
  const nextIndex = sundayEvents.findIndex(({ status }) => status === 'scheduled');
  return { eventId: (sundayEvents[nextIndex + weekOffset] as OrgEvent).id };
}

export const scenarios: ScenarioTable = {
  async eventDetail(app, { church }) {
    await app.launchApp(church.admin);
    await app.openRoute('EventDetail', { eventId: church.openEvent.id });
    await app.captureScreen('detail-open');
    await app.openRoute('EventDetail', getSundayParams(church, 1));
    await app.captureScreen('detail-upcoming');
    await app.pressControl('Cancel event');
    await app.captureScreen('cancel');
    await app.pressControl('Cancel this event');
    await app.waitForText('This event is cancelled');
    await app.captureScreen('cancelled');
    await app.launchApp(church.volunteer);
    await app.openRoute('EventDetail', getSundayParams(church, -6));
    await app.captureScreen('detail-past');
    await app.launchApp(church.parent);
    await app.openRoute('EventDetail', { eventId: church.openEvent.id });
    await app.waitForText('Your children');
    await app.captureScreen('detail-parent');
  },

  async eventList(app, { church }) {
    await app.launchApp(church.admin);
    await app.openRoute('Events');
    await app.captureScreen('list');
    await app.pressControl('Past');
    await app.captureScreen('list-past');
  },

  async listStates(app) {
    const { admin } = await createOrganisation(app.backend);
    await app.launchApp(admin);
    await app.openRoute('Events');
    await app.captureScreen('list-empty');
    await admin.call('saveEvent', {
      id: 'daily',
      name: 'Before and after school club for the younger year groups',
      locationName: 'The community centre on Maple Street, rear entrance',
      startsAt: Date.parse('2027-01-11T13:30Z'),
      endsAt: Date.parse('2027-01-11T23:30Z'),
      groupIds: [],
      repeat: { weekdays: [1, 2, 3, 4, 5], untilDate: '2027-12-17' },
    });
    // April is on the third page.
    await app.waitForText('January 2027');
    await app.page.mouse.move(200, 500);
    const heading = app.page.getByText('April 2027');
    for (let stepCount = 0; stepCount < 100 && !(await heading.isVisible()); stepCount++) {
      await app.page.mouse.wheel(0, 300);
      await app.page.waitForTimeout(100);
    }
    await app.scrollToText('April 2027');
    await app.captureScreen('list-long');
    await app.setOnline(false);
    await app.pressControl('Past');
    await app.captureScreen('list-offline');
  },

  async newEvent(app, { church }) {
    await app.launchApp(church.admin, { faults: { saveEvent: 'fail' } });
    await app.openRoute('EventEdit');
    await app.captureScreen('form');
    await app.fillField('Name', 'Juniors’ Sleepover');
    await app.pickDate('Start date', '2027-01-15');
    await app.pickDate('Start time', '20:00');
    await app.pickDate('End time', '08:00');
    await app.pressControl('Repeat every week');
    await app.captureScreen('form-repeat');
    await app.pressControl('Juniors');
    await app.moveTo(DEMO_VENUE);
    await app.pressControl('Use my current location');
    await app.captureScreen('location-permission');
    await app.pressControl('Continue');
    await app.fillField('Radius in metres', '20');
    await app.pressControl('Save');
    await app.scrollToText('Enter a whole number');
    await app.captureScreen('form-invalid');
    await app.fillField('Radius in metres', '200');
    await app.pressControl('Save');
    await app.captureScreen('form-error');
  },

  async editSeries(app, { church }) {
    await app.launchApp(church.admin, { phoneSettings: { promptAnswer: 'denied' } });
    await app.openRoute('EventEdit', getSundayParams(church, 0));
    await app.captureScreen('form-series');
    await app.pressControl('Use my current location');
    await app.pressControl('Continue');
    await app.scrollToText('Open settings');
    await app.captureScreen('location-denied');
  },
};
