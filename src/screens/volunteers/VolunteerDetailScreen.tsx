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
import { QueryScreen } from '../shared/QueryScreen';
import { QueryView } from '../shared/QueryView';
import { DatedDutyRow } from './DatedDutyRow';
import { PastDutyList } from './PastDutyList';
import { VolunteerProfile } from './VolunteerProfile';

const TABS = ['profile', 'upcoming', 'history'] as const;

export function VolunteerDetailScreen({ route }: ScreenProps<'VolunteerDetail'>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('profile');
  const query = useMember(userId);
  const upcomingQuery = useUpcomingDuties(userId);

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
          <MemberHeading membership={membership} />
          <SegmentedControl
            options={TABS.map(value => ({ value, label: t(`volunteers.person.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'profile' && <VolunteerProfile userId={userId} />}
          {tab === 'upcoming' && (
            <QueryView query={upcomingQuery}>
              {duties => (
                <VirtualList
                  items={duties}
                  renderItem={duty => <DatedDutyRow duty={duty} />}
                  empty={
                    <EmptyState
                      illustration="calendar"
                      title={t('volunteers.mine.emptyTitle')}
                      message={t('volunteers.person.noDuties')}
                    />
                  }
                />
              )}
            </QueryView>
          )}
          {tab === 'history' && <PastDutyList userId={userId} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
