import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';

interface ConfirmArrivalButtonProps {
  attendanceId: string;
  name: string;
  isCompact?: boolean;
  /** Runs before the result is shown, whatever it is. */
  onAnswer?: () => void;
}

export function ConfirmArrivalButton({
  attendanceId,
  name,
  isCompact,
  onAnswer,
}: ConfirmArrivalButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const request = useAction('confirmArrival');
  const fullLabel = t('checkIn.child.confirmName', { name });

  async function confirmArrival(): Promise<void> {
    const result = await request.run({ attendanceId });
    onAnswer?.();
    haptics.playFeedback(result.isSuccess ? 'success' : 'error');
    showToast(
      result.isSuccess
        ? { message: t('checkIn.child.confirmed', { name }) }
        : { message: getErrorText(t, result.error), isError: true },
    );
  }

  return (
    <Button
      label={isCompact ? t('checkIn.child.confirm') : fullLabel}
      accessibilityLabel={fullLabel}
      isCompact={isCompact}
      isBusy={request.isRunning}
      onPress={confirmArrival}
    />
  );
}
