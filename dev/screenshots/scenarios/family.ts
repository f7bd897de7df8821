import { randomUUID } from 'node:crypto';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { getPickupCodeId } from '@kinlatch/domain/entities/pickup';
import { HOUR_MS } from '@kinlatch/domain/time';
import { createMember, runInOrganisation } from '../../factories/organisations';
import { buildGuardian, createParticipant, createParticipants } from '../../factories/roster';
import type { DemoChurch } from '../../seed/seed-church';
import { DEMO_VENUE } from '../../settings';
import { readToken } from '../pickup-family';
import type { ScenarioTable } from '../scenario';

async function checkInMiaAndLeo({ volunteer, openEvent, mia, leo }: DemoChurch): Promise<void> {
  await volunteer.call('checkInParticipants', {
    eventId: openEvent.id,
    participantIds: [mia.id, leo.id],
  });
}

function lockCode(church: DemoChurch, collectorId: string): Promise<void> {
  return runInOrganisation(church, async ({ store, now }) => {
    const codeId = getPickupCodeId(church.openEvent.id, collectorId);
    store.set('pickupCodes', {
      ...(await store.getOrRefuse('pickupCodes', codeId)),
      lockedAt: now,
    });
  });
}

export const scenarios: ScenarioTable = {
  async beforeCheckIn(app, { church }) {
    await app.launchApp(church.parent, { phoneSettings: { promptAnswer: 'denied' } });
    await app.captureScreen('children-awaited');
    await app.scrollToText('Coming up');
    await app.captureScreen('children-location-request');
    await app.pressControl('Use my location');
    await app.captureScreen('children-location-denied');
    await app.pressControl('Pass');
    await app.captureScreen('check-in-code');
    await app.launchApp(church.pickupContact);
    await app.captureScreen('contact-children-awaited');
    await app.pressControl('Pass');
    await app.captureScreen('pass-none');
  },

  async loadingStates(app, { church }) {
    await app.launchApp(church.parent, { faults: { getPickupPasses: 'hang' } });
    await app.captureScreen('children-loading', { isBusy: true });
    await app.pressControl('Pass');
    await app.captureScreen('pass-loading', { isBusy: true });
    await app.launchApp(church.parent, { faults: { getPickupPasses: 'fail' } });
    await app.captureScreen('children-error');
    await app.launchApp(await createMember(church, 'parent', { displayName: 'Tess Moore' }));
    await app.captureScreen('children-empty');
  },

  async refusedCheckIn(app, { church }) {
    const lastName = 'Featherstonehaugh-Montgomery de la Cruz';
    const parent = await createMember(church, 'parent', { displayName: `Alexandrina ${lastName}` });
    const family = { lastName, guardians: [buildGuardian(parent)] };
    await createParticipants(church, [
      { ...family, firstName: 'Bartholomew Maximilian', birthDate: '2019-03-02' },
      { ...family, firstName: 'Tilly', emergencyContacts: [] },
    ]);
    await app.launchApp(parent);
    await app.pressControl('Contacts');
    await app.captureScreen('contacts-empty');
    await app.pressControl('Children');
    await app.pressControl(/^Check in .* and /);
    await app.waitForText('Tap to show at pickup');
    await app.captureScreen('children-refused');
  },

  async pass(app, { church }) {
    await checkInMiaAndLeo(church);
    await app.launchApp(church.parent);
    await app.moveTo(DEMO_VENUE);
    await app.pressControl('Use my location');
    await app.waitForText('You’ve arrived.');
    await app.scrollToText('Tap to show at pickup');
    await app.captureScreen('children');
    await app.pressControl('Pass');
    const [pass] = (await church.parent.call('getPickupPasses', {})).passes;
    await church.volunteer.call('releaseParticipants', {
      credential: { qrToken: pass?.qrToken ?? '' },
      attendanceIds: [getAttendanceId(church.openEvent.id, church.mia.id)],
    });
    await app.waitForText('Picked up');
    await app.captureScreen('pass');
    await app.pressControl('More options');
    await app.captureScreen('pass-menu');
    await app.openRoute('Tabs');
    await app.setOnline(false);
    await app.captureScreen('children-offline');
    await app.launchApp(church.pickupContact);
    await app.captureScreen('contact-children');
  },

  async completedPickup(app, { church }) {
    const { volunteer, openEvent } = church;
    const parent = await createMember(church, 'parent', { displayName: 'Ines Duarte' });
    const { id } = await createParticipant(church, {
      firstName: 'Tomás',
      lastName: 'Duarte',
      guardians: [buildGuardian(parent)],
    });
    await volunteer.call('checkInParticipants', { eventId: openEvent.id, participantIds: [id] });
    const attendanceId = getAttendanceId(openEvent.id, id);
    await volunteer.call('requestGuardian', { attendanceId, topic: 'unwell' });
    await app.launchApp(parent);
    await app.waitForText('Please come to');
    await app.captureScreen('children-guardian-request');
    await app.pressControl(/Tap to show at pickup/);
    await volunteer.call('releaseParticipants', {
      credential: { qrToken: await readToken(church, parent) },
      attendanceIds: [attendanceId],
    });
    await app.waitForText('Everyone’s been picked up');
    await app.captureScreen('pass-used');
  },

  async contacts(app, { church }) {
    await checkInMiaAndLeo(church);
    await church.parent.call('savePickupContact', {
      id: randomUUID(),
      participantId: church.ava.id,
      name: 'Tom Okafor',
      phone: '+12025550188',
      relation: 'Neighbour',
      validFrom: '2027-02-01',
    });
    await app.launchApp(church.parent);
    await app.pressControl('Contacts');
    await app.pressControl('Add a pickup contact');
    await app.pressControl('Save');
    await app.captureScreen('contact-form-invalid');
    await app.fillField('Name', 'Nora Walsh');
    await app.fillField('Relation', 'Nanny');
    await app.fillField('Phone', '202 555 0119');
    await app.pressControl('Today only');
    await app.scrollToText('May collect');
    await app.captureScreen('contact-form');
    await app.pressControl('Save');
    await app.waitForText('Passes to share');
    await app.launchApp(church.parent);
    await app.pressControl('Contacts');
    await app.captureScreen('contacts');
    await app.pressControl(/^Rosa Rivera/);
    await app.captureScreen('contact-edit');
    await app.pressControl('Remove contact');
    await app.captureScreen('contact-remove');
    await app.launchApp(church.admin);
    await app.openRoute('ParticipantDetail', { participantId: church.mia.id });
    await app.pressControl('Pickup');
    await app.captureScreen('contacts-section');
  },

  async deskPass(app, { church }) {
    const { volunteer, admin, openEvent, checkedInParticipants } = church;
    const guardians = [
      buildGuardian(null, { name: 'Omar Aziz', phone: '+12025550161' }),
      buildGuardian(null, { name: 'Lena Aziz', phone: '+12025550162' }),
    ];
    const { id } = await createParticipant(church, {
      firstName: 'Sami',
      lastName: 'Aziz',
      guardians,
    });
    await volunteer.call('checkInParticipants', { eventId: openEvent.id, participantIds: [id] });
    await app.launchApp(volunteer);
    await app.setOnline(false);
    await app.openRoute('DeskPass', { attendanceId: getAttendanceId(openEvent.id, id) });
    await app.captureScreen('desk-pass-offline');
    await app.setOnline(true);
    await app.waitForText('Valid until');
    await app.captureScreen('desk-pass');
    app.backend.clock.advanceBy(HOUR_MS);
    await app.launchApp(admin);
    const attendanceId = getAttendanceId(openEvent.id, checkedInParticipants[0]?.id ?? '');
    await app.openRoute('DeskPass', { attendanceId });
    await app.captureScreen('desk-pass-closed');
  },

  async staffParent(app, { church }) {
    const guardians = [buildGuardian(church.volunteer)];
    await createParticipant(church, { firstName: 'Poppy', lastName: 'Whitlock', guardians });
    await app.launchApp(church.volunteer, {
      phoneSettings: {
        permissions: { camera: 'granted', location: 'undetermined', notifications: 'undetermined' },
      },
    });
    await app.pressControl('More');
    await app.pressControl('My children');
    await app.captureScreen('children-staff');
  },

  async unusablePass(app, { church }) {
    await checkInMiaAndLeo(church);
    await lockCode(church, church.parent.userId);
    await app.launchApp(church.parent);
    await app.captureScreen('children-locked');
    await app.pressControl('Pass');
    await app.captureScreen('pass-locked');
    app.backend.clock.advanceBy(7 * HOUR_MS);
    await app.launchApp(church.pickupContact);
    await app.pressControl('Pass');
    await app.captureScreen('pass-expired');
  },
};
