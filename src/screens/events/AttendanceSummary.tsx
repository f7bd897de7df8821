import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { countAttendances, countExpected } from '@kinlatch/domain/rules/dashboard';
import { getEventStatus, isCheckInOpen } from '@kinlatch/domain/rules/event-schedule';
import { type ReactElement, useMemo } from 'react';
import { Card } from '../../components/lists/Card';
import { useNow } from '../../hooks/useNow';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import type { Attendee } from './AttendeeRow';
import { FinalCounts } from './FinalCounts';
import { LiveCounts } from './LiveCounts';
import { StationButtons } from './StationButtons';

interface AttendanceSummaryProps {
  event: OrgEvent;
  attendees: Attendee[];
}

export function AttendanceSummary({
  event,
  attendees,
}: AttendanceSummaryProps): ReactElement | null {
  const { settings } = useSession().organisation;
  const participants = useRoster().data?.participants;
  const now = useNow();
  const counts = useMemo(
    () =>
      countAttendances(
        attendees.map(({ attendance }) => attendance),
        event.id,
      ),
    [attendees, event.id],
  );
  const expectedCount = useMemo(
    () => countExpected(participants ?? [], event),
    [participants, event],
  );
  const status = getEventStatus(event, settings, now);
  const canCheckIn = isCheckInOpen(event, settings, now);

  if (status === 'cancelled' && attendees.length === 0) {
    return null;
  }
  return (
    <Card>
      {status === 'closed' ? (
        <FinalCounts {...counts} />
      ) : (
        <LiveCounts {...counts} expectedCount={expectedCount} />
      )}
      {(canCheckIn || counts.checkedInCount > 0) && (
        <StationButtons eventId={event.id} canCheckIn={canCheckIn} />
      )}
    </Card>
  );
}
