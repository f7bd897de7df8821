import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { FamilyChild } from '@kinlatch/domain/entities/family';
import { listExpectedChildren } from '@kinlatch/domain/rules/arrival';
import {
  getCheckInOpensAt,
  getEventStatus,
  isEventOnDate,
} from '@kinlatch/domain/rules/event-schedule';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useCurrentEvents } from '../../hooks/useCurrentEvents';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow, useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { QueryView } from '../shared/QueryView';

const MAX_EVENT_COUNT = 5;

/** The next events at which any of `ownChildren` is expected, before their check-in opens. */
export function ComingUp({ ownChildren }: { ownChildren: FamilyChild[] }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { organisation } = useSession();
  const { formatList, formatRelativeDay, formatTime } = useFormatters();
  const eventsQuery = useCurrentEvents();
  const now = useNow();
  const today = useToday();

  function isUpcoming(event: OrgEvent): boolean {
    return (
      getEventStatus(event, organisation.settings, now) === 'scheduled' &&
      listExpectedChildren(ownChildren, event).length > 0
    );
  }

  function renderEvent(event: OrgEvent): ReactElement {
    const names = listExpectedChildren(ownChildren, event).map(({ firstName }) => firstName);
    const time = formatTime(getCheckInOpensAt(event, organisation.settings));
    return (
      <ListRow
        key={event.id}
        leading={<IconTile icon={CalendarDays} tone="neutral" />}
        title={event.name}
        subtitle={joinDetails(
          `${formatRelativeDay(event.startsAt)}, ${formatTime(event.startsAt)}`,
          names.length < ownChildren.length && formatList(names),
        )}
        badge={
          isEventOnDate(event, organisation, today)
            ? { tone: 'primary', label: t('family.comingUp.opensAt', { time }) }
            : undefined
        }
        onPress={() => navigate('EventDetail', { eventId: event.id })}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('family.comingUp.title')} />
      <QueryView query={eventsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {events => (
          <ListGroup>
            {events.filter(isUpcoming).slice(0, MAX_EVENT_COUNT).map(renderEvent)}
            {!events.some(isUpcoming) && (
              <ListRow
                leading={<IconTile icon={CalendarDays} tone="neutral" />}
                title={t('family.comingUp.empty')}
                subtitle={t('family.comingUp.emptyHint')}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
