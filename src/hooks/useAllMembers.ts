import type { Membership } from '@kinlatch/domain/entities/membership';
import type { QueryState } from './query-state';
import { useCollection } from './useFirestore';
import { useSession } from './useSession';

/** Every membership of the open organisation, whatever its role and status. For administrators only. There can be thousands. */
export function useAllMembers({ isEnabled = true } = {}): QueryState<Membership[]> {
  const { orgId } = useSession();
  return useCollection('memberships', isEnabled ? { where: [['orgId', '==', orgId]] } : null);
}
