import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Text } from '../../components/text/Text';
import { combineQueryStates } from '../../hooks/query-state';
import { useTodayEvents } from '../../hooks/useCurrentEvents';
import { type Roster, useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { EventOptions } from './EventOptions';
import { EventSelector } from './EventSelector';
import { QueueBanner } from './QueueBanner';
import { StationList } from './StationList';
import { useIsCheckInOpen } from './useIsCheckInOpen';
import { useStationEvent } from './useStationEvent';
import { useStationGroups } from './useStationGroups';
import { useStationParam } from './useStationParam';

export function StationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const query = combineQueryStates({
    events: useTodayEvents(),
    roster: useRoster(),
    groups: useStationGroups(),
  });
  const events = query.data?.events ?? [];
  const [event, chooseEvent] = useStationEvent(events);
  const isCheckInOpen = useIsCheckInOpen(event);
  const eventOptions = { events, selectedEvent: event, onSelect: chooseEvent };
  useStationParam('eventId', chooseEvent);

  function openFirstVisit(): void {
    navigation.navigate('FirstVisit', { eventId: event && isCheckInOpen ? event.id : null });
  }

  function renderContent({ roster }: { roster: Roster }): ReactElement {
    if (event) {
      return (
        <StationList key={event.id} event={event} roster={roster} onFirstVisit={openFirstVisit} />
      );
    }
    if (events.length > 0) {
      return (
        <>
          <SectionHeader title={t('checkIn.station.severalOpen')} />
          <EventOptions {...eventOptions} />
          <Text variant="secondary" color="muted">
            {t('checkIn.station.severalOpenHint')}
          </Text>
        </>
      );
    }
    const createAction = {
      label: t('checkIn.station.noEvents.create'),
      onPress: () => navigation.navigate('EventEdit'),
    };
    return (
      <EmptyState
        illustration="calendar"
        title={t('checkIn.station.noEvents.title')}
        message={t(`checkIn.station.noEvents.${isAdmin ? 'admin' : 'volunteer'}`)}
        action={isAdmin ? createAction : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('common.tabs.checkIn')}
      subtitle={events.length > 0 && <EventSelector {...eventOptions} />}
      layout={event ? 'fixed' : 'scroll'}
      headerRight={
        <>
          {event && (
            <IconButton
              icon={ClipboardList}
              label={t('checkIn.room.title')}
              onPress={() => navigation.navigate('RoomList', { eventId: event.id })}
            />
          )}
          <IconButton
            icon={UserPlus}
            label={t('checkIn.firstVisit.title')}
            onPress={openFirstVisit}
          />
        </>
      }
    >
      <QueueBanner />
      {/* Stored data is enough to check in, so a failed refresh is not reported over it. */}
      <QueryView query={query.data ? { ...query, error: undefined } : query}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
