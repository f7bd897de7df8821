import { randomUUID } from 'node:crypto';
import type { familyContracts } from '@kinlatch/domain/contracts/family';
import { addDays } from '@kinlatch/domain/time';
import { generateEmail, generatePhone, readDocument } from '../organisations';
import { CASE_PHOTO, type CaseTable, checkInAtStation, requireValue } from './case-fixture';

export const familyCases: CaseTable<keyof typeof familyContracts> = {
  async getPickupPasses(fixture) {
    await checkInAtStation(fixture);
    return { caller: fixture.guardian, input: {} };
  },
  async regeneratePickupCodes(fixture) {
    await checkInAtStation(fixture);
    return { caller: fixture.guardian, input: { attendanceId: fixture.attendanceId } };
  },
  async showDeskPass(fixture) {
    await checkInAtStation(fixture);
    return { caller: fixture.volunteer, input: { attendanceId: fixture.attendanceId } };
  },
  async sharePickupPass(fixture) {
    await checkInAtStation(fixture);
    const { contactPasses } = await fixture.guardian.call('getPickupPasses', {});
    const pass = contactPasses.find(({ eventId }) => eventId === fixture.eventId);
    return { caller: fixture.guardian, input: { passId: requireValue(pass, 'contact pass').id } };
  },
  async getFamilyPhoto({ org, guardian, pickupContact, participantId }) {
    await guardian.call('updateCareDetails', {
      participantId,
      photo: CASE_PHOTO,
      allergies: [],
      hasMedicalFlag: false,
    });
    const participant = await readDocument(org, 'participants', participantId);
    const photoId = requireValue(participant?.photoId, 'photoId');
    return { caller: pickupContact, input: { participantId, photoId } };
  },
  getPickupContacts: ({ guardian }) => ({ caller: guardian, input: {} }),
  savePickupContact: ({ guardian, participantId, today }) => ({
    caller: guardian,
    input: {
      id: randomUUID(),
      participantId,
      name: 'Joy Adeyemi',
      phone: generatePhone(),
      email: generateEmail(),
      relation: 'Nanny',
      validFrom: today,
      validTo: addDays(today, 30),
      photo: CASE_PHOTO,
    },
  }),
  removePickupContact: ({ guardian, participantId, unjoinedContact }) => ({
    caller: guardian,
    input: { id: unjoinedContact.id, participantId },
  }),
  reportArrival: ({ guardian, eventId }) => ({ caller: guardian, input: { eventId } }),
};
