import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/lists/Card';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { OpenDutyList } from './OpenDutyList';
import { PastDutyList } from './PastDutyList';
import { ScrollingSections } from './ScrollingSections';
import { UnavailablePeriods } from './UnavailablePeriods';
import { UpcomingDutyCards } from './UpcomingDutyCards';

const TABS = ['upcoming', 'open', 'past', 'away'] as const;

export function MyDutiesScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');

  return (
    <Screen title={t('volunteers.mine.title')} layout="fixed">
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`volunteers.mine.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'upcoming' && <UpcomingDutyCards onShowOpen={() => setTab('open')} />}
      {tab === 'open' && <OpenDutyList />}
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
