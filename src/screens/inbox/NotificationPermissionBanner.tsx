import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../i18n/use-translation';

/** Explains the permission before the system prompt. `showsDenial` also explains the fallback after a refusal. */
export function NotificationPermissionBanner({
  showsDenial = false,
}: {
  showsDenial?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission('notifications');

  if (status === 'undetermined') {
    return (
      <Banner
        tone="primary"
        icon={BellRing}
        title={t('inbox.permission.title')}
        message={t('inbox.permission.message')}
        actions={[{ label: t('inbox.permission.allow'), onPress: requestPermission }]}
      />
    );
  }
  return status === 'denied' && showsDenial ? (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('inbox.permission.deniedTitle')}
      message={t('inbox.permission.deniedMessage')}
      actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
    />
  ) : null;
}
