import type { Team } from '@kinlatch/domain/entities/volunteers';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useFirestore';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { MemberRow } from '../members/MemberRow';
import { useMemberSearch } from '../members/useMemberSearch';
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
  const requestConfirmation = useConfirmation();
  const reportResult = useResultFeedback();
  const deleteTeam = useAction('deleteTeam');
  const query = useDocument('teams', teamId);
  const members = useMemberSearch(useStaffMembers().data, '').filter(({ userId }) =>
    query.data?.memberUserIds.includes(userId),
  );
  const openForm = (): void => navigation.navigate('TeamEdit', { teamId });

  async function confirmDeletion({ name }: Team): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('volunteers.deleteTitle', { name }),
      message: t('volunteers.teams.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const result = await deleteTeam.run({ teamId });
      reportResult(result, t('volunteers.deleted', { name }));
      if (result.isSuccess && navigation.isFocused()) {
        navigation.goBack();
      }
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
          <Row gap={14}>
            <IconTile icon={Users} size={72} />
            <Stack gap={0} isFlexible>
              <Text role="heading" variant="title">
                {team.name}
              </Text>
              <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
                {describeTeam(t, team, findStaff)}
              </Text>
            </Stack>
          </Row>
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
          <Button
            isCompact
            variant="dangerTinted"
            icon={Trash}
            label={t('volunteers.teams.delete')}
            isBusy={deleteTeam.isRunning}
            onPress={() => confirmDeletion(team)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
