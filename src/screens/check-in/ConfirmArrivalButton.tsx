import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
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
  const reportResult = useResultFeedback();
  const request = useAction('confirmArrival');
  const fullLabel = t('checkIn.child.confirmName', { name });

  async function confirmArrival(): Promise<void> {
    const result = await request.run({ attendanceId });
    onAnswer?.();
    reportResult(result, t('checkIn.child.confirmed', { name }));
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
