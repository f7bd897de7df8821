import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Screen, type ScreenFrameProps } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { useTranslation } from '../../i18n/use-translation';
import type { RequestError } from '../../services/firebase/request-error';
import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';

interface FormScreenProps extends Omit<ScreenFrameProps, 'footer' | 'layout'> {
  /** The action that `onSubmit` runs. */
  request: { isRunning: boolean; error: RequestError | undefined };
  onSubmit: () => void;
  submitLabel?: string;
}

/** A screen of fields, with its submit button and retry banner above the keyboard. */
export function FormScreen({
  request,
  onSubmit,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <ErrorBanner error={request.error} onRetry={onSubmit} />
          <Button
            label={submitLabel ?? t('common.save')}
            isBusy={request.isRunning}
            onPress={onSubmit}
          />
        </>
      }
    >
      <OfflineBanner message={t('common.offline.form')} />
      <Stack gap={16}>{children}</Stack>
    </Screen>
  );
}
