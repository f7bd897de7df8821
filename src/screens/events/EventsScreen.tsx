import type { QuerySpec } from '@kinlatch/domain/collections';
import { sortByKey } from '@kinlatch/domain/lists';
import { getStartOfDay } from '@kinlatch/domain/time';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow, useToday } from '../../hooks/useNow';
import { usePagedCollection } from '../../hooks/usePagedCollection';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { EventRow } from './EventRow';

const PERIODS = ['upcoming', 'past'] as const;
type Period = (typeof PERIODS)[number];

/** An event stays upcoming until the end of its last day, so the query changes once a day. */
function getPeriodQuery(period: Period, startOfToday: number): QuerySpec<'events'> {
  return period === 'upcoming'
    ? { where: [['endsAt', '>=', startOfToday]], orderBy: [['endsAt', 'asc']] }
    : { where: [['endsAt', '<', startOfToday]], orderBy: [['endsAt', 'desc']] };
}

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const { organisation, isAdmin } = useSession();
  const { formatInstant } = useFormatters();
  const now = useNow();
  const [period, setPeriod] = useState<Period>('upcoming');
  const isPast = period === 'past';
  const query = usePagedCollection(
    'events',
    getPeriodQuery(period, getStartOfDay(useToday(), organisation.timezone)),
    { storageName: `${period}Events` },
  );
  const createAction = {
    icon: Plus,
    label: t('events.create'),
    onPress: () => navigation.navigate('EventEdit'),
  };
  const canCreate = isAdmin && !isPast;

  return (
    <Screen
      title={t('events.title')}
      layout="fixed"
      headerRight={isAdmin && <IconButton {...createAction} />}
    >
      {query.data && <OfflineBanner />}
      <SegmentedControl
        options={PERIODS.map(value => ({ value, label: t(`events.list.${value}.label`) }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={query}>
        {events => (
          <VirtualList
            key={period}
            items={sortByKey(events, ({ startsAt }) => (isPast ? -startsAt : startsAt))}
            getSectionTitle={({ startsAt }) => formatInstant(startsAt, 'monthYear')}
            renderItem={event => <EventRow event={event} now={now} isInPastList={isPast} />}
            onEndReached={query.loadMore}
            empty={
              <EmptyState
                illustration="calendar"
                title={t(`events.list.${period}.emptyTitle`)}
                message={t(
                  canCreate ? 'events.list.createMessage' : `events.list.${period}.emptyMessage`,
                )}
                action={canCreate ? createAction : undefined}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
