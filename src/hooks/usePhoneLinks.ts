import { useToast } from '../components/feedback/ToastProvider';
import { useTranslation } from '../i18n/use-translation';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

export interface PhoneLinks {
  startCall: (phone: string) => void;
  composeText: (phone: string, body: string) => void;
}

/** On a device that cannot call or text, such as a tablet, the number is shown instead. */
export function usePhoneLinks(): PhoneLinks {
  const { links } = useServices();
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const showToast = useToast();

  function openPhoneUrl(url: string, phone: string): void {
    links.openUrl(url).catch(() =>
      showToast({
        message: t('common.cannotCall', { phone: formatPhone(phone) }),
        isError: true,
      }),
    );
  }

  return {
    startCall: phone => openPhoneUrl(`tel:${phone}`, phone),
    // `?&` is the separator that both Android and iOS accept.
    composeText: (phone, body) =>
      openPhoneUrl(`sms:${phone}?&body=${encodeURIComponent(body)}`, phone),
  };
}
