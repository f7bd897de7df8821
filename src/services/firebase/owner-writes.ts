import type { UserPreferences } from '@kinlatch/domain/entities/user';
import { type Firestore, updateDoc } from 'firebase/firestore';
import { getDocumentReference } from './firestore-access';

// The only two writes that firestore.rules allows a client.

export function writePreferences(
  firestore: Firestore,
  userId: string,
  changes: Partial<UserPreferences>,
): Promise<void> {
  const fields = Object.entries(changes).map(([name, value]) => [`preferences.${name}`, value]);
  return updateDoc(
    getDocumentReference(firestore, null, 'users', userId),
    Object.fromEntries(fields),
  );
}

export function writeReadMark(
  firestore: Firestore,
  orgId: string,
  notificationId: string,
  readAt: number,
): Promise<void> {
  return updateDoc(getDocumentReference(firestore, orgId, 'notifications', notificationId), {
    readAt,
  });
}
