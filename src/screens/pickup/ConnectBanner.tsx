import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../i18n/use-translation';

/** Shown only while offline. `message` gives the next step. */
export function ConnectBanner({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner
      tone="info"
      icon={WifiOff}
      title={t('pickup.scanner.offline.title')}
      message={message}
    />
  );
}
