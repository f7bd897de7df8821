import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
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
  const badge = useEventBadge(event, now);
  const isCancelled = event.cancelledAt !== null;
  return (
    <ListRow
      leading={
        <DateTile
          instant={event.startsAt}
          tone={isCancelled || now > event.endsAt ? 'neutral' : 'primary'}
        />
      }
      title={event.name}
      titleColor={isCancelled ? 'muted' : 'text'}
      subtitle={joinDetails(
        formatRelativeDay(event.startsAt),
        formatTimeRange(event.startsAt, event.endsAt),
      )}
      badge={isInPastList && !isCancelled ? undefined : badge}
      hasChevron={false}
      onPress={() => navigate('EventDetail', { eventId: event.id })}
    />
  );
}
