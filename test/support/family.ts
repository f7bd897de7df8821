import { randomUUID } from 'node:crypto';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';

export const VENUE = { lat: 41.8781, lng: -87.6298 };
const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** The position `distanceM` north of VENUE. */
export function getPositionAt(distanceM) {
  return { lat: VENUE.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE, lng: VENUE.lng };
}

export async function fetchPass(member) {
  return (await member.call('getPickupPasses', {})).passes[0];
}

export function releaseWithPass(staff, pass, participants) {
  return staff.call('releaseParticipants', {
    credential: { qrToken: pass.qrToken },
    attendanceIds: participants.map(({ id }) => getAttendanceId(pass.eventId, id)),
  });
}

export function verifyPass(staff, { qrToken }) {
  return staff.call('verifyPickup', { credential: { qrToken } });
}

/** Enters five wrong PINs. No issued PIN contains 666. */
export async function lockPasses(staff, event, participant) {
  const credential = { attendanceId: getAttendanceId(event.id, participant.id), pin: '666666' };
  for (let tryCount = 0; tryCount < 5; tryCount += 1) {
    await expect(staff.call('verifyPickup', { credential })).rejects.toThrow();
  }
}

export function buildContactInput(participant, fields = {}) {
  return {
    id: randomUUID(),
    participantId: participant.id,
    name: 'Nora Walsh',
    phone: '+12025550119',
    relation: 'Nanny',
    validFrom: '2027-01-10',
    ...fields,
  };
}

/** The contact fields that link a record to `member`. */
export function getLinkFields({ email, phone }) {
  return { email, phone };
}

export function restrictPerson(admin, participant, fields) {
  return admin.call('saveRestriction', {
    id: randomUUID(),
    participantId: participant.id,
    ...fields,
  });
}
