import { volunteerContracts } from '@kinlatch/domain/contracts/volunteers';
import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Team } from '@kinlatch/domain/entities/volunteers';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { IconButton } from '../../components/buttons/IconButton';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { generateId } from '../../utils/generate-id';
import { toggleItem } from '../../utils/toggle-item';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberRow } from '../members/MemberRow';
import { useMemberSearch } from '../members/useMemberSearch';
import { FormScreen } from '../shared/FormScreen';
import { TeamMemberSheet } from './TeamMemberSheet';

interface TeamFormProps {
  /** Undefined for a new team. */
  team: Team | undefined;
  staff: readonly Membership[];
}

export function TeamForm({ team, staff }: TeamFormProps): ReactElement {
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const saveTeam = useAction('saveTeam');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit, formState, setValue } = useValidatedForm(
    volunteerContracts.saveTeam.input,
    team ?? { id: generateId(), name: '', leadUserId: null, memberUserIds: [] },
  );
  const [selectedUserIds, leadUserId] = useWatch({
    control,
    name: ['memberUserIds', 'leadUserId'],
  });
  const members = useMemberSearch(staff, '').filter(({ userId }) =>
    selectedUserIds.includes(userId),
  );
  const memberUserIds = members.map(({ userId }) => userId);
  const leaveScreen = useDiscardGuard(formState.isDirty);

  function toggleMember(userId: string): void {
    setValue('memberUserIds', toggleItem(memberUserIds, userId), { shouldDirty: true });
    if (userId === leadUserId) {
      setValue('leadUserId', null, { shouldDirty: true });
    }
  }

  const submitTeam = handleSubmit(async values => {
    const result = await saveTeam.run({ ...values, memberUserIds });
    if (result.isSuccess) {
      reportSuccess(t('volunteers.saved', { name: values.name }));
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t(team ? 'volunteers.teams.edit' : 'volunteers.teams.create')}
      request={saveTeam}
      onSubmit={submitTeam}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.fields.name')}
        placeholder={t('volunteers.teams.nameExample')}
      />
      <FieldFrame
        label={t('volunteers.tabs.people')}
        errorText={formState.errors.memberUserIds && t('common.validation.tooMany')}
      >
        <ListGroup>
          <ListRow
            leading={<IconTile icon={UserPlus} />}
            title={t('volunteers.teams.choose')}
            titleColor="primary"
            onPress={() => setIsSheetOpen(true)}
          />
          {members.map(member => (
            <MemberRow
              key={member.id}
              membership={member}
              trailing={
                <IconButton
                  icon={X}
                  label={`${t('common.remove')}, ${member.displayName}`}
                  onPress={() => toggleMember(member.userId)}
                />
              }
            />
          ))}
        </ListGroup>
      </FieldFrame>
      {members.length > 0 && (
        <FormSelectField
          isOptional
          control={control}
          name="leadUserId"
          label={t('volunteers.teams.lead')}
          hint={t('volunteers.teams.leadHint')}
          options={members.map(member => ({
            value: member.userId,
            label: member.displayName,
            leading: <MemberAvatar membership={member} />,
          }))}
        />
      )}
      {isSheetOpen && (
        <TeamMemberSheet
          staff={staff}
          selectedUserIds={memberUserIds}
          onToggle={toggleMember}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FormScreen>
  );
}
