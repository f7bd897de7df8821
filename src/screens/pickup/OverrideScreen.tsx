import { parseAttendanceId } from '@kinlatch/domain/entities/attendance';
import { isRestricted } from '@kinlatch/domain/rules/collectors';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { QueryScreen } from '../shared/QueryScreen';
import { OverrideForm } from './OverrideForm';
import { usePickupSubject } from './usePickupSubject';

export function OverrideScreen({ route }: ScreenProps<'Override'>): ReactElement {
  const { attendanceId } = route.params;
  const { t } = useTranslation();
  const { membership } = useSession();
  const today = useToday();
  const subjectQuery = usePickupSubject(parseAttendanceId(attendanceId).participantId);
  const title = t('pickup.override.title');

  return (
    <QueryScreen title={title} query={subjectQuery}>
      {subject =>
        // Checked on the phone too, because an offline override reaches the server after the participant has left.
        isRestricted(subject.contacts, { ...membership, name: membership.displayName }, today) ? (
          <Screen title={title}>
            <EmptyState
              illustration="shield"
              title={t('pickup.scanner.forbidden.title')}
              message={t('pickup.scanner.forbidden.message')}
            />
          </Screen>
        ) : (
          <OverrideForm key={attendanceId} attendanceId={attendanceId} subject={subject} />
        )
      }
    </QueryScreen>
  );
}
