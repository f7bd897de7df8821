import { groupDutiesByEvent, hasDutyEnded } from '@kinlatch/domain/rules/duties';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { DateTile } from '../events/DateTile';
import { QueryView } from '../shared/QueryView';
import { describeCoverage } from './CoverageBar';
import { useStaffing } from './useStaffing';

const MAX_EVENT_COUNT = 4;

/** The next events at which a team has duties, with their coverage. */
export function TeamEvents({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const now = useNow();
  const query = useStaffing(now);
  const teamDuties = (query.data?.duties ?? []).filter(
    duty => duty.teamId === teamId && duty.status !== 'cancelled' && !hasDutyEnded(duty, now),
  );
  const events = groupDutiesByEvent(teamDuties).slice(0, MAX_EVENT_COUNT);

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {() =>
        events.length === 0 ? (
          <Text color="muted">{t('volunteers.teams.noDuties')}</Text>
        ) : (
          <ListGroup>
            {events.map(({ eventId, eventName, eventStartsAt, duties }) => (
              <ListRow
                key={eventId}
                leading={<DateTile instant={eventStartsAt} />}
                title={eventName}
                subtitle={`${formatRelativeDay(eventStartsAt)}\n${describeCoverage(t, duties)}`}
                onPress={() => navigate('Volunteers', { eventId })}
              />
            ))}
          </ListGroup>
        )
      }
    </QueryView>
  );
}
