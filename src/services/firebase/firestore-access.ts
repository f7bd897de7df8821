import {
  type CollectionName,
  type Collections,
  getCollectionPath,
  isTombstone,
  type QuerySpec,
  toEntity,
} from '@kinlatch/domain/collections';
import {
  collection,
  doc,
  type DocumentReference,
  type Firestore,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  startAfter,
  where,
} from 'firebase/firestore';
import type { Unsubscribe } from '../device/device-services';
import { type RequestError, toRequestError } from './request-error';

export type ListenerTarget<Name extends CollectionName = CollectionName> =
  { name: Name; id: string } | { name: Name; spec: QuerySpec<Name> };

export function getDocumentReference(
  firestore: Firestore,
  orgId: string | null,
  name: CollectionName,
  id: string,
): DocumentReference {
  return doc(firestore, getCollectionPath(orgId, name), id);
}

export function buildQuery<Name extends CollectionName>(
  firestore: Firestore,
  orgId: string | null,
  name: Name,
  spec: QuerySpec<Name> = {},
): Query {
  return query(
    collection(firestore, getCollectionPath(orgId, name)),
    ...(spec.where ?? []).map(filter => where(...filter)),
    ...(spec.orderBy ?? []).map(order => orderBy(...order)),
    ...(spec.startAfter ? [startAfter(...spec.startAfter)] : []),
    ...(spec.limit === undefined ? [] : [limit(spec.limit)]),
  );
}

export async function fetchDocument<Name extends CollectionName>(
  firestore: Firestore,
  orgId: string | null,
  name: Name,
  id: string,
): Promise<Collections[Name] | null> {
  const snapshot = await getDocFromServer(getDocumentReference(firestore, orgId, name, id));
  return snapshot.exists() ? toEntity<Name>(snapshot.data()) : null;
}

/**
 * Reports a document (null when absent) or a query's entities. Snapshots from the
 * SDK's cache are ignored: offline, they claim that nothing exists.
 */
export function listenToTarget(
  firestore: Firestore,
  orgId: string | null,
  target: ListenerTarget,
  {
    onValue,
    onError,
  }: { onValue: (value: unknown) => void; onError: (error: RequestError) => void },
): Unsubscribe {
  const options = { includeMetadataChanges: true };
  const handleError = (error: unknown): void => onError(toRequestError(error));
  if ('id' in target) {
    return onSnapshot(
      getDocumentReference(firestore, orgId, target.name, target.id),
      options,
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          onValue(
            snapshot.exists() && !isTombstone(snapshot.data()) ? toEntity(snapshot.data()) : null,
          );
        }
      },
      handleError,
    );
  }
  return onSnapshot(
    buildQuery(firestore, orgId, target.name, target.spec),
    options,
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        onValue(
          snapshot.docs
            .map(document => toEntity(document.data()))
            .filter(entity => !isTombstone(entity)),
        );
      }
    },
    handleError,
  );
}
