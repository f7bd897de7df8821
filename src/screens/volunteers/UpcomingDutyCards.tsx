import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { VirtualList } from '../../components/lists/VirtualList';
import { useSession } from '../../hooks/useSession';
import { useUpcomingDuties } from '../../hooks/useUpcomingDuties';
import { useTranslation } from '../../i18n/use-translation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { OwnDutyCard } from './OwnDutyCard';
import { useStaffLookup } from './useStaffLookup';

export function UpcomingDutyCards({ onShowOpen }: { onShowOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const findStaff = useStaffLookup();
  const query = useUpcomingDuties(useSession().userId);
  return (
    <QueryView query={query}>
      {duties => (
        <>
          <OfflineBanner />
          <VirtualList
            appearance="separate"
            items={duties}
            renderItem={duty => <OwnDutyCard duty={duty} findStaff={findStaff} />}
            empty={
              <EmptyState
                illustration="calendar"
                title={t('volunteers.mine.emptyTitle')}
                message={t('volunteers.mine.emptyMessage')}
                action={{
                  variant: 'tinted',
                  label: t('volunteers.mine.showOpen'),
                  onPress: onShowOpen,
                }}
              />
            }
          />
        </>
      )}
    </QueryView>
  );
}
