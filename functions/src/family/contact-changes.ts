import type { PickupContact } from '@kinlatch/domain/entities/contacts';
import { getMembershipId } from '@kinlatch/domain/entities/membership';
import { groupByKey, removeDuplicates, upsertById } from '@kinlatch/domain/lists';
import { listUserIds } from '@kinlatch/domain/rules/collectors';
import type { ActionContext } from '../actions/context';
import { notifyGuardians } from '../attendance/notify-guardians';
import { auditContact } from '../audit/audit-contact';
import { getAccessibleParticipant, type ParticipantRecord } from '../contacts/participant-access';
import { saveContacts } from '../contacts/save-contacts';
import { listLinkedContacts } from '../contacts/update-linked-contacts';
import { withdrawInvitation } from '../members/remove-invitation';
import { applyPhotoChange } from '../photos/apply-photo-change';

/** A change of one pickup contact for one participant. */
export interface ContactChange extends ParticipantRecord {
  kind: 'added' | 'changed' | 'removed';
  /** The saved contact, or the removed one. */
  contact: PickupContact;
  previous: PickupContact | undefined;
}

export function getEditableRecords(
  context: ActionContext,
  participantIds: readonly string[],
): Promise<ParticipantRecord[]> {
  return Promise.all(
    removeDuplicates(participantIds).map(participantId =>
      getAccessibleParticipant(context, participantId, ['guardian', 'admin']),
    ),
  );
}

export function findPickupContact(
  { contacts }: ParticipantRecord,
  contactId: string,
): PickupContact | undefined {
  return contacts.pickupContacts.find(({ id }) => id === contactId);
}

export function listRemovals(
  records: readonly ParticipantRecord[],
  contactId: string,
): ContactChange[] {
  return records.flatMap(record => {
    const contact = findPickupContact(record, contactId);
    return contact ? [{ ...record, kind: 'removed', contact, previous: contact }] : [];
  });
}

async function storeChange(context: ActionContext, change: ContactChange): Promise<void> {
  const { kind, participant, contacts, contact, previous } = change;
  const isRemoval = kind === 'removed';
  await saveContacts(context, {
    ...contacts,
    pickupContacts: isRemoval
      ? contacts.pickupContacts.filter(({ id }) => id !== contact.id)
      : upsertById(contacts.pickupContacts, contact),
  });
  if (isRemoval) {
    const subject = { subjectType: 'contact', subjectId: participant.id } as const;
    await applyPhotoChange(context, subject, contact.photoId, { kind: 'remove' });
  }
  auditContact(context, participant, {
    entityType: 'pickupContact',
    before: previous,
    after: isRemoval ? undefined : contact,
  });
}

/** Deletes the pending invitation of a pickup contact who no longer has a record to prove their phone against. */
async function withdrawUnlinkedInvitation(context: ActionContext, userId: string): Promise<void> {
  const membership = await context.store.get('memberships', getMembershipId(context.orgId, userId));
  if (membership?.status !== 'invited' || membership.role !== 'pickup_contact') {
    return;
  }
  const linkedContacts = await listLinkedContacts(context, userId);
  if (!linkedContacts.some(({ linkedUserIds }) => linkedUserIds.includes(userId))) {
    await withdrawInvitation(context, { userId });
  }
}

/** Stores changes of one contact, which updates the pickup codes, and tells the other guardians. */
export async function applyContactChanges(
  context: ActionContext,
  changes: readonly ContactChange[],
): Promise<void> {
  for (const change of changes) {
    await storeChange(context, change);
  }

  const keptUserIds = listUserIds(
    changes.filter(({ kind }) => kind !== 'removed').map(({ contact }) => contact),
  );
  const previousUserIds = listUserIds(changes.flatMap(({ previous }) => previous ?? []));
  for (const userId of previousUserIds.filter(id => !keptUserIds.includes(id))) {
    await withdrawUnlinkedInvitation(context, userId);
  }

  for (const [kind, changesOfKind] of groupByKey(changes, change => change.kind)) {
    const contactName = changesOfKind[0]?.contact.name ?? '';
    notifyGuardians(context, changesOfKind, {
      kind: 'pickup',
      excludesCaller: true,
      isUrgent: true,
      getText: ({ t }, { names }) => ({
        title: t(`family.contact.${kind}.title`, { names }),
        body: t(`family.contact.${kind}.body`, { contactName, actorName: context.actorName }),
      }),
    });
  }
}
