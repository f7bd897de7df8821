import { volunteerContracts } from '@kinlatch/domain/contracts/volunteers';
import { buildDuty, type Duty } from '@kinlatch/domain/entities/volunteers';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Stack } from '../../components/layout/Stack';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { generateId } from '../../utils/generate-id';
import { joinDetails } from '../../utils/join-details';
import { FormScreen } from '../shared/FormScreen';
import { AssigneeField } from './AssigneeField';
import { DutyTitleChips } from './DutyTitleChips';
import type { EventStaffing } from './useStaffing';

interface DutyFormProps extends EventStaffing {
  /** Undefined for a new duty. */
  duty: Duty | undefined;
  defaultTeamId: string | null;
}

export function DutyForm({ event, staffing, duty, defaultTeamId }: DutyFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const reportSuccess = useSuccessFeedback();
  const saveDuty = useAction('saveDuty');
  const [initialDuty] = useState(
    () => duty ?? buildDuty(event, { id: generateId(), title: '', teamId: defaultTeamId }),
  );
  const { control, handleSubmit, formState, setValue } = useValidatedForm(
    volunteerContracts.saveDuty.input,
    initialDuty,
  );
  const [title, teamId = null, userId = null] = useWatch({
    control,
    name: ['title', 'teamId', 'userId'],
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const storedDuty = duty ?? initialDuty;

  const submitDuty = handleSubmit(async values => {
    // An unchanged field must not undo a decline, or a volunteer's offer, made while the form was open.
    const assigneeId = values.userId === initialDuty.userId ? storedDuty.userId : values.userId;
    const result = await saveDuty.run({ ...values, userId: assigneeId });
    if (result.isSuccess) {
      reportSuccess(t('volunteers.saved', { name: values.title }));
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t(duty ? 'volunteers.duty.edit' : 'volunteers.duty.create')}
      subtitle={joinDetails(event.name, formatRelativeDay(event.startsAt))}
      request={saveDuty}
      onSubmit={submitDuty}
    >
      <Stack gap={10}>
        <FormTextField
          control={control}
          name="title"
          label={t('volunteers.duty.fields.title')}
          autoCapitalize="sentences"
        />
        <DutyTitleChips
          duties={staffing.duties}
          value={title}
          onSelect={value => setValue('title', value, { shouldDirty: true, shouldValidate: true })}
        />
      </Stack>
      {staffing.teams.length > 0 && (
        <FormSelectField
          isOptional
          control={control}
          name="teamId"
          label={t('volunteers.duty.fields.team')}
          placeholder={t('volunteers.person.noTeam')}
          options={staffing.teams.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <AssigneeField
        duty={{ ...storedDuty, title, teamId, userId }}
        staffing={staffing}
        onChange={value => setValue('userId', value, { shouldDirty: true })}
      />
    </FormScreen>
  );
}
