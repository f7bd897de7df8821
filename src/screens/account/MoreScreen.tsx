import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Baby from 'lucide-react-native/icons/baby';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useIsCollector } from '../../hooks/useFamily';
import { useOwnMemberships } from '../../hooks/useMemberships';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { OrganisationLogo } from '../shared/OrganisationLogo';

function MenuRow({ icon, ...row }: ListRowProps & { icon: LucideIcon }): ReactElement {
  return <ListRow {...row} leading={<IconTile icon={icon} size={36} />} />;
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { organisation, membership, isAdmin } = useSession();
  const hasChildren = useIsCollector();
  const invitationCount =
    useOwnMemberships().data?.filter(({ status }) => status === 'invited').length ?? 0;

  return (
    <Screen title={t('common.tabs.more')}>
      <ListGroup>
        <ListRow
          leading={<OrganisationLogo organisation={organisation} size={56} />}
          title={organisation.name}
          subtitle={joinDetails(membership.displayName, t(`common.roles.${membership.role}`))}
        />
      </ListGroup>
      <ListGroup>
        <MenuRow
          icon={CalendarDays}
          title={t('account.more.events')}
          onPress={() => navigate('Events')}
        />
        {isAdmin && (
          <MenuRow
            icon={HeartHandshake}
            title={t('account.more.volunteers')}
            onPress={() => navigate('Volunteers')}
          />
        )}
        <MenuRow
          icon={Hand}
          title={t('account.more.myDuties')}
          onPress={() => navigate('MyDuties')}
        />
        {hasChildren && (
          <MenuRow
            icon={Baby}
            title={t('account.more.myChildren')}
            onPress={() => navigate('MyChildren')}
          />
        )}
      </ListGroup>
      {isAdmin && (
        <ListGroup>
          <MenuRow
            icon={Shapes}
            title={t('account.more.groups')}
            onPress={() => navigate('Groups')}
          />
          <MenuRow
            icon={UserCog}
            title={t('account.more.members')}
            onPress={() => navigate('Members')}
          />
          <MenuRow
            icon={ChartColumn}
            title={t('account.more.reports')}
            onPress={() => navigate('Reports')}
          />
          <MenuRow
            icon={ScrollText}
            title={t('account.more.auditLog')}
            onPress={() => navigate('AuditLog')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <MenuRow
          icon={Settings}
          title={t('common.tabs.settings')}
          onPress={() => navigate('Settings')}
        />
        <MenuRow
          icon={ArrowLeftRight}
          title={t('account.more.switchOrganisation')}
          badge={
            invitationCount > 0
              ? { tone: 'info', label: t('account.more.invitations', { count: invitationCount }) }
              : undefined
          }
          onPress={() => navigate('OrgPicker')}
        />
      </ListGroup>
    </Screen>
  );
}
