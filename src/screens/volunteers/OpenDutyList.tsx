import { isInDutyTeam, listMemberTeams } from '@kinlatch/domain/rules/duties';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { combineQueryStates } from '../../hooks/query-state';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryView } from '../shared/QueryView';
import { useOpenDuties } from './duty-queries';
import { TakeDutyButton } from './TakeDutyButton';
import { useDutyText } from './useDutyText';
import { useTeams } from './useTeams';

const LOOKAHEAD_DAYS = 60;

/** The open duties of the signed-in user's teams, by event. */
export function OpenDutyList(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatEventTitle } = useDutyText();
  const { userId } = useSession();
  const query = combineQueryStates({ duties: useOpenDuties(LOOKAHEAD_DAYS), teams: useTeams() });
  const ownTeams = listMemberTeams(query.data?.teams ?? [], userId);
  const emptyReason = ownTeams.length > 0 ? 'covered' : 'noTeam';

  return (
    <QueryView query={query}>
      {({ duties }) => (
        <>
          <OfflineBanner />
          <VirtualList
            items={duties.filter(duty => isInDutyTeam(duty, ownTeams, userId))}
            getSectionTitle={formatEventTitle}
            renderItem={duty => (
              <ListRow
                title={duty.title}
                subtitle={ownTeams.find(({ id }) => id === duty.teamId)?.name}
                trailing={
                  <TakeDutyButton
                    key={duty.id}
                    isCompact
                    variant="tinted"
                    duty={duty}
                    label={t('volunteers.take.short')}
                  />
                }
                onPress={() => navigate('DutyDetail', { dutyId: duty.id })}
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
        </>
      )}
    </QueryView>
  );
}
