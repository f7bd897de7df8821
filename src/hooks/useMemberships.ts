import { type Membership, STAFF_ROLES } from '@kinlatch/domain/entities/membership';
import type { QueryState } from './query-state';
import { useCollection } from './useFirestore';
import { useScope } from './useScope';
import { useSession } from './useSession';

/** The signed-in user's memberships in every organisation, whatever their status. */
export function useOwnMemberships(): QueryState<Membership[]> {
  const { userId } = useScope();
  return useCollection(
    'memberships',
    userId === null ? null : { where: [['authSubject', '==', userId]] },
  );
}

/** Administrators and volunteers, whatever their status. For staff only. Available offline. */
export function useStaffMembers(): QueryState<Membership[]> {
  const { orgId, isStaff } = useSession();
  return useCollection(
    'memberships',
    isStaff
      ? {
          where: [
            ['orgId', '==', orgId],
            ['role', 'in', STAFF_ROLES],
          ],
        }
      : null,
    { storageName: 'staffMembers' },
  );
}
