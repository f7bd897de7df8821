import { requestCodeSchema } from '@kinlatch/domain/schemas/auth';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../components/forms/FormTextField';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { actionApi } from '../../redux/action-endpoints';
import { toRequestError } from '../../services/firebase/request-error';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../shared/FormScreen';
import { SignInHeading } from './SignInHeading';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t, language } = useTranslation();
  const { control, handleSubmit } = useValidatedForm(requestCodeSchema, { email: '' });
  const [requestCode, { isLoading, error }] = actionApi.useRequestCodeMutation();

  const submitEmail = handleSubmit(async ({ email }) => {
    const result = await requestCode({ email, language });
    if (!result.error) {
      navigation.navigate('SignInCode', { email });
    }
  });
  // After a timeout or a rate limit, an earlier code may well be in the inbox.
  const enterExistingCode = handleSubmit(({ email }) =>
    navigation.navigate('SignInCode', { email }),
  );

  return (
    <FormScreen
      background="surface"
      request={{ isRunning: isLoading, error: error && toRequestError(error) }}
      submitLabel={t('account.signIn.submit')}
      onSubmit={submitEmail}
    >
      <SignInHeading title={t('account.signIn.title')}>{t('account.signIn.message')}</SignInHeading>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('common.fields.email')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      {error && (
        <Button
          variant="plain"
          isCompact
          label={t('account.signIn.haveCode')}
          onPress={enterExistingCode}
        />
      )}
    </FormScreen>
  );
}
