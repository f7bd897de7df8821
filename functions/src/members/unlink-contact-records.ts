import type { CollectorRecord } from '@kinlatch/domain/entities/contacts';
import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { isPickupContact, listCollectors } from '@kinlatch/domain/rules/collectors';
import type { OrgContext } from '../actions/context';
import { auditContact } from '../audit/audit-contact';
import { saveContacts } from '../contacts/save-contacts';
import { listLinkedContacts } from '../contacts/update-linked-contacts';
import { copyRestrictionsToRecords } from '../organisations/preserve-restrictions';

/**
 * Turns the member's contact records that match `shouldUnlink` into records of an adult without an
 * account, and returns their participants. The email is cleared too: saving a record that kept it
 * would link the member again.
 */
export async function unlinkContactRecords(
  context: OrgContext,
  { userId, photoId }: Membership,
  shouldUnlink: (record: CollectorRecord) => boolean = () => true,
): Promise<Participant[]> {
  const isMatch = (record: CollectorRecord): boolean =>
    record.userId === userId && shouldUnlink(record);
  const unlinkRecord = <Item extends CollectorRecord>(record: Item): Item =>
    isMatch(record)
      ? {
          ...record,
          userId: null,
          // Deleting a suspended account must not make its holder a collector again.
          memberStatus: record.memberStatus === 'suspended' ? 'suspended' : null,
          email: null,
          photoId: record.photoId === photoId ? null : record.photoId,
        }
      : record;

  await copyRestrictionsToRecords(context, userId);
  const participants: Participant[] = [];
  for (const contacts of await listLinkedContacts(context, userId)) {
    const records = listCollectors(contacts).filter(isMatch);
    if (records.length === 0) {
      continue;
    }
    await saveContacts(context, {
      ...contacts,
      guardians: contacts.guardians.map(unlinkRecord),
      pickupContacts: contacts.pickupContacts.map(unlinkRecord),
    });
    const participant = await context.store.getOrRefuse('participants', contacts.id);
    participants.push(participant);
    for (const record of records) {
      auditContact(context, participant, {
        entityType: isPickupContact(record) ? 'pickupContact' : 'guardian',
        before: record,
        after: unlinkRecord(record),
      });
    }
  }
  return participants;
}
