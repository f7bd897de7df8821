import { readFileSync } from 'node:fs';
import type { ActionInput, ActionName } from '@kinlatch/domain/actions';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import type {
  EmergencyContact,
  Guardianship,
  PickupContact,
} from '@kinlatch/domain/entities/contacts';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import {
  createMember,
  generatePhone,
  runInOrganisation,
  type TestMember,
  type TestOrganisation,
} from '../organisations';
import {
  buildEmergencyContact,
  buildGuardian,
  buildPickupContact,
  createEvent,
  createParticipant,
} from '../roster';

export const CASE_MEDICAL_NOTES = 'Two puffs of salbutamol before running';

export const CASE_PHOTO = {
  kind: 'replace',
  jpegBase64: readFileSync('dev/seed/portraits/mia.jpg', 'base64'),
} as const;

export interface CaseMembers {
  admin: TestMember;
  volunteer: TestMember;
  guardian: TestMember;
  pickupContact: TestMember;
}

/** A participant who is not checked in, their adults, and an event whose check-in is open. */
export interface CaseFixture extends CaseMembers {
  org: TestOrganisation;
  today: string;
  event: OrgEvent;
  eventId: string;
  participantId: string;
  attendanceId: string;
  unjoinedGuardian: Guardianship;
  unjoinedContact: PickupContact;
  emergencyContact: EmergencyContact;
}

/** A request that succeeds once when `caller` sends it. */
export interface ActionCase<Name extends ActionName> {
  caller: TestMember;
  input: ActionInput<Name>;
}

export type CaseTable<Names extends ActionName> = {
  [Name in Names]: (fixture: CaseFixture) => ActionCase<Name> | Promise<ActionCase<Name>>;
};

export async function createCaseMembers(org: TestOrganisation): Promise<CaseMembers> {
  const [volunteer, guardian, pickupContact] = await Promise.all([
    createMember(org, 'volunteer'),
    createMember(org, 'parent'),
    createMember(org, 'pickup_contact'),
  ]);
  return { admin: org.admin, volunteer, guardian, pickupContact };
}

export async function createCaseFixture(
  org: TestOrganisation,
  members: CaseMembers,
): Promise<CaseFixture> {
  const adults = {
    unjoinedGuardian: buildGuardian(null, {
      name: 'Dan Rivera',
      phone: generatePhone(),
      isPrimary: false,
    }),
    unjoinedContact: buildPickupContact(null),
    emergencyContact: buildEmergencyContact(),
  };
  const [today, event, { id: participantId }] = await Promise.all([
    runInOrganisation(org, context => context.today),
    createEvent(org),
    createParticipant(org, {
      guardians: [buildGuardian(members.guardian), adults.unjoinedGuardian],
      pickupContacts: [buildPickupContact(members.pickupContact), adults.unjoinedContact],
      emergencyContacts: [adults.emergencyContact],
    }),
  ]);
  return {
    ...members,
    ...adults,
    org,
    today,
    event,
    eventId: event.id,
    participantId,
    attendanceId: getAttendanceId(event.id, participantId),
  };
}

export async function checkInAtStation(fixture: CaseFixture): Promise<void> {
  const { volunteer, eventId, participantId } = fixture;
  await volunteer.call('checkInParticipants', { eventId, participantIds: [participantId] });
}

/** Unwraps a value that an earlier step of the arrangement must have produced. */
export function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) {
    throw new Error(`the arrangement produced no ${name}`);
  }
  return value;
}
