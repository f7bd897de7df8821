import { organisationContracts } from '@kinlatch/domain/contracts/organisations';
import { type ReactElement, useContext } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField, NAME_INPUT_PROPS } from '../../components/forms/FormTextField';
import { Illustration } from '../../components/illustrations/Illustration';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { SessionContext } from '../../hooks/useSession';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { selectOrganisation } from '../../services/auth/sign-in';
import { FormScreen } from '../shared/FormScreen';
import { useCountryOptions, useTimeZoneOptions } from './region-options';

export function CreateOrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const session = useContext(SessionContext);
  const createOrganisation = useAction('createOrganisation');
  const { control, handleSubmit, formState } = useValidatedForm(
    organisationContracts.createOrganisation.input,
    {
      name: '',
      displayName: session?.membership.displayName ?? '',
      countryCode: services.device.countryCode,
      timezone: services.device.timezone,
    },
  );
  const countryOptions = useCountryOptions();
  const timeZoneOptions = useTimeZoneOptions(useWatch({ control, name: 'countryCode' }));
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitOrganisation = handleSubmit(async values => {
    const result = await createOrganisation.run(values, { orgId: null });
    if (result.isSuccess) {
      services.haptics.playFeedback('success');
      leaveScreen(() => selectOrganisation(services, result.output.orgId));
    }
  });

  return (
    <FormScreen
      title={t('onboarding.organisation.title')}
      request={createOrganisation}
      onSubmit={submitOrganisation}
      submitLabel={t('onboarding.organisation.submit')}
    >
      <Stack gap={8} align="center">
        <Illustration name="blocks" width={128} />
        <Text variant="secondary" color="muted" align="center">
          {t('onboarding.organisation.introduction')}
        </Text>
      </Stack>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('onboarding.organisation.name')}
        placeholder={t('onboarding.organisation.namePlaceholder')}
        autoComplete="organization"
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="displayName"
        label={t('onboarding.organisation.displayName')}
        autoComplete="name"
      />
      <FormSelectField
        control={control}
        name="countryCode"
        label={t('onboarding.organisation.country')}
        hint={t('onboarding.organisation.countryHint')}
        options={countryOptions}
      />
      <FormSelectField
        control={control}
        name="timezone"
        label={t('onboarding.organisation.timezone')}
        hint={t('onboarding.organisation.timezoneHint')}
        options={timeZoneOptions}
      />
    </FormScreen>
  );
}
