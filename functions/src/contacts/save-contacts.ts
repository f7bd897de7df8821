import { isDeepStrictEqual } from 'node:util';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import {
  listCollectors,
  listUnrestrictedGuardians,
  listUserIds,
} from '@kinlatch/domain/rules/collectors';
import { MAX_CONTACTS_PER_KIND } from '@kinlatch/domain/schemas/fields';
import type { OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { reconcilePickupCodes } from '../pickup-codes/code-coverage';

function assertContactLimits({
  guardians,
  emergencyContacts,
  pickupContacts,
  restrictions,
}: ParticipantContacts): void {
  const largestCount = Math.max(
    guardians.length,
    emergencyContacts.length,
    pickupContacts.length,
    restrictions.length,
  );
  if (largestCount > MAX_CONTACTS_PER_KIND) {
    throw new RefusalError(
      'too_many_contacts',
      `a participant may have ${MAX_CONTACTS_PER_KIND} contacts of a kind, received ${largestCount}`,
    );
  }
}

/**
 * The one way to write a participant's contacts. It updates what derives from
 * them: their query fields, the participant's `guardianUserIds`, and the pickup
 * codes of a participant who is checked in. The caller sets the participant
 * first and records the audit entry. Await each call before the next, since
 * siblings share codes.
 */
export async function saveContacts(
  context: OrgContext,
  contacts: ParticipantContacts,
): Promise<void> {
  const { store, today } = context;
  assertContactLimits(contacts);
  const [participant, previousContacts, presence] = await Promise.all([
    store.getOrRefuse('participants', contacts.id),
    store.get('participantContacts', contacts.id),
    store.get('presences', contacts.id),
  ]);

  store.set('participantContacts', {
    ...contacts,
    linkedUserIds: listUserIds(listCollectors(contacts)),
    guardianPhones: contacts.guardians.map(({ phone }) => phone),
    hasRestrictions: contacts.restrictions.length > 0,
  });

  const guardianUserIds = listUserIds(listUnrestrictedGuardians(contacts, today));
  if (!isDeepStrictEqual(guardianUserIds, participant.guardianUserIds)) {
    store.set('participants', { ...participant, guardianUserIds });
  }
  if (presence && previousContacts) {
    for (const event of await store.getMany('events', presence.eventIds)) {
      await reconcilePickupCodes(context, event, previousContacts, contacts);
    }
  }
}
