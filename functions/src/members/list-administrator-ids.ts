import type { OrgContext } from '../actions/context';

/** The recipients of alerts. The query takes no lock, so it is safe inside a check-in or release. */
export async function listAdministratorIds({ store, orgId }: OrgContext): Promise<string[]> {
  const memberships = await store.queryWithoutLock('memberships', {
    where: [
      ['orgId', '==', orgId],
      ['role', '==', 'admin'],
      ['status', '==', 'active'],
    ],
  });
  return memberships.map(({ userId }) => userId);
}
