import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getEventStatus } from '@kinlatch/domain/rules/event-schedule';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { IconTile } from '../../components/media/IconTile';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { RADII } from '../../themes/tokens';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { AttendanceSummary } from './AttendanceSummary';
import { AttendeeRow } from './AttendeeRow';
import { CancelEventSheet } from './CancelEventSheet';
import { EventDutiesRow } from './EventDutiesRow';
import { EventFacts } from './EventFacts';
import { EventHeading } from './EventHeading';
import { useAttendees } from './useAttendees';

const SECTION_TITLE_KEYS = {
  checked_in: 'events.counts.checkedIn',
  checked_out: 'events.counts.pickedUp',
  no_show: 'events.counts.absent',
} as const;

/** An event as staff see it: its counts, its details and everyone on its register. */
export function StaffEventView({ event }: { event: OrgEvent }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { organisation, isAdmin } = useSession();
  const attendeesQuery = useAttendees(event);
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const now = useNow();
  const status = getEventStatus(event, organisation.settings, now);
  const canEdit = isAdmin && status !== 'cancelled';
  // Cancelling removes a session from the reports, so an ended event qualifies only if nobody came.
  const canCancel =
    canEdit &&
    (now <= event.endsAt ||
      attendeesQuery.data?.every(({ attendance }) => attendance.status === 'no_show'));
  const hasRoomList =
    status === 'open' ||
    attendeesQuery.data?.some(({ attendance }) => attendance.status === 'checked_in');
  const params = { eventId: event.id };

  const header = (
    <>
      <EventHeading event={event} />
      <QueryView
        query={attendeesQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={107} radius={RADII.card} />
          </Skeleton>
        }
      >
        {attendees => (
          <>
            <OfflineBanner />
            <AttendanceSummary event={event} attendees={attendees} />
          </>
        )}
      </QueryView>
      <EventFacts event={event} />
      <ListGroup>
        {hasRoomList && (
          <ListRow
            leading={<IconTile icon={ListChecks} size={40} />}
            title={t('events.roomList')}
            onPress={() => navigate('RoomList', params)}
          />
        )}
        {status !== 'cancelled' && <EventDutiesRow eventId={event.id} />}
        {canCancel && (
          <ListRow
            leading={<IconTile icon={CalendarX} tone="danger" size={40} />}
            title={t('events.cancel.open')}
            titleColor="danger"
            hasChevron={false}
            onPress={() => setIsCancelSheetOpen(true)}
          />
        )}
      </ListGroup>
    </>
  );

  return (
    <Screen
      layout="fixed"
      headerRight={
        canEdit && (
          <IconButton
            icon={Pencil}
            label={t('events.edit')}
            onPress={() => navigate('EventEdit', params)}
          />
        )
      }
    >
      <VirtualList
        header={header}
        items={attendeesQuery.data ?? []}
        getSectionTitle={({ attendance }) => t(SECTION_TITLE_KEYS[attendance.status])}
        renderItem={attendee => <AttendeeRow {...attendee} />}
      />
      {isCancelSheetOpen && (
        <CancelEventSheet event={event} onClose={() => setIsCancelSheetOpen(false)} />
      )}
    </Screen>
  );
}
