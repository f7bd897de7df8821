import { randomUUID } from 'node:crypto';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { buildDuty } from '@kinlatch/domain/entities/volunteers';
import { type TestMember, writeDocuments } from '../factories/organisations';
import { createDuty, createTeam } from '../factories/volunteers';
import type { DemoChurch } from './seed-church';
import { seedVolunteerMembers, seedVolunteerRecords } from './seed-volunteer-members';

const HISTORY_EVENT_COUNT = 6;

type DutySeed = [title: string, assignee?: TestMember, answer?: 'confirmed' | 'declined'];

/** Saves the duties one after another, which gives them their order on the board. */
async function seedTeamDuties(
  church: DemoChurch,
  event: OrgEvent,
  teamId: string,
  seeds: DutySeed[],
): Promise<void> {
  for (const [title, assignee, answer] of seeds) {
    const dutyId = await createDuty(church, event, { title, teamId, userId: assignee?.userId });
    if (answer === 'confirmed') {
      await assignee?.call('updateDutyStatus', { dutyId, status: 'confirmed' });
    } else if (answer === 'declined') {
      await assignee?.call('declineDuty', { dutyId, note: 'Sorry, I’m working that morning.' });
    }
  }
}

interface TeamRotation {
  teamId: string;
  titles: string[];
  members: TestMember[];
}

function seedServingHistory(church: DemoChurch, rotations: TeamRotation[]): Promise<void> {
  const events = church.sundayEvents.filter(({ status }) => status === 'closed');
  const duties = events.slice(-HISTORY_EVENT_COUNT).flatMap((event, eventIndex) =>
    rotations.flatMap(({ teamId, titles, members }) =>
      titles.map((title, sortIndex) =>
        buildDuty(event, {
          id: randomUUID(),
          title,
          teamId,
          sortIndex,
          userId: members[(eventIndex * titles.length + sortIndex) % members.length]?.userId,
          status: 'done',
        }),
      ),
    ),
  );
  return writeDocuments(church, 'duties', duties);
}

export async function seedVolunteers(church: DemoChurch): Promise<void> {
  const { admin: grace, volunteer: sam, openEvent } = church;
  const nextSunday = church.sundayEvents.find(({ status }) => status === 'scheduled') as OrgEvent;
  const volunteers = await seedVolunteerMembers(church);
  const { marcus, jo, ruth, elena, ken, omar, beth, paul } = volunteers;
  const nursery = [sam, marcus, jo, ruth, elena];
  const welcome = [grace, ken, omar, beth, sam];
  const nurseryId = await createTeam(church, [...nursery, paul], 'Nursery team');
  const welcomeId = await createTeam(church, welcome, 'Welcome team');
  await createTeam(church, [ruth, omar, jo], 'Midweek team');

  await seedVolunteerRecords(church, volunteers, nextSunday.startsAt);
  await Promise.all([
    seedServingHistory(church, [
      { teamId: nurseryId, titles: ['Room lead', 'Helper'], members: nursery },
      { teamId: welcomeId, titles: ['Check-in desk'], members: [grace, ken, omar, beth] },
    ]),
    seedTeamDuties(church, openEvent, nurseryId, [
      ['Room lead', marcus, 'confirmed'],
      ['Helper', elena, 'confirmed'],
    ]),
    seedTeamDuties(church, openEvent, welcomeId, [
      ['Check-in desk', sam, 'confirmed'],
      ['Pickup door', omar, 'confirmed'],
    ]),
    seedTeamDuties(church, nextSunday, nurseryId, [
      ['Room lead', sam],
      ['Helper', marcus, 'confirmed'],
      ['Helper', jo, 'declined'],
    ]),
    seedTeamDuties(church, nextSunday, welcomeId, [
      ['Check-in desk', grace, 'confirmed'],
      ['Pickup door', omar, 'confirmed'],
      ['Greeter'],
    ]),
  ]);
  await grace.call('copyDuties', { eventId: nextSunday.id, eventCount: 2 });
}
