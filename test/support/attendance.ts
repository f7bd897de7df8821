import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import { listDocuments, readDocument, runInOrganisation } from '../../dev/factories/organisations';
import { buildGuardian, createParticipants } from '../../dev/factories/roster';
import { saveContacts } from '../../functions/src/contacts/save-contacts';

export function readAttendance({ org, event, participant }) {
  return readDocument(org, 'attendances', getAttendanceId(event.id, participant.id));
}

export function listUserNotifications(org, { userId }) {
  return listDocuments(org, 'notifications', { where: [['userId', '==', userId]] });
}

/** Adds Leo and Ava Rivera to a family fixture. */
export function addRiveraSiblings({ org, parent }, leoFields = {}) {
  const guardians = [buildGuardian(parent)];
  return createParticipants(org, [
    { firstName: 'Leo', guardians, ...leoFields },
    { firstName: 'Ava', guardians },
  ]);
}

export function setEmergencyContacts({ org, participant }, emergencyContacts) {
  return runInOrganisation(org, async context => {
    const contacts = await context.store.getOrRefuse('participantContacts', participant.id);
    await saveContacts(context, { ...contacts, emergencyContacts });
  });
}

export function releaseByOverride({ admin, event, participant }) {
  return admin.call('overrideRelease', {
    eventId: event.id,
    participantId: participant.id,
    collectorName: 'Rosa Rivera',
    reason: 'The guardian’s phone is flat',
  });
}
