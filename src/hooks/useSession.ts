import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Organisation } from '@kinlatch/domain/entities/organisation';
import { createContext } from 'react';
import { useRequiredContext } from '../utils/use-required-context';

/** The signed-in user as an active member of the open organisation. */
export interface Session {
  userId: string;
  orgId: string;
  organisation: Organisation;
  membership: Membership;
  isAdmin: boolean;
  isStaff: boolean;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
