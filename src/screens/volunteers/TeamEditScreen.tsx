import type { ReactElement } from 'react';
import { combineQueryStates } from '../../hooks/query-state';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { TeamForm } from './TeamForm';
import { useTeams } from './useTeams';

export function TeamEditScreen({ route }: ScreenProps<'TeamEdit'>): ReactElement {
  const teamId = route.params?.teamId;
  const { t } = useTranslation();
  const query = combineQueryStates({ teams: useTeams(), staff: useStaffMembers() });
  const team = query.data?.teams.find(({ id }) => id === teamId);
  const isDeleted = query.data && teamId !== undefined && !team;
  return (
    <QueryScreen
      title={t(teamId ? 'volunteers.teams.edit' : 'volunteers.teams.create')}
      query={{ ...query, data: isDeleted ? null : query.data }}
    >
      {({ staff }) => <TeamForm team={team} staff={staff} />}
    </QueryScreen>
  );
}
