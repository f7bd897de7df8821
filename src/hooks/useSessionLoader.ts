import { getMembershipId, isStaffRole } from '@kinlatch/domain/entities/membership';
import { useEffect, useMemo } from 'react';
import { selectOrganisation } from '../services/auth/sign-in';
import { clearCachedValues } from '../services/storage/stored-values';
import { combineQueryStates, type QueryState } from './query-state';
import { useDocument } from './useFirestore';
import { useScope } from './useScope';
import { useServices } from './useServices';
import type { Session } from './useSession';

/** Loads the session of the open organisation. When the membership ends, it erases that organisation's cache and closes it. */
export function useSessionLoader(): QueryState<Session> {
  const services = useServices();
  const scope = useScope();
  const { userId, orgId } = scope;
  const membershipId = userId !== null && orgId !== null ? getMembershipId(orgId, userId) : null;
  const membershipQuery = useDocument('memberships', membershipId, { storageName: 'membership' });
  const organisationQuery = useDocument('organisations', orgId, { storageName: 'organisation' });
  const membership = membershipQuery.data;
  const organisation = organisationQuery.data;

  const hasLostAccess = membership !== undefined && membership?.status !== 'active';
  useEffect(() => {
    if (hasLostAccess) {
      selectOrganisation(services, null);
      clearCachedValues(services.storage, scope);
      services.notifications.replaceScheduled([]).catch(services.crashReporter.reportError);
    }
  }, [hasLostAccess, services, scope]);

  const session = useMemo((): Session | undefined => {
    if (!organisation || membership?.status !== 'active') {
      return undefined;
    }
    const { role } = membership;
    return {
      userId: membership.userId,
      orgId: organisation.id,
      organisation,
      membership,
      isAdmin: role === 'admin',
      isStaff: isStaffRole(role),
    };
  }, [organisation, membership]);

  return { ...combineQueryStates({ membershipQuery, organisationQuery }), data: session };
}
