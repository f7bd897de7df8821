import { randomUUID } from 'node:crypto';

/** The required fields of `saveParticipant`, with `fields` applied over them. */
export function buildParticipantInput(fields = {}) {
  return {
    id: randomUUID(),
    firstName: 'Leo',
    lastName: 'Rivera',
    birthDate: '2019-08-02',
    groupIds: [],
    allergies: [],
    hasMedicalFlag: false,
    ...fields,
  };
}

export function buildGuardianInput(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Dan Rivera',
    phone: '+12025550143',
    relation: 'Father',
    isPrimary: false,
    ...fields,
  };
}
