import type { Membership } from '@kinlatch/domain/entities/membership';
import { useMemo } from 'react';
import { useStaffMembers } from '../../hooks/useMemberships';

export type StaffLookup = (userId: string | null) => Membership | undefined;

/** Returns a function that finds a staff member, whatever their status. It finds nobody who has left the staff. */
export function useStaffLookup(): StaffLookup {
  const { data: staff } = useStaffMembers();
  return useMemo(() => {
    const staffByUserId = new Map(staff?.map(membership => [membership.userId, membership]));
    return userId => (userId === null ? undefined : staffByUserId.get(userId));
  }, [staff]);
}
