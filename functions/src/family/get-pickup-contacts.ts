import type { PickupContactList } from '@kinlatch/domain/entities/family';
import { summarisePickupContacts } from '@kinlatch/domain/rules/pickup-contacts';
import type { ActionContext } from '../actions/context';
import { hasParticipantAccess } from '../contacts/participant-access';
import { listCollectableRecords } from './collector-access';

/** An archived child is listed only while checked in, when their contacts still hold passes. */
export async function getPickupContacts(context: ActionContext): Promise<PickupContactList> {
  const records = (await listCollectableRecords(context)).filter(({ contacts }) =>
    hasParticipantAccess(context, contacts, ['guardian']),
  );
  const presences = await context.store.getMany(
    'presences',
    records.filter(({ participant }) => participant.archived).map(({ contacts }) => contacts.id),
  );
  return summarisePickupContacts(
    records.filter(
      ({ participant }) =>
        !participant.archived || presences.some(({ id }) => id === participant.id),
    ),
    context.today,
  );
}
