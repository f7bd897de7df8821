import type { EmergencyContact } from '@kinlatch/domain/entities/contacts';
import { emergencyContactSchema } from '@kinlatch/domain/schemas/participants';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { FormSelectField } from '../../../components/forms/FormSelectField';
import { Text } from '../../../components/text/Text';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSuccessFeedback } from '../../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useTranslation } from '../../../i18n/use-translation';
import { FormScreen } from '../../shared/FormScreen';
import { createContactDraft } from './contact-draft';
import { ContactFields } from './ContactFields';
import { RemoveContactButton } from './RemoveContactButton';

const formSchema = z.object({ contact: emergencyContactSchema });

interface EmergencyContactFormProps {
  participantId: string;
  participantName: string;
  /** Undefined adds a contact. */
  contact: EmergencyContact | undefined;
  /** The names of the participant's other emergency contacts, in priority order. */
  otherNames: string[];
}

export function EmergencyContactForm({
  participantId,
  participantName,
  contact,
  otherNames,
}: EmergencyContactFormProps): ReactElement {
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const saveContact = useAction('saveEmergencyContact');
  const form = useValidatedForm(formSchema, {
    contact: contact ?? { ...createContactDraft(), priority: otherNames.length + 1 },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const priorityLabels = [
    t('participants.emergency.callFirst'),
    ...otherNames.map(name => t('participants.emergency.callAfter', { name })),
  ];

  const submitContact = form.handleSubmit(async values => {
    if ((await saveContact.run({ ...values.contact, participantId })).isSuccess) {
      reportSuccess(t('participants.saved', { name: values.contact.name }));
      leaveScreen();
    }
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(contact ? 'participants.emergency.edit' : 'participants.emergency.add')}
        subtitle={participantName}
        request={saveContact}
        onSubmit={submitContact}
      >
        <Text variant="secondary" color="muted">
          {t('participants.emergency.explanation')}
        </Text>
        <ContactFields kind="emergency" path="contact" />
        {otherNames.length > 0 && (
          <FormSelectField
            control={form.control}
            name="contact.priority"
            label={t('participants.emergency.priority')}
            options={priorityLabels.map((label, index) => ({ value: index + 1, label }))}
          />
        )}
        {contact && (
          <RemoveContactButton
            kind="emergency"
            participantId={participantId}
            contact={contact}
            isLast={otherNames.length === 0}
            onRemoved={leaveScreen}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
