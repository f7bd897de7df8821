import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { getCalendarDate, HOUR_MS } from '@kinlatch/domain/time';
import type { Dependencies } from '../../functions/src/dependencies';
import { createOrganisation, type TestOrganisation } from '../factories/organisations';
import { createGroup } from '../factories/roster';
import { DAYCARE_FAMILIES } from './demo-families';
import { getHashFraction } from './pick-by-hash';
import {
  listDatesAround,
  seedArrivals,
  seedHistory,
  seedOpenEvent,
  seedSeries,
} from './seed-events';
import { addMemberPortrait, seedFamilies } from './seed-people';
import testLogins from './test-logins.json';

const WEEKDAYS = [1, 2, 3, 4, 5];

export interface DemoDaycare extends TestOrganisation {
  participants: Participant[];
  openEvent: OrgEvent;
}

export async function seedDaycare(
  dependencies: Dependencies,
  timezone: string,
): Promise<DemoDaycare> {
  const today = getCalendarDate(dependencies.clock.now(), timezone);
  const org = await createOrganisation(
    dependencies,
    { name: 'Maple Daycare', brandColor: '#6941C6', timezone },
    { email: testLogins.admin.email },
  );
  const [admin, ...groups] = await Promise.all([
    addMemberPortrait(org, org.admin, 'long'),
    createGroup(org, { name: 'Acorns', ageMin: 0, ageMax: 2, capacity: 4 }),
    createGroup(org, { name: 'Saplings', ageMin: 3, ageMax: 5, capacity: 12 }),
  ]);
  const details = { name: 'Full day', locationName: 'Maple Street' };
  const [participants, events, openEvent] = await Promise.all([
    seedFamilies(org, groups, DAYCARE_FAMILIES),
    seedSeries(org, {
      ...details,
      dates: listDatesAround(today, -21, 14, WEEKDAYS),
      times: ['07:30', '17:30'],
      timezone,
    }),
    seedOpenEvent(org, 8 * HOUR_MS, details),
  ]);
  await Promise.all([
    seedHistory(org, {
      staff: admin,
      events,
      participants,
      hasAttended: ({ lastName }, sessionsAgo) =>
        getHashFraction(`${lastName} ${sessionsAgo}`) < 0.88,
    }),
    seedArrivals(org, admin, openEvent, participants.slice(0, 6)),
  ]);
  return { ...org, admin, participants, openEvent };
}
