import type { PickupContactList } from '@kinlatch/domain/entities/family';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useFamily } from '../../hooks/useFamily';
import { useTranslation } from '../../i18n/use-translation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { ContactPassList } from './ContactPassList';
import { IconNote } from './IconNote';
import { NoChildren } from './NoChildren';
import { PickupContactCard } from './PickupContactCard';
import { useOwnPickupContacts } from './usePickupContacts';

export function PickupContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const contactsQuery = useOwnPickupContacts();
  const hasContactPasses = Boolean(useFamily().data?.contactPasses.length);
  const childOptions = contactsQuery.data?.children ?? [];
  const addAction = {
    icon: Plus,
    label: t('family.contacts.add'),
    onPress: () =>
      navigate('PickupContactEdit', {
        childOptions,
        selectedChildIds: childOptions.map(({ id }) => id),
      }),
  };

  function renderContacts({ contacts }: PickupContactList): ReactElement {
    if (childOptions.length === 0) {
      return <NoChildren />;
    }
    if (contacts.length === 0) {
      return (
        <EmptyState
          illustration="shield"
          title={t('family.contacts.emptyTitle')}
          message={t('family.contacts.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <>
        <ContactPassList />
        {hasContactPasses && <SectionHeader title={t('family.contacts.all')} />}
        {contacts.map(contact => (
          <PickupContactCard
            key={[contact.id, ...contact.participantIds].join()}
            contact={contact}
            familyChildren={childOptions}
          />
        ))}
        <IconNote icon={ShieldCheck} text={t('family.contacts.explanation')} />
      </>
    );
  }

  return (
    <Screen
      title={t('family.contacts.title')}
      subtitle={t('family.contacts.subtitle')}
      headerRight={childOptions.length > 0 && <IconButton {...addAction} variant="primary" />}
    >
      {contactsQuery.data && <OfflineBanner />}
      <QueryView query={contactsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {renderContacts}
      </QueryView>
    </Screen>
  );
}
