import { getAlertId } from '@kinlatch/domain/entities/alert';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { HOUR_MS, MINUTE_MS } from '@kinlatch/domain/time';
import { createOrganisation, type TestMember, writeDocuments } from '../../factories/organisations';
import {
  buildGuardian,
  createEvent,
  createGroup,
  createParticipant,
  createParticipants,
} from '../../factories/roster';
import type { ScenarioTable } from '../scenario';
import type { ScreenshotSession } from '../screenshot-session';

async function openStation(app: ScreenshotSession, member: TestMember): Promise<void> {
  await app.launchApp(member);
  await app.openRoute('Tabs', { screen: 'StationTab' });
}

async function fillFirstVisit(app: ScreenshotSession, guardianName: string): Promise<void> {
  await app.fillField('Guardian’s full name', guardianName);
  await app.fillField('Phone', '(202) 555-0142');
  await app.fillField('First name', 'Tessa');
  await app.fillField('Last name', 'Okoye');
  await app.pickDate('Birth date', '2021-03-09');
  await app.fillField('Allergies', 'kiwi, latex');
}

export const scenarios: ScenarioTable = {
  async station(app, { church }) {
    await openStation(app, church.volunteer);
    await app.captureScreen('station');
    await app.fillField('Search', 'riv');
    await app.captureScreen('station-search');
    await app.pressControl(/^Check in .*Mia/);
    await app.pressControl(/^Ava, /);
    await app.captureScreen('station-confirm');
    await app.pressControl('Close');
    await app.pressControl('Check in Ivy Rivers');
    await app.captureScreen('station-checked-in');
    await app.fillField('Search', 'ivy');
    await app.pressControl(/^Ivy Rivers, /);
    await app.captureScreen('child');
    await app.pressControl('Undo check-in');
    await app.fillField('Search', 'wilh');
    await app.captureScreen('station-long-name');
    await app.fillField('Search', 'zzz');
    await app.captureScreen('station-no-results');
  },

  async offline(app, { church }) {
    await openStation(app, church.volunteer);
    await app.fillField('Search', 'i');
    await app.captureScreen('station-only-children');
    await app.setOnline(false);
    await app.fillField('Search', 'priya');
    await app.pressControl('Check in Priya Nair');
    await app.fillField('Search', 'riv');
    await app.pressControl('Check in Ivy Rivers');
    await app.fillField('Search', 'i');
    await app.captureScreen('station-offline');
    await app.openRoute('Queue');
    await app.captureScreen('queue');
    await app.openRoute('Settings');
    await app.pressControl('Sign out');
    await app.captureScreen('sign-out-unsent');
    await app.launchApp(church.volunteer);
    await app.openRoute('Queue');
    await app.captureScreen('queue-empty');
  },

  async events(app) {
    const org = await createOrganisation(app.backend);
    await openStation(app, org.admin);
    await app.captureScreen('station-no-events');
    await createEvent(org, {
      name: 'Youth Night',
      startsAt: app.backend.clock.now() + 520 * MINUTE_MS,
    });
    await app.waitForText('Check-in opens at');
    await app.captureScreen('station-not-open');
    await Promise.all([createEvent(org), createEvent(org, { name: 'Junior Choir' })]);
    await app.waitForText('Which event');
    await app.captureScreen('station-choose-event');
    await app.pressControl(/^Junior Choir, /);
    await app.pressControl(/change event$/);
    await app.captureScreen('station-change-event');
  },

  async refusals(app) {
    const org = await createOrganisation(app.backend);
    const [event, group] = await Promise.all([createEvent(org), createGroup(org, { capacity: 1 })]);
    const family = { lastName: 'Walsh', groupIds: [group.id], guardians: [buildGuardian(null)] };
    await createParticipants(org, [
      { ...family, firstName: 'Cara' },
      { ...family, firstName: 'Owen' },
      { ...family, firstName: 'Rory', emergencyContacts: [] },
    ]);
    await openStation(app, org.admin);
    await app.pressControl(/^Check in Cara/);
    await app.captureScreen('station-confirm-refusal');
    await app.setOnline(false);
    await app.pressControl('Check in Cara and Owen');
    await writeDocuments(org, 'events', [{ ...event, startsAt: event.startsAt + HOUR_MS }]);
    await app.setOnline(true);
    await app.waitForText('need your attention');
    await app.captureScreen('station-refused');
    await app.openRoute('Queue');
    await app.captureScreen('queue-refused');
  },

  async room(app, { church }) {
    const eventId = church.openEvent.id;
    await church.parent.call('checkInParticipants', { eventId, participantIds: [church.ava.id] });
    await church.admin.call('checkInParticipants', { eventId, participantIds: [church.mia.id] });
    await app.launchApp(church.volunteer);
    await app.openRoute('RoomList', { eventId });
    await app.captureScreen('room');
    await app.pressControl(/^Picked up/);
    await app.captureScreen('room-empty');
    await app.pressControl(/^Here/);
    await app.pressControl('Medical');
    await app.captureScreen('room-medical');
    await app.pressControl(/^Mia Rivera, /);
    await app.pressControl('Ask a parent to come');
    await app.captureScreen('guardian-request');
    await app.pressControl(/^Notify/);
    await app.waitForText('Sent to');
    await app.captureScreen('guardian-request-sent');
    await app.pressControl('Close');
    await app.pressControl('Roll call');
    await app.pressControl(/^Ava Rivera, /);
    await app.captureScreen('roll-call');
    await app.setOnline(false);
    await app.pressControl('Unaccounted for');
    await app.captureScreen('roll-call-missing');
    await app.pressControl('Nursery');
    while ((await app.root.getByRole('checkbox').count()) > 0) {
      await app.root.getByRole('checkbox').first().click();
    }
    await app.captureScreen('roll-call-complete');
  },

  async firstVisit(app, { church }) {
    await app.launchApp(church.volunteer);
    await app.openRoute('FirstVisit', { eventId: church.openEvent.id });
    await app.captureScreen('first-visit');
    await app.pressControl('Add and check in');
    await app.captureScreen('first-visit-invalid');
    await fillFirstVisit(app, 'Ana Rivera');
    await app.scrollToText('Add another child');
    await app.captureScreen('first-visit-child');
    await app.pressControl('Add and check in');
    await app.waitForText('needs to finish');
    await app.captureScreen('first-visit-referred');
    await app.launchApp(church.admin);
    await app.openRoute('FirstVisit', { eventId: church.openEvent.id });
    await fillFirstVisit(app, 'Ana Rivera');
    await app.pressControl('Add and check in');
    await app.waitForText('Check this family');
    await app.captureScreen('first-visit-match');
    await app.pressControl('Back to the form');
    await app.setFault('registerFamily', 'fail');
    await app.pressControl('Add and check in');
    await app.pressControl('Also the emergency contact');
    await app.scrollToText('Emergency contact’s phone');
    await app.captureScreen('first-visit-error');
  },

  async syncConflict(app, { church }) {
    const eventId = church.openEvent.id;
    const { id } = await createParticipant(church, {
      firstName: 'Rory',
      lastName: 'Walsh',
      emergencyContacts: [],
    });
    await church.volunteer.call('checkInParticipants', {
      eventId,
      participantIds: [id],
      deviceCheckedInAt: app.backend.clock.now() - 12 * MINUTE_MS,
    });
    await app.launchApp(church.admin);
    await app.openRoute('SyncConflict', {
      alertId: getAlertId('sync_conflict', getAttendanceId(eventId, id)),
    });
    await app.captureScreen('sync-conflict');
    await church.admin.call('saveEmergencyContact', {
      id: 'neighbour',
      participantId: id,
      name: 'Tom Okafor',
      phone: '+12025550188',
      relation: 'Neighbour',
      priority: 1,
    });
    await app.waitForText('The cause is fixed');
    await app.captureScreen('sync-conflict-fixed');
    await app.pressControl(/^Retry as of/);
    await app.waitForText('This is resolved');
    await app.captureScreen('sync-conflict-resolved');
  },

  async overrideConflict(app, { church }) {
    const eventId = church.openEvent.id;
    const participantId = church.leo.id;
    const override = {
      eventId,
      participantId,
      reason: 'Her phone has no battery',
      deviceReleasedAt: app.backend.clock.now(),
    };
    await church.volunteer.call('checkInParticipants', {
      eventId,
      participantIds: [participantId],
    });
    await church.admin.call('overrideRelease', { ...override, collectorName: 'Ana Rivera' });
    // The second override is refused, which raises the alert.
    await Promise.allSettled([
      church.admin.call('overrideRelease', { ...override, collectorName: 'Rosa Rivera' }),
    ]);
    await app.launchApp(church.admin);
    await app.openRoute('SyncConflict', {
      alertId: getAlertId('sync_conflict', getAttendanceId(eventId, participantId)),
    });
    await app.captureScreen('sync-conflict-override');
  },
};
