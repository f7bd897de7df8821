import type { Membership } from '@kinlatch/domain/entities/membership';
import type { QueryState } from '../../hooks/query-state';
import { useCollection } from '../../hooks/useFirestore';
import { useSession } from '../../hooks/useSession';

/**
 * For administrators. `data` is null once the membership is deleted. It uses a query, because
 * the security rules deny reading another user's absent membership by id.
 */
export function useMember(userId: string): QueryState<Membership | null> {
  const { orgId } = useSession();
  const query = useCollection('memberships', {
    where: [
      ['orgId', '==', orgId],
      ['userId', '==', userId],
    ],
  });
  return { ...query, data: query.data && (query.data[0] ?? null) };
}
