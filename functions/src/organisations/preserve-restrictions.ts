import { randomUUID } from 'node:crypto';
import type { ParticipantContacts, PickupRestriction } from '@kinlatch/domain/entities/contacts';
import { upsertById } from '@kinlatch/domain/lists';
import {
  getMemberIdentity,
  listActiveRestrictions,
  listCollectors,
  matchesRestriction,
  type PersonIdentity,
} from '@kinlatch/domain/rules/collectors';
import type { ActionContext, OrgContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import { saveContacts } from '../contacts/save-contacts';
import { listLinkedContacts } from '../contacts/update-linked-contacts';

// A restriction matches by userId, name or phone, and a member can shed each of these by editing
// or deleting their account. Refusing those changes would reveal that the restriction exists.

/** The original keeps its photo, which is deleted with it. */
function copyRestriction(
  original: PickupRestriction,
  identity: Partial<PersonIdentity>,
): PickupRestriction {
  return { ...original, ...identity, id: randomUUID(), photoId: null };
}

function listOwnRecords(contacts: ParticipantContacts, userId: string): PersonIdentity[] {
  return listCollectors(contacts).filter(collector => collector.userId === userId);
}

async function saveRestrictions(
  context: OrgContext,
  contacts: ParticipantContacts,
  changed: PickupRestriction[],
): Promise<void> {
  if (changed.length === 0) {
    return;
  }
  for (const after of changed) {
    recordAudit(context, {
      entityType: 'restriction',
      entityId: after.id,
      entityName: after.name,
      participantIds: [contacts.id],
      before: contacts.restrictions.find(({ id }) => id === after.id),
      after,
    });
  }
  const restrictions = changed.reduce(upsertById<PickupRestriction>, contacts.restrictions);
  await saveContacts(context, { ...contacts, restrictions });
}

/** A restriction that already names another account stays as it is, and the caller gets a copy. */
function buildLinkedRestrictions(
  { membership, userId, today }: ActionContext,
  contacts: ParticipantContacts,
): PickupRestriction[] {
  const identities = [getMemberIdentity(membership), ...listOwnRecords(contacts, userId)];
  const restrictions = listActiveRestrictions(contacts, today);
  const linkedEndDates = restrictions
    .filter(restriction => restriction.userId === userId)
    .map(({ validTo }) => validTo);
  return restrictions
    .filter(restriction => identities.some(identity => matchesRestriction(restriction, identity)))
    .filter(({ validTo }) => !linkedEndDates.includes(validTo))
    .map(restriction =>
      restriction.userId === null
        ? { ...restriction, userId }
        : copyRestriction(restriction, { userId }),
    );
}

/** Before a change of name or phone: ties every restriction that matches the caller to their `userId`. */
export async function linkRestrictionsToCaller(context: ActionContext): Promise<void> {
  const candidates = await context.store.queryWithoutLock('participantContacts', {
    where: [['restrictions', '!=', []]],
  });
  const participantIds = candidates
    .filter(contacts => buildLinkedRestrictions(context, contacts).length > 0)
    .map(({ id }) => id);
  for (const contacts of await context.store.getMany('participantContacts', participantIds)) {
    await saveRestrictions(context, contacts, buildLinkedRestrictions(context, contacts));
  }
}

/** Before the contact records of `userId` are unlinked: restricts by name and phone each one that is restricted only by `userId`. */
export async function copyRestrictionsToRecords(
  context: OrgContext,
  userId: string,
): Promise<void> {
  for (const contacts of await listLinkedContacts(context, userId)) {
    const restrictions = listActiveRestrictions(contacts, context.today);
    const copies = listOwnRecords(contacts, userId).flatMap(({ name, phone }) => {
      const identity = { userId: null, name, phone };
      const matchedEndDates = restrictions
        .filter(restriction => matchesRestriction(restriction, identity))
        .map(({ validTo }) => validTo);
      return restrictions
        .filter(restriction => restriction.userId === userId)
        .filter(({ validTo }) => !matchedEndDates.includes(validTo))
        .map(restriction => copyRestriction(restriction, identity));
    });
    await saveRestrictions(context, contacts, copies);
  }
}
