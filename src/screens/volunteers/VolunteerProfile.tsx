import { listMemberTeams } from '@kinlatch/domain/rules/duties';
import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { combineQueryStates } from '../../hooks/query-state';
import { useDocument } from '../../hooks/useFirestore';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { BackgroundCheckRow } from './BackgroundCheckRow';
import { UnavailablePeriods } from './UnavailablePeriods';
import { useTeams } from './useTeams';

export function VolunteerProfile({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = combineQueryStates({
    teams: useTeams(),
    check: useDocument('backgroundChecks', userId),
  });
  const ownTeams = listMemberTeams(query.data?.teams ?? [], userId);

  return (
    <QueryView query={query}>
      {({ check }) => (
        <>
          <ListGroup>
            <BackgroundCheckRow userId={userId} check={check} />
            <ListRow
              leading={<IconTile icon={UserCog} tone="neutral" />}
              title={t('volunteers.person.access')}
              onPress={() => navigate('MemberDetail', { userId }, { pop: true })}
            />
          </ListGroup>
          <SectionHeader title={t('volunteers.tabs.teams')} />
          <ListGroup>
            {ownTeams.map(team => (
              <ListRow
                key={team.id}
                leading={<IconTile icon={Users} />}
                title={team.name}
                subtitle={t('volunteers.teams.memberCount', { count: team.memberUserIds.length })}
                badge={
                  team.leadUserId === userId
                    ? { tone: 'primary', icon: Star, label: t('volunteers.teams.lead') }
                    : undefined
                }
                onPress={() => navigate('TeamDetail', { teamId: team.id }, { pop: true })}
              />
            ))}
            {ownTeams.length === 0 && (
              <ListRow
                leading={<IconTile icon={Users} tone="neutral" />}
                title={t('volunteers.person.noTeam')}
                subtitle={t('volunteers.person.noTeamHint')}
              />
            )}
          </ListGroup>
          <UnavailablePeriods userId={userId} />
        </>
      )}
    </QueryView>
  );
}
