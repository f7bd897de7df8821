import { SIGN_IN_RESEND_INTERVAL_MS } from '@kinlatch/domain/schemas/auth';
import { SECOND_MS } from '@kinlatch/domain/time';
import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { TextLink } from '../../components/buttons/TextLink';
import { useToast } from '../../components/feedback/ToastProvider';
import { CodeInput, type CodeInputRef } from '../../components/inputs/CodeInput';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { actionApi } from '../../redux/action-endpoints';
import { isRetryable, toRequestError } from '../../services/firebase/request-error';
import { useTheme } from '../../themes/theme';
import type { ScreenProps } from '../../types/navigation';
import { ErrorBanner } from '../shared/ErrorBanner';
import { SignInHeading } from './SignInHeading';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const codeInput = useRef<CodeInputRef>(null);
  const [verifyCode, verification] = actionApi.useVerifyCodeMutation();
  const [requestCode, resend] = actionApi.useRequestCodeMutation();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = Math.ceil((sentAt + SIGN_IN_RESEND_INTERVAL_MS - now) / SECOND_MS);

  async function submitCode(code: string): Promise<void> {
    resend.reset();
    const { error } = await verifyCode({ email, code, language });
    if (error && !isRetryable(toRequestError(error))) {
      codeInput.current?.clear();
    }
  }

  async function resendCode(): Promise<void> {
    verification.reset();
    const { error } = await requestCode({ email, language });
    if (!error) {
      setSentAt(now);
      codeInput.current?.clear();
      showToast({ message: t('account.code.resent') });
    }
  }

  return (
    <Screen background="surface">
      <Stack gap={20}>
        <SignInHeading title={t('account.code.title')}>
          {t('account.code.sentTo')} <Text weight="semibold">{email}</Text>.{' '}
          {t('account.code.lifetime')}
        </SignInHeading>
        <CodeInput
          ref={codeInput}
          label={t('account.code.label')}
          allowsAutofill
          onFilled={submitCode}
        />
        <ErrorBanner
          error={verification.error && toRequestError(verification.error)}
          onRetry={() => submitCode(verification.originalArgs?.code ?? '')}
        />
        <ErrorBanner error={resend.error && toRequestError(resend.error)} onRetry={resendCode} />
        {verification.isLoading || resend.isLoading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <Row justify="space-between" isWrapping>
            {remainingSeconds > 0 ? (
              <Text variant="secondary" color="muted">
                {t('account.code.resendIn', { seconds: String(remainingSeconds).padStart(2, '0') })}
              </Text>
            ) : (
              <TextLink label={t('account.code.resend')} onPress={resendCode} />
            )}
            <TextLink label={t('account.code.changeEmail')} onPress={navigation.goBack} />
          </Row>
        )}
      </Stack>
    </Screen>
  );
}
