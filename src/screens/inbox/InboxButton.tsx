import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { useTranslation } from '../../i18n/use-translation';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('common.tabs.inboxUnread', { count }) : t('common.tabs.inbox')}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
