import type { Membership } from '@kinlatch/domain/entities/membership';
import type { QueryState } from './query-state';
import { useActionQuery } from './useActionQuery';

/** Every membership of the open organisation, whatever its role and status. For administrators only. There can be thousands. */
export function useAllMembers({ isEnabled = true } = {}): QueryState<Membership[]> {
  return useActionQuery('getMembers', isEnabled ? {} : null);
}
