import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import { isRetryable, type RequestError } from '../../services/firebase/request-error';

interface ErrorBannerProps {
  error: RequestError | undefined;
  /** Offered only when trying again can help. */
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const message = error && getErrorText(t, error);
  useAnnouncement(message);
  if (!error) {
    return null;
  }
  const actions =
    onRetry && isRetryable(error) ? [{ label: t('common.retry'), onPress: onRetry }] : [];
  return <Banner tone="danger" icon={CircleAlert} message={message} actions={actions} />;
}
