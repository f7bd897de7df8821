import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { useToast } from '../../components/feedback/ToastProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import { markAllAsRead } from '../../services/notifications/read-marks';

export function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { orgId, userId } = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);

  async function markInboxAsRead(): Promise<void> {
    setIsRunning(true);
    const result = await markAllAsRead(services, orgId, userId);
    setIsRunning(false);
    showToast(
      result.isSuccess
        ? { message: t('inbox.markedAllRead') }
        : { message: getErrorText(t, result.error), isError: true },
    );
  }

  return (
    <IconButton
      icon={CheckCheck}
      label={t('inbox.markAllRead')}
      isDisabled={isRunning || !isOnline}
      onPress={markInboxAsRead}
    />
  );
}
