import { getNotificationText } from '@kinlatch/domain/entities/notification';
import { HOUR_MS } from '@kinlatch/domain/time';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useInbox } from '../../hooks/useInbox';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/use-translation';
import { markAsRead } from '../../services/notifications/read-marks';

/** The newest urgent message from staff, for an hour or until it is read. It needs no notification permission. */
export function UrgentMessageBanner(): ReactElement | null {
  const { t, language } = useTranslation();
  const services = useServices();
  const now = useNow();
  const notification = useInbox().data?.find(
    ({ isUrgent, sender, readAt, sentAt }) =>
      isUrgent && sender !== null && readAt === null && now - sentAt < HOUR_MS,
  );
  if (!notification) {
    return null;
  }
  const { title, body } = getNotificationText(notification, language);
  const dismissAction = {
    label: t('common.dismiss'),
    onPress: () => markAsRead(services, notification.orgId, notification.id),
  };
  return (
    <Banner tone="danger" icon={BellRing} title={title} message={body} actions={[dismissAction]} />
  );
}
