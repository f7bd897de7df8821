import { getFullName, type Participant } from '@kinlatch/domain/entities/participant';
import { listPossibleDuplicates } from '@kinlatch/domain/rules/participant-profile';
import { StackActions, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Banner } from '../../../components/feedback/Banner';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToday } from '../../../hooks/useNow';
import { useRoster } from '../../../hooks/useRoster';
import { useSession } from '../../../hooks/useSession';
import { useSuccessFeedback } from '../../../hooks/useSuccessFeedback';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useTranslation } from '../../../i18n/use-translation';
import { FormScreen } from '../../shared/FormScreen';
import { PhotoField } from '../../shared/PhotoField';
import { AllergyField } from './AllergyField';
import { DuplicateSheet } from './DuplicateSheet';
import { IdentityFields } from './IdentityFields';
import { InheritedContactsField } from './InheritedContactsField';
import { MedicalConflictSheet } from './MedicalConflictSheet';
import { MedicalFlagField } from './MedicalFlagField';
import { MedicalNotesField } from './MedicalNotesField';
import { NewContactsFields } from './NewContactsFields';
import { createFormSchema, getDefaultValues, type ParticipantValues } from './participant-form';
import { useParticipantSave } from './useParticipantSave';

interface ParticipantFormProps {
  /** Absent for a new participant. */
  participant?: Participant;
  /** The participant whose contacts a new participant inherits. */
  sibling?: Participant;
}

/** An administrator edits every field. A guardian edits the photo and the health details. */
export function ParticipantForm({ participant, sibling }: ParticipantFormProps): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const { isAdmin } = useSession();
  const { participants = [], contactsById } = useRoster().data ?? {};
  const reportSuccess = useSuccessFeedback();
  const today = useToday();
  const schema = useMemo(() => createFormSchema(today), [today]);
  // The form keeps its first default values, so a retry saves under the same id.
  const form = useValidatedForm(schema, getDefaultValues(participant, sibling));
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const { request, conflict, saveValues, resolveConflict, setStoredNotes } = useParticipantSave(
    form,
    participant,
  );
  const [duplicates, setDuplicates] = useState<Participant[]>([]);
  const confirmedDuplicateIds = useRef<string[]>([]);
  const siblingContacts = sibling && contactsById?.[sibling.id];

  function listUnconfirmedDuplicates(values: ParticipantValues): Participant[] {
    const storedDuplicates = participant ? listPossibleDuplicates(participants, participant) : [];
    return listPossibleDuplicates(participants, values).filter(
      match =>
        !storedDuplicates.includes(match) && !confirmedDuplicateIds.current.includes(match.id),
    );
  }

  const submitParticipant = form.handleSubmit(async values => {
    const matches = listUnconfirmedDuplicates(values);
    setDuplicates(matches);
    if (matches.length === 0 && (await saveValues(values))) {
      reportSuccess(t('participants.saved', { name: values.firstName }));
      const openProfile = (): void =>
        dispatch(StackActions.replace('ParticipantDetail', { participantId: values.id }));
      leaveScreen(participant ? undefined : openProfile);
    }
  });

  function confirmDuplicates(): void {
    confirmedDuplicateIds.current.push(...duplicates.map(({ id }) => id));
    void submitParticipant();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(participant ? 'participants.form.editTitle' : 'participants.form.createTitle')}
        subtitle={
          sibling
            ? t('participants.siblings.subtitle', { name: sibling.firstName })
            : participant && getFullName(participant)
        }
        request={request}
        onSubmit={submitParticipant}
      >
        <PhotoField
          control={form.control}
          name="photo"
          currentPhotoId={participant?.photoId ?? null}
        />
        {isAdmin && <IdentityFields isNew={!participant} />}
        <SectionHeader title={t('participants.form.health')} />
        <AllergyField />
        <MedicalFlagField />
        <MedicalNotesField onNotesLoaded={setStoredNotes} />
        {sibling && siblingContacts && (
          <InheritedContactsField
            siblingName={sibling.firstName}
            siblingContacts={siblingContacts}
          />
        )}
        {!participant && <NewContactsFields />}
        {!participant && !sibling && (
          <Banner tone="neutral" icon={Info} message={t('participants.form.contactsHint')} />
        )}
      </FormScreen>
      {duplicates.length > 0 && (
        <DuplicateSheet
          duplicates={duplicates}
          onConfirm={confirmDuplicates}
          onClose={() => setDuplicates([])}
        />
      )}
      {conflict && <MedicalConflictSheet conflict={conflict} onResolve={resolveConflict} />}
    </FormProvider>
  );
}
