import {
  MAX_FIRST_VISIT_CHILDREN,
  type RegistrationMatch,
} from '@kinlatch/domain/contracts/attendance';
import { getAttendanceId } from '@kinlatch/domain/entities/attendance';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../shared/FormScreen';
import { buildChildValues, createFirstVisitSchema } from './first-visit-form';
import { ReferralSheet } from './ReferralSheet';
import { VisitingChildFields } from './VisitingChildFields';
import { VisitingGuardianFields } from './VisitingGuardianFields';

export function FirstVisitScreen({ route, navigation }: ScreenProps<'FirstVisit'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { haptics } = useServices();
  const showToast = useToast();
  const today = useToday();
  const request = useAction('registerFamily');
  const [isGuardianEmergencyContact, setIsGuardianEmergencyContact] = useState(true);
  const schema = useMemo(
    () => createFirstVisitSchema(today, { isGuardianEmergencyContact }),
    [today, isGuardianEmergencyContact],
  );
  const { control, handleSubmit, formState, getValues } = useValidatedForm(schema, {
    eventId,
    guardian: {
      name: '',
      phone: '',
      relation: t('checkIn.firstVisit.defaultRelation'),
      email: null,
    },
    emergencyContact: { name: '', phone: '', relation: '' },
    children: [buildChildValues('')],
  });
  const children = useFieldArray({ control, name: 'children' });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const isReferred = request.error?.reasonCode === 'needs_administrator';

  const submitFamily = handleSubmit(async values => {
    const result = await request.run(values);
    haptics.playFeedback(result.isSuccess ? 'success' : 'error');
    if (!result.isSuccess) {
      return;
    }
    const firstNames = values.children.map(({ firstName }) => firstName);
    const subject = { names: formatList(firstNames), count: firstNames.length };
    const checkIn = result.output.results.find(({ status }) => status === 'checked_in');
    if (checkIn && eventId !== null) {
      showToast({ message: t('checkIn.result.checkedIn', subject) });
      const attendanceId = getAttendanceId(eventId, checkIn.participantId);
      leaveScreen(() => navigation.replace('DeskPass', { attendanceId }));
    } else {
      showToast({ message: t('checkIn.firstVisit.added', subject), isError: eventId !== null });
      leaveScreen();
    }
  });

  return (
    <FormScreen
      title={t('checkIn.firstVisit.title')}
      request={isReferred ? { ...request, error: undefined } : request}
      submitLabel={t(
        eventId === null ? 'checkIn.firstVisit.submit' : 'checkIn.firstVisit.submitAndCheckIn',
      )}
      onSubmit={submitFamily}
    >
      <VisitingGuardianFields
        control={control}
        isEmergencyContact={isGuardianEmergencyContact}
        onEmergencyContactChange={setIsGuardianEmergencyContact}
      />
      {children.fields.map(({ id }, index) => (
        <VisitingChildFields
          key={id}
          control={control}
          index={index}
          onRemove={children.fields.length > 1 ? () => children.remove(index) : undefined}
        />
      ))}
      {children.fields.length < MAX_FIRST_VISIT_CHILDREN && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t('checkIn.firstVisit.addChild')}
          onPress={() => children.append(buildChildValues(getValues('children.0.lastName')))}
        />
      )}
      {isReferred && (
        <ReferralSheet
          match={request.error?.match as RegistrationMatch | undefined}
          onClose={request.reset}
        />
      )}
    </FormScreen>
  );
}
