import { memberContracts } from '@kinlatch/domain/contracts/members';
import { isStaffRole } from '@kinlatch/domain/entities/membership';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  EMAIL_INPUT_PROPS,
  FormTextField,
  NAME_INPUT_PROPS,
} from '../../components/forms/FormTextField';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { FormScreen } from '../shared/FormScreen';
import { RoleOptions } from './RoleOptions';

export function InviteMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const inviteMember = useAction('inviteMember');
  const { control, handleSubmit, formState, setValue } = useValidatedForm(
    memberContracts.inviteMember.input,
    { displayName: '', email: '', role: 'volunteer' },
  );
  const role = useWatch({ control, name: 'role' });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitInvitation = handleSubmit(async values => {
    const result = await inviteMember.run(values);
    if (result.isSuccess) {
      reportSuccess(t('members.invite.sent', { email: values.email }));
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t('members.invite.title')}
      submitLabel={t('members.invite.submit')}
      request={inviteMember}
      onSubmit={submitInvitation}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="displayName"
        label={t('common.fields.name')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('common.fields.email')}
        hint={t('members.invite.emailHint')}
      />
      <FieldFrame
        label={t('members.filters.role')}
        hint={isStaffRole(role) ? undefined : t('members.invite.familyHint')}
      >
        <RoleOptions
          value={role}
          onChange={value => setValue('role', value, { shouldDirty: true })}
        />
      </FieldFrame>
    </FormScreen>
  );
}
