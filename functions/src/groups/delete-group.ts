import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { ActionContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';

/** Bounds the size of a transaction, and the number of participants that it locks against check-in. */
export const GROUP_REMOVAL_PAGE_SIZE = 250;

function removeGroupId<Entity extends { groupIds: string[] }>(
  entity: Entity,
  groupId: string,
): Entity {
  return { ...entity, groupIds: entity.groupIds.filter(id => id !== groupId) };
}

/** An event that names no group expects everyone, so an event's only group cannot be removed. */
function assertEventsHaveOtherGroups(events: readonly OrgEvent[], groupId: string): void {
  const dependentEvents = events.filter(({ groupIds }) => groupIds.every(id => id === groupId));
  const [firstEvent] = dependentEvents;
  if (firstEvent) {
    throw new RefusalError(
      'group_in_use',
      `group ${groupId} is the only group of ${dependentEvents.length} events that have not ended`,
      { eventName: firstEvent.name },
    );
  }
}

/**
 * Removes the group from one page of participants, and deletes it with the last page. The caller
 * repeats the action until `isDeleted`. Ended and cancelled events, and attendances, keep the id.
 */
export async function deleteGroup(
  context: ActionContext,
  { groupId }: ParsedInput<'deleteGroup'>,
): Promise<ActionOutput<'deleteGroup'>> {
  const { store, now } = context;
  const [group, events] = await Promise.all([
    store.getOrRefuse('groups', groupId),
    store.query('events', {
      where: [
        ['groupIds', 'array-contains', groupId],
        ['endsAt', '>=', now],
      ],
    }),
  ]);
  const upcomingEvents = events.filter(({ cancelledAt }) => cancelledAt === null);
  assertEventsHaveOtherGroups(upcomingEvents, groupId);

  const participants = await store.query('participants', {
    where: [
      ['groupIds', 'array-contains', groupId],
      ['deletedAt', '==', null],
    ],
    limit: GROUP_REMOVAL_PAGE_SIZE,
  });
  participants.forEach(participant =>
    store.set('participants', removeGroupId(participant, groupId)),
  );

  const isDeleted = participants.length < GROUP_REMOVAL_PAGE_SIZE;
  const updatedEvents = isDeleted ? upcomingEvents : [];
  updatedEvents.forEach(event => store.set('events', removeGroupId(event, groupId)));
  if (isDeleted) {
    store.delete('groups', groupId);
  }
  recordAudit(context, {
    entityType: 'group',
    entityId: groupId,
    entityName: group.name,
    before: {
      ...group,
      participantIds: participants.map(({ id }) => id),
      eventIds: updatedEvents.map(({ id }) => id),
    },
    after: isDeleted ? null : group,
  });
  return { isDeleted };
}
