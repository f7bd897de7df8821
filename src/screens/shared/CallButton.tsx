import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { usePhoneLinks } from '../../hooks/usePhoneLinks';
import { useTranslation } from '../../i18n/use-translation';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const { startCall } = usePhoneLinks();
  return (
    <IconButton
      icon={Phone}
      variant="tinted"
      label={t('common.callPerson', { name })}
      onPress={() => startCall(phone)}
    />
  );
}
