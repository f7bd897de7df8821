import type { Team } from '@kinlatch/domain/entities/volunteers';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useFirestore';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { MemberRow } from '../members/MemberRow';
import { useMemberSearch } from '../members/useMemberSearch';
import { DestructiveButton } from '../shared/DestructiveButton';
import { DetailHeading } from '../shared/DetailHeading';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryScreen } from '../shared/QueryScreen';
import { describeTeam } from './TeamCard';
import { TeamEvents } from './TeamEvents';
import { useCheckBadges } from './useCheckBadges';
import { useStaffLookup } from './useStaffLookup';

export function TeamDetailScreen({ navigation, route }: ScreenProps<'TeamDetail'>): ReactElement {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const findStaff = useStaffLookup();
  const getCheckBadge = useCheckBadges();
  const reportSuccess = useSuccessFeedback();
  const deleteTeam = useAction('deleteTeam');
  const leaveScreen = useScreenExit();
  const query = useDocument('teams', teamId);
  const members = useMemberSearch(useStaffMembers().data, '').filter(({ userId }) =>
    query.data?.memberUserIds.includes(userId),
  );
  const openForm = (): void => navigation.navigate('TeamEdit', { teamId });

  async function submitDeletion({ name }: Team): Promise<void> {
    if ((await deleteTeam.run({ teamId })).isSuccess) {
      reportSuccess(t('volunteers.deleted', { name }));
      leaveScreen();
    }
  }

  return (
    <QueryScreen title={t('volunteers.duty.fields.team')} query={query}>
      {team => (
        <Screen
          headerRight={
            <IconButton icon={Pencil} label={t('volunteers.teams.edit')} onPress={openForm} />
          }
        >
          <OfflineBanner />
          <DetailHeading
            leading={<IconTile icon={Users} size={72} />}
            title={team.name}
            subtitle={describeTeam(t, team, findStaff)}
          />
          <SectionHeader title={t('volunteers.tabs.people')} />
          <ListGroup>
            {members.map(member => (
              <MemberRow
                key={member.id}
                membership={member}
                badge={
                  getCheckBadge(member.userId) ??
                  (member.userId === team.leadUserId
                    ? { tone: 'primary', icon: Star, label: t('volunteers.teams.lead') }
                    : undefined)
                }
                onPress={() => navigation.navigate('VolunteerDetail', { userId: member.userId })}
              />
            ))}
            {members.length === 0 && (
              <ListRow
                leading={<IconTile icon={UserPlus} />}
                title={t('volunteers.teams.choose')}
                titleColor="primary"
                onPress={openForm}
              />
            )}
          </ListGroup>
          <SectionHeader title={t('volunteers.teams.upcoming')} />
          <TeamEvents teamId={teamId} />
          <DestructiveButton
            icon={Trash}
            label={t('volunteers.teams.delete')}
            confirmation={{
              title: t('volunteers.deleteTitle', { name: team.name }),
              message: t('volunteers.teams.deleteMessage'),
              confirmLabel: t('common.delete'),
            }}
            request={deleteTeam}
            onConfirm={() => submitDeletion(team)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
