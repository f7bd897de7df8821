import type { ReactElement } from 'react';
import { Screen, type ScreenFrameProps } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { useTranslation } from '../../i18n/use-translation';
import type { RequestError } from '../../services/firebase/request-error';
import { OfflineBanner } from './OfflineBanner';
import { SubmitButton } from './SubmitButton';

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
        <SubmitButton
          label={submitLabel ?? t('common.save')}
          request={request}
          onSubmit={onSubmit}
        />
      }
    >
      <OfflineBanner message={t('common.offline.form')} />
      <Stack gap={16}>{children}</Stack>
    </Screen>
  );
}
