import { MAX_OVERRIDE_REASON_LENGTH, overrideSchema } from '@kinlatch/domain/contracts/pickup';
import { parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import { isRestrictedName, listAuthorisedCollectors } from '@kinlatch/domain/rules/collectors';
import { StackActions, useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ConfirmationSlider } from '../../components/buttons/ConfirmationSlider';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField, NAME_INPUT_PROPS } from '../../components/forms/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import { isRetryable } from '../../services/firebase/request-error';
import { ErrorBanner } from '../shared/ErrorBanner';
import { AdministratorSection } from './AdministratorSection';
import { CollectorOptions } from './CollectorOptions';
import { ConnectBanner } from './ConnectBanner';
import { ContactSection } from './ContactSection';
import { ParticipantHeading } from './ParticipantHeading';
import { PendingRequestBanner } from './PendingRequestBanner';
import { ReleaseSummary } from './ReleaseSummary';
import { SubjectRestrictions } from './SubjectRestrictions';
import { useOverrideSubmission } from './useOverrideSubmission';
import type { PickupSubject } from './usePickupSubject';
import { useVisitFormatter } from './useVisitFormatter';

interface OverrideFormProps {
  attendanceId: string;
  subject: PickupSubject;
}

export function OverrideForm({ attendanceId, subject }: OverrideFormProps): ReactElement {
  const { participant, contacts } = subject;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const isOnline = useIsOnline();
  const today = useToday();
  const formatVisit = useVisitFormatter();
  const attendance = useLocalAttendances().attendancesById[attendanceId];
  const { submitOverride, requestId, isRunning, error } = useOverrideSubmission();
  const { control, handleSubmit, formState, setValue, watch } = useValidatedForm(
    overrideSchema.refine(
      ({ collectorName }) => !isRestrictedName(contacts, collectorName, today),
      {
        path: ['collectorName'],
        error: 'pickup.validation.restrictedName',
      },
    ),
    { ...parseAttendanceId(attendanceId), collectorName: '', reason: '' },
  );
  const { isDirty, isSubmitting } = formState;
  // The roster can show this form's own release before the response arrives.
  const isReleasedElsewhere = attendance?.status === 'checked_out' && !isSubmitting;
  const leaveScreen = useDiscardGuard(isDirty && !isReleasedElsewhere);
  const collectors = listAuthorisedCollectors(contacts, today);
  const name = participant.firstName;
  const canSubmit = isAdmin || isOnline;
  const hasCheckIn = attendance !== undefined && attendance.checkedInAt !== null;

  const submitForm = handleSubmit(async details => {
    const outcome = await submitOverride(details);
    if (outcome === 'failed' || !navigation.isFocused()) {
      return;
    }
    const { collectorName } = details;
    const action =
      outcome === 'requested'
        ? StackActions.replace('OverrideReview', { requestId })
        : StackActions.replace('PickupComplete', {
            outcome,
            collectorName,
            participants: [participant],
          });
    leaveScreen(() => navigation.dispatch(action));
  });

  if (isReleasedElsewhere) {
    return (
      <Screen title={t('pickup.override.title')} backIcon="close">
        <ParticipantHeading participant={participant} subtitle={formatVisit(attendance)} />
        <ReleaseSummary attendance={attendance} firstName={name} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('pickup.override.title')}
      backIcon="close"
      footer={
        canSubmit && (
          <>
            <ErrorBanner error={error} onRetry={submitForm} />
            {isAdmin ? (
              <ConfirmationSlider
                label={t('pickup.override.slide')}
                accessibilityLabel={t('pickup.override.signOff', { name })}
                onConfirm={submitForm}
              />
            ) : (
              <Button
                icon={Send}
                label={t('pickup.override.send')}
                isBusy={isRunning}
                onPress={submitForm}
              />
            )}
          </>
        )
      }
    >
      <ConnectBanner
        message={t(isAdmin ? 'pickup.override.offlineAdmin' : 'pickup.override.offlineVolunteer', {
          name,
        })}
      />
      <ParticipantHeading
        participant={participant}
        subtitle={hasCheckIn ? formatVisit(attendance) : t('pickup.search.absent')}
      />
      {!hasCheckIn && (
        <Banner tone="info" icon={CloudOff} message={t('pickup.override.noCheckIn', { name })} />
      )}
      {!isRunning && <PendingRequestBanner participantId={participant.id} />}
      <SubjectRestrictions {...subject} />
      {(!canSubmit || (error && isRetryable(error))) && <AdministratorSection {...subject} />}
      {canSubmit ? (
        <>
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="collectorName"
            label={t('pickup.override.collectorName')}
            hint={t('pickup.override.collectorHint')}
          />
          <FormTextField
            control={control}
            name="reason"
            label={t('pickup.override.reason')}
            hint={t('pickup.override.reasonHint', { name })}
            placeholder={t('pickup.override.reasonPlaceholder')}
            maxLength={MAX_OVERRIDE_REASON_LENGTH}
            multiline
          />
          <CollectorOptions
            collectors={collectors}
            selectedName={watch('collectorName')}
            onSelect={value =>
              setValue('collectorName', value, { shouldDirty: true, shouldValidate: true })
            }
          />
        </>
      ) : (
        <ContactSection title={t('pickup.contacts.collectors')} contacts={collectors} />
      )}
    </Screen>
  );
}
