import type { ParticipantContacts } from '../entities/contacts';
import {
  getChildIdentity,
  type PickupContactList,
  type PickupContactSummary,
} from '../entities/family';
import type { Participant } from '../entities/participant';
import { sortByKey } from '../lists';
import { normaliseText } from '../text';
import { isRestricted } from './collectors';

/** Each child has their own copy of a contact's photo, so `photoId` is left out. */
function getSummaryKey(contact: Omit<PickupContactSummary, 'participantIds'>): string {
  const { id, name, phone, relation, email, validFrom, validTo, active } = contact;
  return JSON.stringify([id, name, phone, relation, email, validFrom, validTo, active]);
}

/** Merges the pickup contacts of siblings. A restricted contact reads as inactive, which discloses no restriction. */
export function summarisePickupContacts(
  records: readonly { participant: Participant; contacts: ParticipantContacts }[],
  today: string,
): PickupContactList {
  const sortedRecords = sortByKey(records, ({ participant }) => participant.birthDate);
  const summaries = new Map<string, PickupContactSummary>();
  for (const { participant, contacts } of sortedRecords) {
    for (const contact of contacts.pickupContacts) {
      const { userId, addedBy, isAccepted, ...visibleFields } = contact;
      const active =
        contact.active &&
        contact.memberStatus !== 'suspended' &&
        !isRestricted(contacts, contact, today);
      const key = getSummaryKey({ ...visibleFields, active });
      const summary = summaries.get(key) ?? { ...visibleFields, active, participantIds: [] };
      summaries.set(key, {
        ...summary,
        participantIds: [...summary.participantIds, participant.id],
      });
    }
  }
  return {
    children: sortedRecords.map(({ participant }) => getChildIdentity(participant)),
    contacts: sortByKey([...summaries.values()], ({ name }) => normaliseText(name)),
  };
}
