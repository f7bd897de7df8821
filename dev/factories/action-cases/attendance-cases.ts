import type { attendanceContracts } from '@kinlatch/domain/contracts/attendance';
import { getAlertId } from '@kinlatch/domain/entities/alert';
import { generateEmail, generateName, generatePhone } from '../organisations';
import { type CaseFixture, type CaseTable, checkInAtStation } from './case-fixture';

/** Leaves an open sync conflict whose cause has been removed. */
async function createSyncConflict(fixture: CaseFixture): Promise<{ alertId: string }> {
  const { org, admin, volunteer, eventId, participantId, attendanceId } = fixture;
  await admin.call('archiveParticipant', { participantId });
  await volunteer.call('checkInParticipants', {
    eventId,
    participantIds: [participantId],
    deviceCheckedInAt: org.dependencies.clock.now(),
  });
  await admin.call('restoreParticipant', { participantId });
  return { alertId: getAlertId('sync_conflict', attendanceId) };
}

export const attendanceCases: CaseTable<keyof typeof attendanceContracts> = {
  checkInParticipants: ({ volunteer, eventId, participantId }) => ({
    caller: volunteer,
    input: { eventId, participantIds: [participantId], deviceCheckedInAt: null, method: null },
  }),
  async undoCheckIn(fixture) {
    const { volunteer, eventId, participantId } = fixture;
    await checkInAtStation(fixture);
    return { caller: volunteer, input: { eventId, participantIds: [participantId] } };
  },
  async confirmArrival(fixture) {
    const { volunteer, guardian, eventId, participantId, attendanceId } = fixture;
    await guardian.call('checkInParticipants', { eventId, participantIds: [participantId] });
    return { caller: volunteer, input: { attendanceId } };
  },
  async requestGuardian(fixture) {
    const { volunteer, attendanceId } = fixture;
    await checkInAtStation(fixture);
    return { caller: volunteer, input: { attendanceId, topic: 'upset' } };
  },
  async getEventAttendances(fixture) {
    await checkInAtStation(fixture);
    return { caller: fixture.volunteer, input: { eventId: fixture.eventId } };
  },
  registerFamily: ({ volunteer, eventId }) => ({
    caller: volunteer,
    input: {
      eventId,
      guardian: {
        name: 'Priya Nair',
        phone: generatePhone(),
        relation: 'Mother',
        email: generateEmail(),
      },
      children: [
        {
          firstName: 'Anika',
          lastName: generateName('Nair'),
          birthDate: '2021-03-09',
          allergies: ['Sesame'],
        },
      ],
    },
  }),
  retrySyncConflict: async fixture => ({
    caller: fixture.volunteer,
    input: await createSyncConflict(fixture),
  }),
  dismissSyncConflict: async fixture => ({
    caller: fixture.admin,
    input: await createSyncConflict(fixture),
  }),
};
