import { listMemberTeams } from '@kinlatch/domain/rules/duties';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { SearchField } from '../../components/inputs/SearchField';
import { VirtualList } from '../../components/lists/VirtualList';
import { combineQueryStates } from '../../hooks/query-state';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useTranslation } from '../../i18n/use-translation';
import { MemberRow } from '../members/MemberRow';
import { NoMemberMatches } from '../members/NoMemberMatches';
import { useMemberSearch } from '../members/useMemberSearch';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { useCheckBadges } from './useCheckBadges';
import { useTeams } from './useTeams';

export function PeopleList(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const getCheckBadge = useCheckBadges();
  const [searchText, setSearchText] = useState('');
  const query = combineQueryStates({ staff: useStaffMembers(), teams: useTeams() });
  const members = useMemberSearch(query.data?.staff, searchText);

  return (
    <QueryView query={query}>
      {({ teams }) => (
        <>
          <OfflineBanner />
          <SearchField
            placeholder={t('members.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <VirtualList
            items={members}
            renderItem={member => {
              const routeName = member.status === 'invited' ? 'MemberDetail' : 'VolunteerDetail';
              const teamNames = listMemberTeams(teams, member.userId).map(({ name }) => name);
              return (
                <MemberRow
                  membership={member}
                  subtitle={teamNames.join(', ') || t('volunteers.person.noTeam')}
                  badge={getCheckBadge(member.userId)}
                  onPress={() => navigate(routeName, { userId: member.userId })}
                />
              );
            }}
            empty={<NoMemberMatches onClear={() => setSearchText('')} />}
          />
        </>
      )}
    </QueryView>
  );
}
