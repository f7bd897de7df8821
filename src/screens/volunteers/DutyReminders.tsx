import type { DutyEventFields } from '@kinlatch/domain/entities/volunteers';
import { groupDutiesByEvent, isDutyExpected } from '@kinlatch/domain/rules/duties';
import { getCalendarDate } from '@kinlatch/domain/time';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hand from 'lucide-react-native/icons/hand';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement } from 'react';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow, useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useUpcomingDuties } from '../../hooks/useUpcomingDuties';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { QueryView } from '../shared/QueryView';
import { useOpenDuties } from './duty-queries';
import { DutyStatusButton } from './DutyStatusButton';

const LOOKAHEAD_DAYS = 7;
const MAX_OWN_DUTIES = 3;
const MAX_UNFILLED_EVENTS = 2;

/** The user's next duties and, for an administrator, this week's events that have open duties. */
export const DutyReminders = memo(function DutyReminders(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatInstant, formatTime } = useFormatters();
  const { userId, isAdmin, organisation } = useSession();
  const now = useNow();
  const today = useToday();
  const isOnline = useIsOnline();
  const query = useUpcomingDuties(userId);
  const openDuties = useOpenDuties(isAdmin ? LOOKAHEAD_DAYS : null).data ?? [];
  const unfilledEvents = groupDutiesByEvent(openDuties).slice(0, MAX_UNFILLED_EVENTS);
  const ownDuties = (query.data ?? [])
    .filter(duty => isDutyExpected(duty, now))
    .slice(0, MAX_OWN_DUTIES);

  function describeEvent({ eventName, eventStartsAt }: DutyEventFields): string {
    const isToday = getCalendarDate(eventStartsAt, organisation.timezone) === today;
    return joinDetails(
      eventName,
      isToday ? formatTime(eventStartsAt) : formatInstant(eventStartsAt, 'shortDate'),
    );
  }

  if (!query.data && !isOnline) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('volunteers.home.title')}
        action={{ label: t('volunteers.mine.title'), onPress: () => navigate('MyDuties') }}
      />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() => (
          <ListGroup>
            {ownDuties.map(duty => (
              <ListRow
                key={duty.id}
                leading={<IconTile icon={Hand} tone="info" />}
                title={duty.title}
                subtitle={describeEvent(duty)}
                trailing={
                  duty.status === 'assigned' && (
                    <DutyStatusButton
                      isCompact
                      variant="tinted"
                      duty={duty}
                      status="confirmed"
                      label={t('volunteers.actions.confirm')}
                    />
                  )
                }
                onPress={() => navigate('DutyDetail', { dutyId: duty.id })}
              />
            ))}
            {unfilledEvents.map(event => (
              <ListRow
                key={event.eventId}
                leading={<IconTile icon={UserPlus} tone="warning" />}
                title={t('volunteers.home.unfilled', { count: event.duties.length })}
                subtitle={describeEvent(event)}
                onPress={() => navigate('Volunteers', { eventId: event.eventId })}
              />
            ))}
            {ownDuties.length + unfilledEvents.length === 0 && (
              <ListRow
                leading={<IconTile icon={CircleCheck} />}
                title={t('volunteers.mine.emptyTitle')}
                subtitle={t('volunteers.home.empty')}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
});
