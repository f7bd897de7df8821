import { DAY_MS } from '@kinlatch/domain/time';
import { createMember, listDocuments, readDocument } from '../../dev/factories/organisations';
import { createEvent } from '../../dev/factories/roster';
import { createDuty, createTeam } from '../../dev/factories/volunteers';
import { backend, createTestOrganisation } from './backend';

/** An event in a week, and a team of `lead` (Ruth Okoye) and `volunteer` (Sam Whitlock). */
export async function createTeamFixture() {
  const org = await createTestOrganisation();
  const [lead, volunteer, event] = await Promise.all([
    createMember(org, 'volunteer', { displayName: 'Ruth Okoye' }),
    createMember(org, 'volunteer'),
    createEvent(org, { startsAt: backend.clock.now() + 7 * DAY_MS, seriesId: 'sundays' }),
  ]);
  const teamId = await createTeam(org, [lead, volunteer]);
  return { org, admin: org.admin, lead, volunteer, event, teamId };
}

/** The team fixture with one duty, Helper, which `volunteer` has unless `isOpen`. */
export async function createDutyFixture({ isOpen = false } = {}) {
  const fixture = await createTeamFixture();
  const { org, event, teamId, volunteer } = fixture;
  const dutyId = await createDuty(org, event, { teamId, userId: isOpen ? null : volunteer.userId });
  return { ...fixture, dutyId, readDuty: () => readDocument(org, 'duties', dutyId) };
}

export function createFollowingEvent(org, event, weekCount, fields = {}) {
  const startsAt = event.startsAt + weekCount * 7 * DAY_MS;
  return createEvent(org, { seriesId: event.seriesId, startsAt, ...fields });
}

export async function listNotificationsByTitle(org, { userId }, titlePattern) {
  const notifications = await listDocuments(org, 'notifications', {
    where: [['userId', '==', userId]],
  });
  return notifications.filter(({ title }) => titlePattern.test(title));
}
