import type { CollectorRecord, ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { normaliseText } from '@kinlatch/domain/text';
import { computeHash } from '../crypto';

function getIdentity({ userId, name, phone }: CollectorRecord): string {
  return userId ?? `${normaliseText(name)}|${phone}`;
}

/** The guardians' identities are part of the hash, so that two families who name the same person never share a code. */
export function getCollectorId(contacts: ParticipantContacts, collector: CollectorRecord): string {
  return (
    collector.userId ??
    computeHash(
      JSON.stringify([getIdentity(collector), contacts.guardians.map(getIdentity).sort()]),
    ).slice(0, 32)
  );
}
