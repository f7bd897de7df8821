import type { OrgEvent } from '@kinlatch/domain/entities/event';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useEventText } from './useEventText';

export interface EventOptionsProps {
  events: readonly OrgEvent[];
  selectedEvent: OrgEvent | undefined;
  onSelect: (eventId: string) => void;
}

export function EventOptions({ events, selectedEvent, onSelect }: EventOptionsProps): ReactElement {
  const { formatTimeRange } = useFormatters();
  const { getWindowBadge } = useEventText();
  return (
    <ListGroup>
      {events.map(event => (
        <ListRow
          key={event.id}
          title={event.name}
          subtitle={formatTimeRange(event.startsAt, event.endsAt)}
          leading={<IconTile icon={Calendar} />}
          badge={getWindowBadge(event)}
          selection={{ role: 'radio', isSelected: event.id === selectedEvent?.id }}
          onPress={() => onSelect(event.id)}
        />
      ))}
    </ListGroup>
  );
}
