import {
  ALL_ROLES,
  MEMBERSHIP_STATUSES,
  type MembershipStatus,
  type Role,
} from '@kinlatch/domain/entities/membership';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useMemo, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { ChipRow } from '../../components/inputs/Chip';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useAllMembers } from '../../hooks/useAllMembers';
import { usePagedCollection } from '../../hooks/usePagedCollection';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/join-details';
import { FilterChip } from '../reports/FilterChip';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { MemberRow } from './MemberRow';
import { NoMemberMatches } from './NoMemberMatches';
import { useMemberSearch } from './useMemberSearch';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { orgId, userId } = useSession();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const [status, setStatus] = useState<MembershipStatus | null>(null);
  const pagedQuery = usePagedCollection('memberships', {
    where: [['orgId', '==', orgId]],
    orderBy: [['sortName', 'asc']],
  });
  // Firestore has no text search, so the phone searches and filters the whole list.
  const needsAll = pagedQuery.hasMore && (searchText !== '' || role !== null || status !== null);
  const allQuery = useAllMembers({ isEnabled: needsAll });
  const query = needsAll ? allQuery : pagedQuery;
  const isComplete = needsAll || !pagedQuery.hasMore;
  const searchMatches = useMemberSearch(query.data, searchText);
  const members = useMemo(
    () =>
      searchMatches
        .filter(member => role === null || member.role === role)
        .filter(member => status === null || member.status === status),
    [searchMatches, role, status],
  );

  function clearFilters(): void {
    setSearchText('');
    setRole(null);
    setStatus(null);
  }

  return (
    <Screen
      title={t('members.title')}
      subtitle={query.data && isComplete && t('members.count', { count: members.length })}
      layout="fixed"
      headerRight={
        <IconButton
          icon={UserPlus}
          label={t('members.invite.title')}
          onPress={() => navigation.navigate('InviteMember')}
        />
      }
    >
      <SearchField
        placeholder={t('members.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        <FilterChip
          title={t('members.filters.role')}
          options={[
            { value: null, label: t('members.filters.allRoles') },
            ...ALL_ROLES.map(value => ({ value, label: t(`common.roles.${value}`) })),
          ]}
          value={role}
          onChange={setRole}
        />
        <FilterChip
          title={t('members.filters.status')}
          options={[
            { value: null, label: t('members.filters.anyStatus') },
            ...MEMBERSHIP_STATUSES.map(value => ({ value, label: t(`members.statuses.${value}`) })),
          ]}
          value={status}
          onChange={setStatus}
        />
      </ChipRow>
      <QueryView query={query}>
        {() => (
          <>
            <OfflineBanner />
            <VirtualList
              items={members}
              renderItem={member => (
                <MemberRow
                  membership={member}
                  subtitle={joinDetails(
                    t(`common.roles.${member.role}`),
                    member.userId === userId && t('members.you'),
                  )}
                  onPress={() => navigation.navigate('MemberDetail', { userId: member.userId })}
                />
              )}
              onEndReached={isComplete ? undefined : pagedQuery.loadMore}
              empty={<NoMemberMatches onClear={clearFilters} />}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
