import type { Membership } from '@kinlatch/domain/entities/membership';
import type { OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { getAdministratorQuery } from './list-administrator-ids';

/** The query locks the active administrators, so that two of them cannot leave concurrently. */
export async function assertNotLastAdministrator(
  { store, orgId, organisation }: OrgContext,
  { userId, role, status }: Membership,
): Promise<void> {
  if (role !== 'admin' || status !== 'active') {
    return;
  }
  const administrators = await store.query('memberships', getAdministratorQuery(orgId));
  if (administrators.every(administrator => administrator.userId === userId)) {
    throw new RefusalError(
      'last_administrator',
      `user ${userId} is the last active administrator of organisation ${orgId}`,
      { organisationName: organisation.name },
    );
  }
}
