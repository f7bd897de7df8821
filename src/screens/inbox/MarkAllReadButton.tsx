import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { markAllAsRead } from '../../services/notifications/read-marks';

export function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { orgId, userId } = useSession();
  const isOnline = useIsOnline();
  const reportResult = useResultFeedback();
  const [isRunning, setIsRunning] = useState(false);

  async function markInboxAsRead(): Promise<void> {
    setIsRunning(true);
    const result = await markAllAsRead(services, orgId, userId);
    setIsRunning(false);
    reportResult(result, t('inbox.markedAllRead'));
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
