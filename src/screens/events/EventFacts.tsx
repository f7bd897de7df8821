import type { OrgEvent } from '@kinlatch/domain/entities/event';
import { getCheckInOpensAt } from '@kinlatch/domain/rules/event-schedule';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';

/** When and where an event is, and who it is for. */
export function EventFacts({ event }: { event: OrgEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const formatGroupNames = useGroupNameFormatter();
  const { organisation } = useSession();
  const opensAt = getCheckInOpensAt(event, organisation.settings);
  const hasPosition = event.lat !== null;
  const isForEveryone = event.groupIds.length === 0;
  const groupNames = formatGroupNames(event.groupIds);
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Clock} tone="neutral" size={40} />}
        title={formatTimeRange(event.startsAt, event.endsAt)}
        subtitle={t('events.detail.checkInFrom', { time: formatTime(opensAt) })}
      />
      {(event.locationName !== null || hasPosition) && (
        <ListRow
          leading={<IconTile icon={MapPin} tone="neutral" size={40} />}
          title={event.locationName ?? t('events.detail.unnamedLocation')}
          subtitle={hasPosition ? t('events.detail.radius', { radiusM: event.radiusM }) : undefined}
        />
      )}
      {(isForEveryone || groupNames !== '') && (
        <ListRow
          leading={<IconTile icon={Users} tone="neutral" size={40} />}
          title={t(isForEveryone ? 'events.detail.forEveryone' : 'events.detail.forGroups', {
            groupNames,
          })}
        />
      )}
    </ListGroup>
  );
}
