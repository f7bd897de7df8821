import type { Team } from '@kinlatch/domain/entities/volunteers';
import type { QueryState } from '../../hooks/query-state';
import { useCollection } from '../../hooks/useFirestore';

/** The organisation's teams, by name. For staff only. Available offline. */
export function useTeams(): QueryState<Team[]> {
  return useCollection('teams', { orderBy: [['name', 'asc']] }, { storageName: 'teams' });
}
