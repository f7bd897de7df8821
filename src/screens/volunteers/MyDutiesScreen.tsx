import { isInDutyTeam, listMemberTeams } from '@kinlatch/domain/rules/duties';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/lists/Card';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { VirtualList } from '../../components/lists/VirtualList';
import { combineQueryStates } from '../../hooks/query-state';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { DatedDutyRow } from './DatedDutyRow';
import { useOpenDuties } from './duty-queries';
import { PastDutyList } from './PastDutyList';
import { ScrollingSections } from './ScrollingSections';
import { TakeDutyButton } from './TakeDutyButton';
import { UnavailablePeriods } from './UnavailablePeriods';
import { UpcomingDutyCards } from './UpcomingDutyCards';
import { useTeams } from './useTeams';

const TABS = ['upcoming', 'open', 'past', 'away'] as const;
const OPEN_DUTY_LOOKAHEAD_DAYS = 60;

export function MyDutiesScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');
  const openQuery = combineQueryStates({
    duties: useOpenDuties(OPEN_DUTY_LOOKAHEAD_DAYS),
    teams: useTeams(),
  });
  const { duties = [], teams = [] } = openQuery.data ?? {};
  const openDuties = duties.filter(duty => isInDutyTeam(duty, teams, userId));
  const emptyReason = listMemberTeams(teams, userId).length > 0 ? 'covered' : 'noTeam';

  return (
    <Screen title={t('volunteers.mine.title')} layout="fixed">
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`volunteers.mine.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'upcoming' && <UpcomingDutyCards onShowOpen={() => setTab('open')} />}
      {tab === 'open' && (
        <QueryView query={openQuery}>
          {() => (
            <VirtualList
              items={openDuties}
              header={
                openDuties.length > 0 && (
                  <SectionHeader
                    title={t('volunteers.take.heading', { count: openDuties.length })}
                  />
                )
              }
              renderItem={duty => (
                <DatedDutyRow
                  duty={duty}
                  trailing={
                    <TakeDutyButton
                      key={duty.id}
                      isCompact
                      variant="tinted"
                      duty={duty}
                      label={t('volunteers.take.short')}
                    />
                  }
                />
              )}
              empty={
                <EmptyState
                  illustration="team"
                  title={t(`volunteers.take.${emptyReason}.title`)}
                  message={t(`volunteers.take.${emptyReason}.message`)}
                />
              }
            />
          )}
        </QueryView>
      )}
      {tab === 'past' && <PastDutyList userId={userId} />}
      {tab === 'away' && (
        <ScrollingSections>
          <Card>
            <EmptyState
              illustration="calendar"
              title={t('volunteers.away.introTitle')}
              message={t('volunteers.away.introMessage')}
            />
          </Card>
          <UnavailablePeriods userId={userId} />
        </ScrollingSections>
      )}
    </Screen>
  );
}
