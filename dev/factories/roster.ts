import { randomUUID } from 'node:crypto';
import {
  buildEmptyContacts,
  type CollectorRecord,
  type EmergencyContact,
  type Guardianship,
  type PickupContact,
  type PickupRestriction,
} from '@kinlatch/domain/entities/contacts';
import { buildEvent, type OrgEvent } from '@kinlatch/domain/entities/event';
import type { Membership } from '@kinlatch/domain/entities/membership';
import {
  buildParticipant,
  type Group,
  type Participant,
} from '@kinlatch/domain/entities/participant';
import { MINUTE_MS } from '@kinlatch/domain/time';
import { saveContacts } from '../../functions/src/contacts/save-contacts';
import { generatePhone, runInOrganisation, type Tenant, writeDocuments } from './organisations';

/** `member` is null for an adult without an account. */
function buildCollector(member: Membership | null, relation: string): CollectorRecord {
  return {
    id: randomUUID(),
    name: member?.displayName ?? 'Nora Walsh',
    phone: member?.phone ?? '+12025550119',
    relation,
    email: member?.email ?? null,
    photoId: member?.photoId ?? null,
    userId: member?.userId ?? null,
    memberStatus: member?.status ?? null,
  };
}

export function buildGuardian(
  member: Membership | null,
  fields: Partial<Guardianship> = {},
): Guardianship {
  return { ...buildCollector(member, 'Mother'), isPrimary: true, ...fields };
}

export function buildPickupContact(
  member: Membership | null,
  fields: Partial<PickupContact> = {},
): PickupContact {
  return {
    ...buildCollector(member, 'Grandmother'),
    validFrom: '2025-01-01',
    validTo: null,
    active: true,
    addedBy: 'system',
    isAccepted: member?.status === 'active',
    ...fields,
  };
}

export function buildEmergencyContact(fields: Partial<EmergencyContact> = {}): EmergencyContact {
  return {
    id: randomUUID(),
    name: 'Tom Okafor',
    phone: '+12025550188',
    relation: 'Neighbour',
    priority: 1,
    ...fields,
  };
}

export interface ParticipantFields extends Partial<Participant> {
  guardians?: Guardianship[];
  emergencyContacts?: EmergencyContact[];
  pickupContacts?: PickupContact[];
  restrictions?: PickupRestriction[];
}

/** Stores participants in one transaction. By default each has their own guardian, without an account, and an emergency contact. */
export function createParticipants(
  org: Tenant,
  fieldsList: readonly ParticipantFields[],
): Promise<Participant[]> {
  return runInOrganisation(org, context =>
    Promise.all(
      fieldsList.map(
        async ({
          guardians,
          emergencyContacts,
          pickupContacts = [],
          restrictions = [],
          ...fields
        }) => {
          const participant = buildParticipant({
            id: randomUUID(),
            orgId: org.orgId,
            firstName: 'Mia',
            lastName: 'Rivera',
            birthDate: '2022-06-15',
            createdAt: context.now,
            ...fields,
          });
          context.store.set('participants', participant);
          await saveContacts(context, {
            ...buildEmptyContacts(org.orgId, participant.id),
            guardians: guardians ?? [buildGuardian(null, { phone: generatePhone() })],
            emergencyContacts: emergencyContacts ?? [buildEmergencyContact()],
            pickupContacts,
            restrictions,
          });
          return context.store.getOrRefuse('participants', participant.id);
        },
      ),
    ),
  );
}

export async function createParticipant(
  org: Tenant,
  fields: ParticipantFields = {},
): Promise<Participant> {
  const [participant] = await createParticipants(org, [fields]);
  return participant as Participant;
}

export async function createGroup(org: Tenant, fields: Partial<Group> = {}): Promise<Group> {
  const group = {
    id: randomUUID(),
    orgId: org.orgId,
    name: 'Explorers',
    ageMin: null,
    ageMax: null,
    capacity: null,
    ...fields,
  };
  await writeDocuments(org, 'groups', [group]);
  return group;
}

/** By default the event starts in 10 minutes and lasts 90, so check-in is open. */
export async function createEvent(org: Tenant, fields: Partial<OrgEvent> = {}): Promise<OrgEvent> {
  const startsAt = fields.startsAt ?? org.dependencies.clock.now() + 10 * MINUTE_MS;
  const event = buildEvent({
    id: randomUUID(),
    orgId: org.orgId,
    name: 'Sunday School',
    startsAt,
    endsAt: startsAt + 90 * MINUTE_MS,
    ...fields,
  });
  await writeDocuments(org, 'events', [event]);
  return event;
}
