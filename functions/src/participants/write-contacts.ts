import { isDeepStrictEqual } from 'node:util';
import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import type { Participant } from '@kinlatch/domain/entities/participant';
import type { OrgContext } from '../actions/context';
import {
  auditContact,
  type AuditedContactChange,
  type ContactRecord,
} from '../audit/audit-contact';
import { saveContacts } from '../contacts/save-contacts';

const CONTACT_LISTS = [
  { listName: 'guardians', entityType: 'guardian' },
  { listName: 'emergencyContacts', entityType: 'emergencyContact' },
  { listName: 'pickupContacts', entityType: 'pickupContact' },
  { listName: 'restrictions', entityType: 'restriction' },
] as const;

function listContactChanges(
  before: ParticipantContacts | undefined,
  after: ParticipantContacts,
): AuditedContactChange[] {
  return CONTACT_LISTS.flatMap(({ listName, entityType }) => {
    const previous: ContactRecord[] = before?.[listName] ?? [];
    const current: ContactRecord[] = after[listName];
    const removed = previous.filter(({ id }) => !current.some(record => record.id === id));
    return [...current, ...removed].map(({ id }) => ({
      entityType,
      before: previous.find(record => record.id === id),
      after: current.find(record => record.id === id),
    }));
  }).filter(change => !isDeepStrictEqual(change.before, change.after));
}

/** Saves a participant's contacts, with an audit entry for each record that was added, changed or removed. */
export async function writeContacts(
  context: OrgContext,
  participant: Participant,
  before: ParticipantContacts | undefined,
  after: ParticipantContacts,
): Promise<void> {
  const changes = listContactChanges(before, after);
  if (before && changes.length === 0) {
    return;
  }
  await saveContacts(context, after);
  changes.forEach(change => auditContact(context, participant, change));
}
