import { MAX_CONTACTS_PER_KIND } from '@kinlatch/domain/schemas/fields';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { IconTile } from '../../../components/media/IconTile';
import { useTranslation } from '../../../i18n/use-translation';
import { createContactDraft } from '../contacts/contact-draft';
import { ContactFields } from '../contacts/ContactFields';
import { GuardianFields } from '../contacts/GuardianFields';
import { ContactDraftCard } from './ContactDraftCard';
import { useParticipantForm } from './participant-form';

/** Each draft goes to the end of the calling order, after any contacts inherited from a sibling. */
const LAST_PRIORITY = MAX_CONTACTS_PER_KIND;

/** The guardians and emergency contacts that are saved together with a new participant. */
export function NewContactsFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useParticipantForm();
  const lists = {
    guardians: useFieldArray({ control, name: 'guardians' }),
    emergencyContacts: useFieldArray({ control, name: 'emergencyContacts' }),
  };
  const [firstGuardian] = useWatch({ control, name: 'guardians' });

  function addGuardian(): void {
    const draft = { ...createContactDraft(), isPrimary: false, email: null };
    // The keyboard would cover the choice of an existing member.
    lists.guardians.append(draft, { shouldFocus: false });
  }

  function addEmergencyContact(): void {
    const { append, fields } = lists.emergencyContacts;
    append(
      { ...createContactDraft(), priority: LAST_PRIORITY },
      { focusName: `emergencyContacts.${fields.length}.name` },
    );
  }

  function copyFirstGuardian(): void {
    const { name, phone, relation } = getValues('guardians.0');
    lists.emergencyContacts.append(
      { ...createContactDraft(), name, phone, relation, priority: LAST_PRIORITY },
      { shouldFocus: false },
    );
  }

  function removeDraft(listName: keyof typeof lists, index: number): void {
    const contactId = getValues(`${listName}.${index}.id`);
    // An earlier attempt whose response was lost may have stored the contact.
    setValue('excludedContactIds', [...getValues('excludedContactIds'), contactId]);
    lists[listName].remove(index);
  }

  return (
    <>
      <SectionHeader title={t('participants.guardians.title')} />
      {lists.guardians.fields.map(({ id }, index) => (
        <ContactDraftCard
          key={id}
          title={t('participants.guardians.draftTitle', { position: index + 1 })}
          onRemove={() => removeDraft('guardians', index)}
        >
          <GuardianFields path={`guardians.${index}`} />
        </ContactDraftCard>
      ))}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Plus} />}
          title={t('participants.guardians.add')}
          subtitle={t('participants.guardians.addHint')}
          hasChevron={false}
          isDisabled={lists.guardians.fields.length >= MAX_CONTACTS_PER_KIND}
          onPress={addGuardian}
        />
      </ListGroup>

      <SectionHeader title={t('participants.emergency.title')} />
      {lists.emergencyContacts.fields.map(({ id }, index) => (
        <ContactDraftCard
          key={id}
          title={t('participants.emergency.draftTitle', { position: index + 1 })}
          onRemove={() => removeDraft('emergencyContacts', index)}
        >
          <ContactFields kind="emergency" path={`emergencyContacts.${index}`} />
        </ContactDraftCard>
      ))}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Plus} />}
          title={t('participants.emergency.add')}
          subtitle={t('participants.emergency.addHint')}
          hasChevron={false}
          isDisabled={lists.emergencyContacts.fields.length >= MAX_CONTACTS_PER_KIND}
          onPress={addEmergencyContact}
        />
        {firstGuardian?.name && lists.emergencyContacts.fields.length === 0 ? (
          <ListRow
            leading={<IconTile icon={Copy} tone="neutral" />}
            title={t('participants.emergency.useGuardian', { name: firstGuardian.name })}
            subtitle={t('participants.emergency.useGuardianHint')}
            hasChevron={false}
            onPress={copyFirstGuardian}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
