import type { PickupContactSummary } from '@kinlatch/domain/entities/family';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { PickupContactRow } from './PickupContactRow';
import { usePickupContacts } from './usePickupContacts';

/** One participant's pickup contacts. Guardians and administrators edit them, and volunteers read them. */
export function PickupContactsSection({ participantId }: { participantId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { canEdit, ...contactsQuery } = usePickupContacts(participantId);
  const childOptions = contactsQuery.data?.children ?? [];
  const isEditable = canEdit && childOptions.some(({ id }) => id === participantId);
  const contacts = (contactsQuery.data?.contacts ?? []).filter(({ participantIds }) =>
    participantIds.includes(participantId),
  );

  function openForm(contact?: PickupContactSummary): void {
    const selectedChildIds = contact?.participantIds ?? [participantId];
    navigate('PickupContactEdit', { contact, childOptions, selectedChildIds });
  }

  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('family.contacts.add'),
    onPress: openForm,
  };

  return (
    <>
      <SectionHeader
        title={t('family.contacts.title')}
        action={isEditable ? addAction : undefined}
      />
      <QueryView query={contactsQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {() => (
          <ListGroup>
            {contacts.map(contact => (
              <PickupContactRow
                key={contact.id}
                contact={contact}
                onPress={isEditable ? () => openForm(contact) : undefined}
              />
            ))}
            {contacts.length === 0 && (
              <ListRow
                leading={<IconTile icon={ShieldCheck} tone="neutral" />}
                title={t('family.contacts.emptyTitle')}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
