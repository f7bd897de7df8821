import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { Collector } from '@kinlatch/domain/rules/collectors';
import type { OrgContext } from '../actions/context';
import { saveContacts } from './save-contacts';

type RecordChanges = Partial<Collector>;

/** The contacts of every participant for whom `userId` is a guardian or a pickup contact. */
export function listLinkedContacts(
  context: OrgContext,
  userId: string,
): Promise<ParticipantContacts[]> {
  return context.store.query('participantContacts', {
    where: [['linkedUserIds', 'array-contains', userId]],
  });
}

/** Copies a change of a member's status, name, phone or photo to every contact record that links to them. */
export async function updateLinkedContacts(
  context: OrgContext,
  userId: string,
  changes: RecordChanges | ((record: Collector) => RecordChanges),
): Promise<void> {
  const getChanges = typeof changes === 'function' ? changes : (): RecordChanges => changes;
  const applyChanges = <Item extends Collector>(record: Item): Item =>
    record.userId === userId ? { ...record, ...getChanges(record) } : record;
  for (const contacts of await listLinkedContacts(context, userId)) {
    await saveContacts(context, {
      ...contacts,
      guardians: contacts.guardians.map(applyChanges),
      pickupContacts: contacts.pickupContacts.map(applyChanges),
    });
  }
}
