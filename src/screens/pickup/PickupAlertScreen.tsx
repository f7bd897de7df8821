import { parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { useDocument } from '../../hooks/useFirestore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalAttendances } from '../../hooks/useLocalAttendances';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryView } from '../shared/QueryView';
import { ConnectBanner } from './ConnectBanner';
import { ParticipantHeading } from './ParticipantHeading';
import { PickupAlertSteps } from './PickupAlertSteps';
import { ReleaseSummary } from './ReleaseSummary';
import { usePickupSubject } from './usePickupSubject';
import { useVisitFormatter } from './useVisitFormatter';

/** Resolves a late, overdue or locked pickup. */
export function PickupAlertScreen({ navigation, route }: ScreenProps<'PickupAlert'>): ReactElement {
  const { attendanceId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const formatVisit = useVisitFormatter();
  const subjectQuery = usePickupSubject(parseAttendanceId(attendanceId).participantId);
  const localAttendance = useLocalAttendances().attendancesById[attendanceId];
  // The roster drops an attendance of an old event once it is released.
  const storedQuery = useDocument('attendances', localAttendance ? null : attendanceId);
  const attendanceQuery = { ...storedQuery, data: localAttendance ?? storedQuery.data };
  const isCheckedIn = localAttendance?.status === 'checked_in';

  return (
    <Screen
      title={t('pickup.alert.title')}
      footer={
        isCheckedIn
          ? isOnline && (
              <Row gap={10} isWrapping>
                <Button
                  isFlexible
                  variant="tinted"
                  icon={Keyboard}
                  label={t('pickup.pin.title')}
                  onPress={() => navigation.navigate('PinEntry', { attendanceId })}
                />
                <Button
                  isFlexible
                  icon={ScanLine}
                  label={t('pickup.alert.scan')}
                  onPress={() => navigation.navigate('Scanner')}
                />
              </Row>
            )
          : attendanceQuery.data && <Button label={t('common.done')} onPress={navigation.goBack} />
      }
    >
      {isCheckedIn && <ConnectBanner message={t('pickup.alert.offline')} />}
      <QueryView query={subjectQuery}>
        {subject => (
          <QueryView query={attendanceQuery}>
            {attendance => (
              <>
                <ParticipantHeading
                  participant={subject.participant}
                  subtitle={formatVisit(attendance)}
                />
                {isCheckedIn ? (
                  <PickupAlertSteps attendance={attendance} subject={subject} />
                ) : (
                  <ReleaseSummary
                    attendance={attendance}
                    firstName={subject.participant.firstName}
                  />
                )}
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
