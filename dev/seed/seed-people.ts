import { randomUUID } from 'node:crypto';
import type { Membership, Role } from '@kinlatch/domain/entities/membership';
import type { Group, Participant } from '@kinlatch/domain/entities/participant';
import { addDays, DAY_MS, getCalendarDate } from '@kinlatch/domain/time';
import {
  createMember,
  generatePhone,
  type Tenant,
  type TestMember,
  writeDocuments,
} from '../factories/organisations';
import {
  buildEmergencyContact,
  buildGuardian,
  createParticipants,
  type ParticipantFields,
} from '../factories/roster';
import type { DemoChild, DemoFamily } from './demo-families';
import { getHashFraction } from './pick-by-hash';
import { createPortraits, type HairStyle } from './portraits';

export async function addMemberPortrait(
  org: Tenant,
  { call, ...member }: TestMember,
  hairStyle: HairStyle,
): Promise<TestMember> {
  const [photoId = null] = await createPortraits(org, [
    { subjectType: 'member', subjectId: member.userId, name: member.displayName, hairStyle },
  ]);
  await writeDocuments(org, 'memberships', [{ ...member, photoId }]);
  return { ...member, photoId, call };
}

export async function seedMember(
  org: Tenant,
  role: Role,
  hairStyle: HairStyle,
  fields: Partial<Membership>,
): Promise<TestMember> {
  return addMemberPortrait(org, await createMember(org, role, fields), hairStyle);
}

export interface ChildSeed extends ParticipantFields {
  child: DemoChild;
  lastName: string;
}

export async function seedChildren(
  org: Tenant,
  groups: Group[],
  seeds: ChildSeed[],
): Promise<Participant[]> {
  const now = org.dependencies.clock.now();
  const entries = seeds.map(({ child: [firstName, ageYears, hairStyle, allergies], ...fields }) => {
    const id = randomUUID();
    const ageDays = ageYears * 366 + 60 + Math.floor(getHashFraction(firstName) * 240);
    const groupIds = groups
      .filter(({ ageMin, ageMax }) => ageYears >= (ageMin ?? 0) && ageYears <= (ageMax ?? 0))
      .map(group => group.id);
    return {
      portrait: {
        subjectType: 'participant',
        subjectId: id,
        name: `${firstName} ${fields.lastName}`,
        hairStyle,
      } as const,
      fields: {
        id,
        firstName,
        allergies,
        groupIds,
        birthDate: addDays(getCalendarDate(now, 'UTC'), -ageDays),
        createdAt: now - 200 * DAY_MS,
        ...fields,
      },
    };
  });
  const photoIds = await createPortraits(
    org,
    entries.map(({ portrait }) => portrait),
  );
  return createParticipants(
    org,
    entries.map(({ fields }, index) => ({ ...fields, photoId: photoIds[index] })),
  );
}

/** Families whose guardian has not joined the app. */
export function seedFamilies(
  org: Tenant,
  groups: Group[],
  families: DemoFamily[],
): Promise<Participant[]> {
  const seeds = families.flatMap(({ lastName, guardian: [firstName, relation], children }) => {
    const guardians = [
      buildGuardian(null, {
        name: `${firstName} ${lastName}`.slice(0, 60),
        relation,
        phone: generatePhone(),
      }),
    ];
    const emergencyContacts = [
      buildEmergencyContact({
        name: `June ${lastName}`,
        relation: 'Grandmother',
        phone: generatePhone(),
      }),
    ];
    return children.map(child => ({ child, lastName, guardians, emergencyContacts }));
  });
  return seedChildren(org, groups, seeds);
}
