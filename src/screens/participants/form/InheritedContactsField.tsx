import type { ParticipantContacts } from '@kinlatch/domain/entities/contacts';
import { getInheritedContacts } from '@kinlatch/domain/rules/participant-contacts';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '../../../components/feedback/Banner';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../i18n/use-translation';
import { toggleItem } from '../../../utils/toggle-item';
import { PersonAvatar } from '../../shared/PersonAvatar';
import { useParticipantForm } from './participant-form';

const CONTACT_LISTS = ['guardians', 'emergencyContacts', 'pickupContacts'] as const;

interface InheritedContactsFieldProps {
  siblingName: string;
  siblingContacts: ParticipantContacts;
}

/** The sibling's contacts, each of which the user can leave out. Restrictions always carry over. */
export function InheritedContactsField({
  siblingName,
  siblingContacts,
}: InheritedContactsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useParticipantForm();
  const { field } = useController({ control, name: 'excludedContactIds' });
  const inherited = getInheritedContacts(siblingContacts, useToday());

  return (
    <>
      <SectionHeader title={t('participants.siblings.inherited', { name: siblingName })} />
      <ListGroup>
        {CONTACT_LISTS.flatMap(listName =>
          inherited[listName].map(contact => (
            <ListRow
              key={`${listName}/${contact.id}`}
              leading={
                <PersonAvatar
                  name={contact.name}
                  photoId={'photoId' in contact ? contact.photoId : null}
                />
              }
              title={contact.name}
              subtitle={t(`participants.contacts.${listName}`)}
              selection={{ role: 'checkbox', isSelected: !field.value.includes(contact.id) }}
              onPress={() => field.onChange(toggleItem(field.value, contact.id))}
            />
          )),
        )}
      </ListGroup>
      {inherited.restrictions.length > 0 && (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          message={t('participants.siblings.restrictions', {
            name: siblingName,
            count: inherited.restrictions.length,
          })}
        />
      )}
    </>
  );
}
