import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import { isRetryable, type RequestError } from '../../services/firebase/request-error';
import { ErrorBanner } from '../shared/ErrorBanner';

interface DeskPassRefusalProps {
  attendanceId: string;
  error: RequestError;
  onRetry: () => void;
}

/** Why no pass is shown. An administrator can make a new one once the display window has ended. */
export function DeskPassRefusal({
  attendanceId,
  error,
  onRetry,
}: DeskPassRefusalProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const requestConfirmation = useConfirmation();
  const regeneration = useAction('regeneratePickupCodes');
  const isClosed = error.reasonCode === 'desk_pass_closed';
  const canRenew = isClosed && isAdmin;

  async function renewPass(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('family.desk.renewTitle'),
      message: t('family.desk.renewMessage'),
      confirmLabel: t('family.desk.renewConfirm'),
    });
    if (isConfirmed && (await regeneration.run({ attendanceId, isAtDesk: true })).isSuccess) {
      onRetry();
    }
  }

  return (
    <>
      <EmptyState
        illustration={isRetryable(error) ? 'cloud' : 'shield'}
        title={t(isClosed ? 'family.desk.closedTitle' : 'family.desk.unavailableTitle')}
        message={canRenew ? t('family.desk.closedForAdmin') : getErrorText(t, error)}
      />
      <ErrorBanner error={regeneration.error} />
      {canRenew && (
        <Button
          icon={RefreshCw}
          label={t('family.desk.renew')}
          isBusy={regeneration.isRunning}
          onPress={renewPass}
        />
      )}
      {isRetryable(error) && <Button label={t('common.retry')} onPress={onRetry} />}
    </>
  );
}
