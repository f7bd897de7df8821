import type { Guardianship } from '@kinlatch/domain/entities/contacts';
import { hasJoined } from '@kinlatch/domain/rules/participant-contacts';
import { guardianSchema } from '@kinlatch/domain/schemas/participants';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { z } from 'zod';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSuccessFeedback } from '../../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useTranslation } from '../../../i18n/use-translation';
import { FormScreen } from '../../shared/FormScreen';
import { PersonAvatar } from '../../shared/PersonAvatar';
import { createContactDraft } from './contact-draft';
import { ContactFields } from './ContactFields';
import { GuardianFields } from './GuardianFields';
import { RemoveContactButton } from './RemoveContactButton';

const formSchema = z.object({ contact: guardianSchema });

const MEMBER_STATUS_KEYS = {
  invited: 'members.detail.pendingTitle',
  active: 'participants.guardians.joined',
  suspended: 'members.detail.suspendedTitle',
} as const;

interface GuardianFormProps {
  participantId: string;
  participantName: string;
  /** Undefined adds a guardian. */
  guardian: Guardianship | undefined;
  isOnlyGuardian: boolean;
}

export function GuardianForm({
  participantId,
  participantName,
  guardian,
  isOnlyGuardian,
}: GuardianFormProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const reportSuccess = useSuccessFeedback();
  const saveGuardian = useAction('saveGuardian');
  const form = useValidatedForm(formSchema, {
    contact: guardian ?? { ...createContactDraft(), isPrimary: isOnlyGuardian, email: null },
  });
  const userId = guardian?.userId ?? null;
  const primaryField = useController({ control: form.control, name: 'contact.isPrimary' }).field;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  // Withdrawing the invitation removes the email. Saving the old one would invite it again.
  const storedEmail = guardian?.email ?? null;
  const { resetField } = form;
  useEffect(
    () => resetField('contact.email', { defaultValue: storedEmail }),
    [resetField, storedEmail],
  );

  const submitGuardian = form.handleSubmit(async ({ contact }) => {
    if ((await saveGuardian.run({ ...contact, participantId })).isSuccess) {
      reportSuccess(t('participants.saved', { name: contact.name }));
      leaveScreen();
    }
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(guardian ? 'participants.guardians.edit' : 'participants.guardians.add')}
        subtitle={participantName}
        request={saveGuardian}
        onSubmit={submitGuardian}
      >
        {guardian && userId !== null && (
          <ListGroup>
            <ListRow
              leading={<PersonAvatar name={guardian.name} photoId={guardian.photoId} />}
              title={t(MEMBER_STATUS_KEYS[guardian.memberStatus ?? 'invited'])}
              subtitle={guardian.email ?? undefined}
              onPress={() => navigate('MemberDetail', { userId })}
            />
          </ListGroup>
        )}
        {guardian && hasJoined(guardian) ? (
          <ContactFields kind="guardians" path="contact" />
        ) : (
          <GuardianFields path="contact" />
        )}
        {!isOnlyGuardian && (
          <ListGroup>
            <SwitchRow
              title={t('participants.guardians.primary')}
              subtitle={t('participants.guardians.primaryHint')}
              isOn={primaryField.value}
              onChange={primaryField.onChange}
            />
          </ListGroup>
        )}
        {guardian && (
          <RemoveContactButton
            kind="guardians"
            participantId={participantId}
            contact={guardian}
            isLast={isOnlyGuardian}
            onRemoved={leaveScreen}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
