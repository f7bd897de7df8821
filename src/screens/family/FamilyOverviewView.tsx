import type { FamilyOverview } from '@kinlatch/domain/contracts/family';
import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { NotificationPermissionBanner } from '../inbox/NotificationPermissionBanner';
import { ChildList } from './ChildList';
import { ComingUp } from './ComingUp';
import { ContactPassList } from './ContactPassList';
import { LocationCard } from './LocationCard';
import { PassCard } from './PassCard';
import { QrCard } from './QrCard';

export function FamilyOverviewView({ family }: { family: FamilyOverview }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { orgId, userId, membership } = useSession();
  const { passes } = family;
  const ownChildren = family.children.filter(({ isGuardian }) => isGuardian);
  const isParent = ownChildren.length > 0;
  const hasPass = passes.length > 0;

  return (
    <>
      {passes.map(pass => (
        <PassCard key={pass.id} pass={pass} showsEventName={passes.length > 1} />
      ))}
      {!hasPass && isParent && (
        <QrCard
          payload={{ kind: 'family', orgId, guardianUserId: userId }}
          caption={t('family.code.title')}
          headline={t('family.code.cardTitle')}
          hint={t('family.code.cardHint')}
          onPress={() => navigate('Pass')}
        />
      )}
      {!hasPass && !isParent && family.children.some(({ visits }) => visits.length === 0) && (
        <Banner
          tone="primary"
          icon={QrCodeIcon}
          title={t('family.pass.noneTitle')}
          message={t('family.pass.noneMessage')}
        />
      )}
      <NotificationPermissionBanner />
      <ChildList familyChildren={family.children} />
      {isParent && (
        <>
          <ContactPassList />
          <LocationCard />
          <ComingUp ownChildren={ownChildren} />
          <ListGroup>
            {hasPass && (
              <ListRow
                leading={<IconTile icon={QrCodeIcon} />}
                title={t('family.code.title')}
                subtitle={t('family.code.rowHint')}
                onPress={() => navigate('Pass', { showsCheckInCode: true })}
              />
            )}
            {membership.role !== 'parent' && (
              <ListRow
                leading={<IconTile icon={Contact} />}
                title={t('family.contacts.title')}
                subtitle={t('family.contacts.subtitle')}
                onPress={() => navigate('PickupContacts')}
              />
            )}
          </ListGroup>
        </>
      )}
    </>
  );
}
