import type { QuerySpec } from '@kinlatch/domain/collections';
import type { OrgContext } from '../actions/context';

export function getAdministratorQuery(orgId: string): QuerySpec<'memberships'> {
  return {
    where: [
      ['orgId', '==', orgId],
      ['role', '==', 'admin'],
      ['status', '==', 'active'],
    ],
  };
}

/** The recipients of alerts. The query takes no lock, so it is safe inside a check-in or release. */
export async function listAdministratorIds({ store, orgId }: OrgContext): Promise<string[]> {
  const memberships = await store.queryWithoutLock('memberships', getAdministratorQuery(orgId));
  return memberships.map(({ userId }) => userId);
}
