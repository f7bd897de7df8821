import { removeDuplicates } from '@kinlatch/domain/lists';
import type { OrgContext } from '../actions/context';

export async function listPresentEventIds(
  context: OrgContext,
  participantId: string,
): Promise<string[]> {
  return (await context.store.get('presences', participantId))?.eventIds ?? [];
}

export async function addPresence(
  context: OrgContext,
  participantId: string,
  eventId: string,
): Promise<void> {
  const eventIds = removeDuplicates([
    ...(await listPresentEventIds(context, participantId)),
    eventId,
  ]);
  context.store.set('presences', { id: participantId, orgId: context.orgId, eventIds });
}

export async function removePresence(
  context: OrgContext,
  participantId: string,
  eventId: string,
): Promise<void> {
  const eventIds = (await listPresentEventIds(context, participantId)).filter(id => id !== eventId);
  if (eventIds.length === 0) {
    context.store.delete('presences', participantId);
  } else {
    context.store.set('presences', { id: participantId, orgId: context.orgId, eventIds });
  }
}
