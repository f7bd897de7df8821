import { EARLIEST_BIRTH_DATE } from '@kinlatch/domain/schemas/participants';
import type { ReactElement } from 'react';
import { FormTextField, NAME_INPUT_PROPS } from '../../../components/forms/FormTextField';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/use-translation';
import { FormDateField } from '../../shared/DateField';
import { GroupField } from './GroupField';
import { useParticipantForm } from './participant-form';

export function IdentityFields({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useParticipantForm();
  const today = useToday();
  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="firstName"
        label={t('participants.form.firstName')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="lastName"
        label={t('participants.form.lastName')}
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('participants.form.birthDate')}
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={today}
      />
      <GroupField isNew={isNew} />
    </>
  );
}
