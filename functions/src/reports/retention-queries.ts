import {
  type CollectionName,
  type Collections,
  getCollectionPath,
} from '@kinlatch/domain/collections';
import type { Participant } from '@kinlatch/domain/entities/participant';
import { DAY_MS } from '@kinlatch/domain/time';
import type { Firestore, Query } from 'firebase-admin/firestore';
import type { DocumentStore } from '../store/document-store';

/** Data dated at or before the returned instant has expired. */
export function getRetentionCutoff(now: number, retentionDays: number): number {
  return now - retentionDays * DAY_MS;
}

export interface ExpiryScope {
  firestore: Firestore;
  orgId: string;
  cutoff: number;
}

/** Matches the documents whose `field` is at or before the cutoff, tombstones included. Null never matches. */
export function buildExpiryQuery<Name extends CollectionName>(
  { firestore, orgId, cutoff }: ExpiryScope,
  name: Name,
  field: keyof Collections[Name] & string,
): Query {
  return firestore.collection(getCollectionPath(orgId, name)).where(field, '<=', cutoff);
}

/** A participant who is still checked in is kept, so that they can be released. */
export async function isParticipantExpired(
  store: DocumentStore,
  { id, archivedAt }: Participant,
  cutoff: number,
): Promise<boolean> {
  return archivedAt !== null && archivedAt <= cutoff && !(await store.get('presences', id));
}

export async function listExpiredParticipants(
  store: DocumentStore,
  cutoff: number,
): Promise<Participant[]> {
  const participants = await store.query('participants', { where: [['archivedAt', '<=', cutoff]] });
  const expiryFlags = await Promise.all(
    participants.map(participant => isParticipantExpired(store, participant, cutoff)),
  );
  return participants.filter((_, index) => expiryFlags[index]);
}
