import type { OrgAlert } from '@kinlatch/domain/entities/alert';
import { isCheckInConflict } from '@kinlatch/domain/entities/check-in-conflict';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from '../shared/ErrorBanner';

/** The screen follows the alert's listener, so neither action navigates. */
export function SyncConflictActions({ alert }: { alert: OrgAlert }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { haptics } = useServices();
  const { isAdmin } = useSession();
  const requestConfirmation = useConfirmation();
  const retryRequest = useAction('retrySyncConflict');
  const dismissRequest = useAction('dismissSyncConflict');
  const input = { alertId: alert.id };

  async function retryCheckIn(): Promise<void> {
    dismissRequest.reset();
    const result = await retryRequest.run(input);
    haptics.playFeedback(result.isSuccess ? 'success' : 'error');
  }

  async function dismissAlert(): Promise<void> {
    const subject = isCheckInConflict(alert) ? 'checkIn' : 'override';
    const isConfirmed = await requestConfirmation({
      title: t('checkIn.conflict.dismiss.title'),
      message: t(`checkIn.conflict.dismiss.${subject}`, { name: alert.participantName }),
      confirmLabel: t('checkIn.conflict.dismiss.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      retryRequest.reset();
      await dismissRequest.run(input);
    }
  }

  return (
    <>
      <ErrorBanner error={retryRequest.error ?? dismissRequest.error} />
      {isCheckInConflict(alert) && (
        <Button
          label={t('checkIn.conflict.retry', { time: formatTime(alert.queuedCheckIn.checkedInAt) })}
          isBusy={retryRequest.isRunning}
          onPress={retryCheckIn}
        />
      )}
      {isAdmin && (
        <Button
          variant="neutral"
          label={t('checkIn.conflict.dismiss.label')}
          isBusy={dismissRequest.isRunning}
          onPress={dismissAlert}
        />
      )}
    </>
  );
}
