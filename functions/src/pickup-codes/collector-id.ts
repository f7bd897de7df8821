import type { CollectorRecord, ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import {
  type Collector,
  listAuthorisedCollectors,
  listCollectors,
} from '@kinlatch/domain/rules/collectors';
import { normaliseText } from '@kinlatch/domain/text';
import { computeHash } from '../crypto';

export interface DistinctCollector {
  collector: Collector;
  collectorId: string;
  isAuthorised: boolean;
}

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

/** One entry for each person on record. An authorised record represents a person who has several. */
export function listDistinctCollectors(
  contacts: ParticipantContacts,
  today: string,
): DistinctCollector[] {
  const authorised = listAuthorisedCollectors(contacts, today);
  const entriesById = new Map<string, DistinctCollector>();
  for (const collector of new Set([...authorised, ...listCollectors(contacts)])) {
    const collectorId = getCollectorId(contacts, collector);
    if (!entriesById.has(collectorId)) {
      const isAuthorised = authorised.includes(collector);
      entriesById.set(collectorId, { collector, collectorId, isAuthorised });
    }
  }
  return [...entriesById.values()];
}

export function findCollector(
  contacts: ParticipantContacts,
  collectorId: string,
  today: string,
): DistinctCollector | undefined {
  return listDistinctCollectors(contacts, today).find(entry => entry.collectorId === collectorId);
}
