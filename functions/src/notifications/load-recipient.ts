import { getMembershipId, type Membership } from '@kinlatch/domain/entities/membership';
import type { User } from '@kinlatch/domain/entities/user';
import type { DocumentStore } from '../store/document-store';

export interface Recipient {
  membership: Membership;
  /** Absent for an invitee who has never signed in. */
  user: User | undefined;
}

/** Returns null when `userId` has no membership in organisation `orgId`. */
export async function loadRecipient(
  store: DocumentStore,
  orgId: string,
  userId: string,
): Promise<Recipient | null> {
  const [membership, user] = await Promise.all([
    store.get('memberships', getMembershipId(orgId, userId)),
    store.get('users', userId),
  ]);
  return membership ? { membership, user } : null;
}
