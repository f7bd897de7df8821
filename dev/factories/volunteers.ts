import { randomUUID } from 'node:crypto';
import type { ActionInput } from '@kinlatch/domain/actions';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { TestOrganisation, TestUser } from './organisations';

/** Saves a team through the real action and returns its id. The first member is its lead. */
export async function createTeam(
  org: TestOrganisation,
  members: readonly TestUser[],
  name = 'Nursery team',
): Promise<string> {
  const id = randomUUID();
  const memberUserIds = members.map(({ userId }) => userId);
  await org.admin.call('saveTeam', { id, name, memberUserIds, leadUserId: memberUserIds[0] });
  return id;
}

/** Saves a duty through the real action and returns its id. */
export async function createDuty(
  org: TestOrganisation,
  event: Pick<OrgEvent, 'id'>,
  fields: Partial<ActionInput<'saveDuty'>> = {},
): Promise<string> {
  const input = { id: randomUUID(), eventId: event.id, title: 'Helper', ...fields };
  await org.admin.call('saveDuty', input);
  return input.id;
}
