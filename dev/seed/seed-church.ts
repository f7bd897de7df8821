import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Group, Participant } from '@kinlatch/domain/entities/participant';
import { addDays, getCalendarDate, HOUR_MS, toZonedMoment } from '@kinlatch/domain/time';
import type { Dependencies } from '../../functions/src/dependencies';
import {
  createOrganisation,
  type Tenant,
  type TestMember,
  type TestOrganisation,
} from '../factories/organisations';
import {
  buildEmergencyContact,
  buildGuardian,
  buildPickupContact,
  createGroup,
} from '../factories/roster';
import { CHURCH_FAMILIES } from './demo-families';
import { getHashFraction } from './pick-by-hash';
import {
  listDatesAround,
  seedArrivals,
  seedHistory,
  seedOpenEvent,
  seedSeries,
} from './seed-events';
import { addMemberPortrait, seedChildren, seedFamilies, seedMember } from './seed-people';
import testLogins from './test-logins.json';

const SUNDAY = 0;
const WEDNESDAY = 3;
const ABSENT_LATELY = ['Ivy', 'Priya'];

/** The family that uses the app. None of its children is checked in yet. */
interface RiveraFamily {
  parent: TestMember;
  secondParent: TestMember;
  pickupContact: TestMember;
  mia: Participant;
  leo: Participant;
  ava: Participant;
}

export interface DemoChurch extends TestOrganisation, RiveraFamily {
  volunteer: TestMember;
  groups: Group[];
  participants: Participant[];
  checkedInParticipants: Participant[];
  openEvent: OrgEvent;
  /** Past and future Sundays, without `openEvent`. */
  sundayEvents: OrgEvent[];
}

async function seedRiveraFamily(
  org: Tenant,
  groups: Group[],
  today: string,
): Promise<RiveraFamily> {
  const [parent, secondParent, pickupContact] = await Promise.all([
    seedMember(org, 'parent', 'long', { email: testLogins.parent.email, phone: '+12025550142' }),
    seedMember(org, 'parent', 'short', {
      email: 'dan@example.org',
      displayName: 'Dan Rivera',
      phone: '+12025550143',
    }),
    seedMember(org, 'pickup_contact', 'curly', {
      email: testLogins.pickupContact.email,
      phone: '+12025550177',
    }),
  ]);
  const family = {
    lastName: 'Rivera',
    guardians: [
      buildGuardian(parent),
      buildGuardian(secondParent, { relation: 'Father', isPrimary: false }),
    ],
    emergencyContacts: [
      buildEmergencyContact({
        name: 'Rosa Rivera',
        relation: 'Grandmother',
        phone: '+12025550177',
      }),
      buildEmergencyContact({ priority: 2 }),
    ],
  };
  const pickupContacts = [
    buildPickupContact(pickupContact, {
      validFrom: addDays(today, -30),
      validTo: addDays(today, 80),
      addedBy: parent.userId,
    }),
  ];
  const [mia, leo, ava] = (await seedChildren(org, groups, [
    { ...family, child: ['Mia', 4, 'buns', ['peanuts', 'sesame']], pickupContacts },
    { ...family, child: ['Leo', 7, 'short'], pickupContacts },
    { ...family, child: ['Ava', 1, 'long'] },
  ])) as [Participant, Participant, Participant];
  return { parent, secondParent, pickupContact, mia, leo, ava };
}

export async function seedChurch(
  dependencies: Dependencies,
  timezone: string,
): Promise<DemoChurch> {
  const now = dependencies.clock.now();
  const today = getCalendarDate(now, timezone);
  const org = await createOrganisation(
    dependencies,
    { timezone },
    { email: testLogins.admin.email },
  );
  const [admin, volunteer, ...groups] = await Promise.all([
    addMemberPortrait(org, org.admin, 'long'),
    seedMember(org, 'volunteer', 'long', { email: testLogins.volunteer.email }),
    createGroup(org, { name: 'Nursery', ageMin: 0, ageMax: 2, capacity: 10 }),
    createGroup(org, { name: 'Explorers', ageMin: 3, ageMax: 5, capacity: 20 }),
    createGroup(org, { name: 'Juniors', ageMin: 6, ageMax: 10, capacity: 30 }),
  ]);
  const [rivera, others, sundayEvents] = await Promise.all([
    seedRiveraFamily(org, groups, today),
    seedFamilies(org, groups, CHURCH_FAMILIES),
    seedSeries(org, {
      name: 'Sunday School',
      locationName: 'Main building',
      dates: listDatesAround(today, -112, 42, [SUNDAY]),
      times: ['09:30', '11:30'],
      timezone,
    }),
    seedSeries(org, {
      name: 'Midweek Club',
      locationName: 'Church hall',
      groupIds: groups.slice(2).map(({ id }) => id),
      dates: listDatesAround(today, 0, 28, [WEDNESDAY]),
      times: ['17:30', '19:00'],
      timezone,
    }),
  ]);
  const isSunday = toZonedMoment(now, timezone).day() === SUNDAY;
  const openEvent = await seedOpenEvent(org, 2 * HOUR_MS, {
    locationName: 'Main building',
    ...(isSunday
      ? { name: 'Sunday School', seriesId: sundayEvents[0]?.seriesId }
      : { name: 'Kids Club' }),
  });

  const participants = [rivera.mia, rivera.leo, rivera.ava, ...others];
  const hasAttended = ({ firstName, lastName }: Participant, sessionsAgo: number): boolean =>
    ABSENT_LATELY.includes(firstName)
      ? sessionsAgo >= 3
      : getHashFraction(`${lastName} ${sessionsAgo}`) < 0.86 - sessionsAgo * 0.012;
  const checkedInParticipants = others.filter(
    ({ firstName, lastName }) =>
      !ABSENT_LATELY.includes(firstName) && getHashFraction(lastName) < 0.6,
  );
  await Promise.all([
    seedHistory(org, { staff: volunteer, events: sundayEvents, participants, hasAttended }),
    seedArrivals(org, volunteer, openEvent, checkedInParticipants),
  ]);
  return {
    ...org,
    ...rivera,
    admin,
    volunteer,
    groups,
    participants,
    checkedInParticipants,
    openEvent,
    sundayEvents,
  };
}
