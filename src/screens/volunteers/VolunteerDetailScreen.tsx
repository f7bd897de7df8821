import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { useUpcomingDuties } from '../../hooks/useUpcomingDuties';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { MemberHeading } from '../members/MemberHeading';
import { useMember } from '../members/useMember';
import { CallButton } from '../shared/CallButton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryScreen } from '../shared/QueryScreen';
import { QueryView } from '../shared/QueryView';
import { DatedDutyRow } from './DatedDutyRow';
import { usePastDuties } from './duty-queries';
import { VolunteerProfile } from './VolunteerProfile';

const TABS = ['profile', 'upcoming', 'history'] as const;

const EMPTY_TEXT_KEYS = {
  upcoming: { title: 'volunteers.mine.emptyTitle', message: 'volunteers.person.noDuties' },
  history: { title: 'volunteers.history.emptyTitle', message: 'volunteers.history.emptyMessage' },
} as const;

/** One list scrolls every tab: the duties are its rows, and everything else is its header. */
export function VolunteerDetailScreen({ route }: ScreenProps<'VolunteerDetail'>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('profile');
  const query = useMember(userId);
  const upcomingQuery = useUpcomingDuties(userId);
  const historyQuery = usePastDuties(tab === 'history' ? userId : null);
  const dutiesQuery = tab === 'history' ? historyQuery : upcomingQuery;

  return (
    <QueryScreen title={t('common.roles.volunteer')} query={query}>
      {membership => (
        <Screen
          layout="fixed"
          headerRight={
            membership.phone !== null && (
              <CallButton name={membership.displayName} phone={membership.phone} />
            )
          }
        >
          <VirtualList
            items={tab === 'profile' ? [] : (dutiesQuery.data ?? [])}
            renderItem={duty => <DatedDutyRow duty={duty} />}
            onEndReached={historyQuery.loadMore}
            header={
              <>
                <MemberHeading membership={membership} />
                <SegmentedControl
                  options={TABS.map(value => ({
                    value,
                    label: t(`volunteers.person.tabs.${value}`),
                  }))}
                  value={tab}
                  onChange={setTab}
                />
                <OfflineBanner />
                {tab === 'profile' ? (
                  <VolunteerProfile userId={userId} />
                ) : (
                  <QueryView query={dutiesQuery}>
                    {duties =>
                      duties.length === 0 && (
                        <EmptyState
                          illustration="calendar"
                          title={t(EMPTY_TEXT_KEYS[tab].title)}
                          message={t(EMPTY_TEXT_KEYS[tab].message)}
                        />
                      )
                    }
                  </QueryView>
                )}
              </>
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
