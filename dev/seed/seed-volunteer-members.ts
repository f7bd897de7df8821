import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, getCalendarDate } from '@kinlatch/domain/time';
import type { TestMember } from '../factories/organisations';
import type { HairStyle } from './portraits';
import type { DemoChurch } from './seed-church';
import { seedMember } from './seed-people';

const VOLUNTEER_PROFILES = {
  marcus: ['Marcus Bell', 'short'],
  jo: ['Jo Hartley', 'long'],
  ruth: ['Ruth Okoye', 'curly'],
  elena: ['Elena Costa', 'long'],
  ken: ['Ken Sato', 'short'],
  omar: ['Omar Haddad', 'curly'],
  beth: ['Beth Lindqvist', 'long'],
  paul: ['Paul Devlin', 'short'],
} satisfies Record<string, [displayName: string, hairStyle: HairStyle]>;

export type DemoVolunteers = Record<keyof typeof VOLUNTEER_PROFILES, TestMember>;

export async function seedVolunteerMembers(church: DemoChurch): Promise<DemoVolunteers> {
  const now = church.dependencies.clock.now();
  const entries = await Promise.all(
    Object.entries(VOLUNTEER_PROFILES).map(async ([key, [displayName, hairStyle]], index) => {
      const joinedAt = now - (90 + index * 47) * DAY_MS;
      const fields = {
        displayName,
        email: `${key}@example.org`,
        invitedAt: joinedAt,
        acceptedAt: joinedAt,
      };
      return [key, await seedMember(church, 'volunteer', hairStyle, fields)];
    }),
  );
  return Object.fromEntries(entries) as DemoVolunteers;
}

/** Ken's check ends soon and Paul's has ended. Elena is away for the week from `awayAt`. One invitation is pending. */
export async function seedVolunteerRecords(
  church: DemoChurch,
  { ken, paul, ...others }: DemoVolunteers,
  awayAt: number,
): Promise<void> {
  const { admin, volunteer } = church;
  const today = getCalendarDate(church.dependencies.clock.now(), 'UTC');
  const awayDate = getCalendarDate(awayAt, 'UTC');
  const saveCheck = ({ userId }: TestMember, dayCount: number): Promise<unknown> =>
    admin.call('saveBackgroundCheck', { userId, expiresOn: addDays(today, dayCount) });

  await Promise.all([
    saveCheck(ken, 26),
    saveCheck(paul, -12),
    ...[admin, volunteer, others.marcus, others.elena].map((member, index) =>
      saveCheck(member, 240 + index * 95),
    ),
    others.elena.call('saveUnavailablePeriod', {
      id: randomUUID(),
      userId: others.elena.userId,
      fromDate: addDays(awayDate, -1),
      toDate: addDays(awayDate, 5),
      note: 'Visiting family',
    }),
    admin.call('inviteMember', {
      displayName: 'Nina Alvarez',
      email: 'nina@example.org',
      role: 'volunteer',
    }),
  ]);
}
