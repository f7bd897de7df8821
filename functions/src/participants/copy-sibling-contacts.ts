import { randomUUID } from 'node:crypto';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { excludeContacts, getInheritedContacts } from '@kinlatch/domain/rules/participant-contacts';
import type { ActionContext } from '../actions/context';
import { getAccessibleParticipant } from '../contacts/participant-access';

/** Returns the contacts that participant `participantId` inherits from `siblingId`. */
export async function copySiblingContacts(
  context: ActionContext,
  siblingId: string,
  participantId: string,
  excludedContactIds: readonly string[],
): Promise<ParticipantContacts> {
  const { store, today } = context;
  const { contacts } = await getAccessibleParticipant(context, siblingId, ['admin']);
  const inherited = excludeContacts(getInheritedContacts(contacts, today), excludedContactIds);

  // A photo that belongs to the sibling is deleted with them, and only their guardians can read it.
  async function copyPhoto<Item extends { photoId: string | null }>(record: Item): Promise<Item> {
    const photo = record.photoId === null ? undefined : await store.get('photos', record.photoId);
    if (photo?.subjectId !== siblingId) {
      return record;
    }
    const photoId = randomUUID();
    store.set('photos', { ...photo, id: photoId, subjectId: participantId });
    return { ...record, photoId };
  }

  const [guardians, pickupContacts, restrictions] = await Promise.all([
    Promise.all(inherited.guardians.map(copyPhoto)),
    Promise.all(inherited.pickupContacts.map(copyPhoto)),
    Promise.all(inherited.restrictions.map(copyPhoto)),
  ]);
  return { ...inherited, id: participantId, guardians, pickupContacts, restrictions };
}
