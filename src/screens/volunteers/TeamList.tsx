import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ButtonProps } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { VirtualList } from '../../components/lists/VirtualList';
import { useTranslation } from '../../i18n/use-translation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { TeamCard } from './TeamCard';
import { useStaffLookup } from './useStaffLookup';
import { useTeams } from './useTeams';

export function TeamList({ createAction }: { createAction: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const findStaff = useStaffLookup();
  return (
    <QueryView query={useTeams()}>
      {teams => (
        <>
          <OfflineBanner />
          <VirtualList
            appearance="separate"
            items={teams}
            renderItem={team => (
              <TeamCard
                team={team}
                findStaff={findStaff}
                onPress={() => navigate('TeamDetail', { teamId: team.id })}
              />
            )}
            empty={
              <EmptyState
                illustration="team"
                title={t('volunteers.teams.emptyTitle')}
                message={t('volunteers.teams.emptyMessage')}
                action={createAction}
              />
            }
          />
        </>
      )}
    </QueryView>
  );
}
