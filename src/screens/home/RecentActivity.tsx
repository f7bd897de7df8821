import { listRecentActivity } from '@kinlatch/domain/rules/dashboard';
import { getStartOfDay } from '@kinlatch/domain/time';
import { type ReactElement, useMemo } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { AttendeeRow } from '../events/AttendeeRow';
import type { DashboardProps } from './dashboard-props';

const ROW_COUNT = 4;

export function RecentActivity({
  attendances,
  participantsById,
}: DashboardProps): ReactElement | null {
  const { t } = useTranslation();
  const since = getStartOfDay(useToday(), useSession().organisation.timezone);
  const recent = useMemo(
    () => listRecentActivity(attendances, { since, limit: ROW_COUNT }),
    [attendances, since],
  );
  if (recent.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.recentActivity')} />
      <ListGroup>
        {recent.map(attendance => {
          const participant = participantsById[attendance.participantId];
          return (
            participant && (
              <AttendeeRow key={attendance.id} attendance={attendance} participant={participant} />
            )
          );
        })}
      </ListGroup>
    </>
  );
}
