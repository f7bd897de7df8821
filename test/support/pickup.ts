import { randomUUID } from 'node:crypto';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { createMember, listDocuments, readDocument } from '../../dev/factories/organisations';
import {
  buildGuardian,
  buildPickupContact,
  createEvent,
  createParticipants,
} from '../../dev/factories/roster';
import { checkIn, createTestOrganisation } from './backend';
import { readPickupCode } from './passes';

export const OVERRIDE_REASON = 'Her mother called to confirm.';

/**
 * Mia and Leo, checked in unless `isCheckedIn` is false. Ana and Dan are their guardians and have
 * joined. Rosa is their pickup contact, added by Ana, and has no account.
 */
export async function createPickupFixture({
  isCheckedIn = true,
  eventFields = {},
  contactFields = {},
} = {}) {
  const org = await createTestOrganisation();
  const [volunteer, ana, dan, event] = await Promise.all([
    createMember(org, 'volunteer'),
    createMember(org, 'parent'),
    createMember(org, 'parent', { displayName: 'Dan Rivera' }),
    createEvent(org, eventFields),
  ]);
  const rosa = buildPickupContact(null, {
    name: 'Rosa Rivera',
    addedBy: ana.userId,
    ...contactFields,
  });
  const guardians = [
    buildGuardian(ana),
    buildGuardian(dan, { relation: 'Father', isPrimary: false }),
  ];
  const participants = await createParticipants(org, [
    { firstName: 'Mia', groupIds: ['nursery'], guardians, pickupContacts: [rosa] },
    { firstName: 'Leo', groupIds: ['juniors'], guardians, pickupContacts: [rosa] },
  ]);
  const [mia, leo] = participants.map(participant => ({
    ...participant,
    attendanceId: getAttendanceId(event.id, participant.id),
  }));
  if (isCheckedIn) {
    await checkIn(volunteer, event, [mia, leo]);
  }

  const readCode = collectorName => readPickupCode(org, event, collectorName);
  return {
    org,
    admin: org.admin,
    volunteer,
    ana,
    dan,
    rosa,
    guardians,
    event,
    mia,
    leo,
    readCode,
    overrideInput: {
      eventId: event.id,
      participantId: mia.id,
      collectorName: 'Tom Okafor',
      reason: OVERRIDE_REASON,
    },
    readAttendance: ({ attendanceId }) => readDocument(org, 'attendances', attendanceId),
    verifyToken: ({ qrToken }) => volunteer.call('verifyPickup', { credential: { qrToken } }),
    verifyPin: (pin, { attendanceId } = mia, overrides = {}) =>
      volunteer.call('verifyPickup', { credential: { attendanceId, pin } }, overrides),
    releaseWithToken: ({ qrToken }, released, overrides = {}) =>
      volunteer.call(
        'releaseParticipants',
        {
          credential: { qrToken },
          attendanceIds: released.map(({ attendanceId }) => attendanceId),
        },
        overrides,
      ),
    saveContact: (participant, fields = {}) =>
      ana.call('savePickupContact', { ...rosa, participantId: participant.id, ...fields }),
    removeContact: participant =>
      ana.call('removePickupContact', { id: rosa.id, participantId: participant.id }),
    saveRestriction: (fields = {}) =>
      org.admin.call('saveRestriction', {
        id: randomUUID(),
        participantId: mia.id,
        siblingIds: [leo.id],
        name: 'Dan Rivera',
        ...fields,
      }),
  };
}

export function expectRefusalDetails(promise, details) {
  return expect(promise).rejects.toMatchObject({ details });
}

export async function listNotificationTitles(org, { userId }) {
  const notifications = await listDocuments(org, 'notifications', {
    where: [['userId', '==', userId]],
  });
  return notifications.map(({ title }) => title);
}

export function listFirstNames({ participants }) {
  return participants.map(({ firstName }) => firstName);
}
