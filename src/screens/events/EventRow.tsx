import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/join-details';
import { DateTile } from './DateTile';
import { useEventBadge } from './useEventBadge';

interface EventRowProps {
  event: OrgEvent;
  now: number;
  /** Omits the "Ended" badge, for a list in which every event has ended. */
  isInPastList?: boolean;
}

export function EventRow({ event, now, isInPastList }: EventRowProps): ReactElement {
  const { navigate } = useNavigation();
  const { formatRelativeDay, formatTimeRange } = useFormatters();
  const statusBadge = useEventBadge(event, now);
  const isCancelled = event.cancelledAt !== null;
  const badge = isInPastList && !isCancelled ? undefined : statusBadge;
  const timeRange = formatTimeRange(event.startsAt, event.endsAt);
  return (
    <Touchable
      label={joinDetails(
        event.name,
        formatRelativeDay(event.startsAt),
        timeRange,
        event.locationName,
        badge?.label,
      )}
      onPress={() => navigate('EventDetail', { eventId: event.id })}
    >
      <ListRow
        leading={
          <DateTile
            instant={event.startsAt}
            caption="weekday"
            tone={isCancelled || now > event.endsAt ? 'neutral' : 'primary'}
          />
        }
        title={event.name}
        titleColor={isCancelled ? 'muted' : 'text'}
        subtitle={joinDetails(timeRange, !badge && event.locationName)}
        badge={badge}
      />
    </Touchable>
  );
}
