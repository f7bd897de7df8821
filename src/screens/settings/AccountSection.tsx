import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useOwnMemberships } from '../../hooks/useMemberships';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../i18n/use-translation';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const signOut = useSignOut();
  const count = useOwnMemberships().data?.filter(({ status }) => status === 'invited').length;

  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={ArrowLeftRight} size={36} />}
          title={t('account.more.switchOrganisation')}
          badge={
            count ? { tone: 'info', label: t('account.more.invitations', { count }) } : undefined
          }
          onPress={() => navigate('OrgPicker')}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} size={36} />}
          title={t('settings.privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <ListRow
          leading={<IconTile icon={LogOut} tone="neutral" size={36} />}
          title={t('account.signOut.confirm')}
          hasChevron={false}
          onPress={signOut}
        />
        <ListRow
          leading={<IconTile icon={Trash} tone="danger" size={36} />}
          title={t('settings.deleteAccount.title')}
          titleColor="danger"
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
