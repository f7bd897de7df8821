import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { sortByKey } from '@kinlatch/domain/lists';
import { countAttendances, countExpected } from '@kinlatch/domain/rules/dashboard';
import { isCheckInOpen, isEventOnDate } from '@kinlatch/domain/rules/event-schedule';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useNow, useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import type { DashboardProps } from './dashboard-props';
import { NoEventsCard } from './NoEventsCard';
import { type TodayEvent, TodayEventCard } from './TodayEventCard';

/** Open events come first, then those with participants to release, then later ones, then those that are over. */
function getSortRank({ event, counts, canCheckIn }: TodayEvent, now: number): number {
  return [canCheckIn, counts.checkedInCount > 0, event.endsAt >= now, true].indexOf(true);
}

export function TodayEvents({
  events,
  participants,
  attendances,
}: DashboardProps & { events: OrgEvent[] }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { organisation } = useSession();
  const now = useNow();
  const today = useToday();

  const expectations = useMemo(
    () =>
      events
        .filter(event => isEventOnDate(event, organisation, today))
        .map(event => ({ event, expectedCount: countExpected(participants, event) })),
    [events, organisation, today, participants],
  );
  const todayEvents = expectations
    .map(({ event, expectedCount }): TodayEvent => ({
      event,
      counts: { ...countAttendances(attendances, event.id), expectedCount },
      canCheckIn: isCheckInOpen(event, organisation.settings, now),
    }))
    .filter(({ event, counts }) => event.cancelledAt === null || counts.checkedInCount > 0);

  if (todayEvents.length === 0) {
    const nextEvent = events.find(
      ({ startsAt, cancelledAt }) => startsAt > now && cancelledAt === null,
    );
    return <NoEventsCard nextEvent={nextEvent} now={now} />;
  }
  return (
    <>
      <SectionHeader
        title={t('common.today')}
        action={{ label: t('home.today.allEvents'), onPress: () => navigate('Events') }}
      />
      {sortByKey(todayEvents, todayEvent => getSortRank(todayEvent, now)).map(todayEvent => (
        <TodayEventCard key={todayEvent.event.id} {...todayEvent} now={now} />
      ))}
    </>
  );
}
