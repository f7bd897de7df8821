import type { Duty } from '@kinlatch/domain/entities/volunteers';
import {
  isDutyExpected,
  isDutyFillable,
  isDutyPending,
  isInDutyTeam,
} from '@kinlatch/domain/rules/duties';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useDocument } from '../../hooks/useFirestore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useUpcomingDuties } from '../../hooks/useUpcomingDuties';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { DateTile } from '../events/DateTile';
import { DetailHeading } from '../shared/DetailHeading';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryScreen } from '../shared/QueryScreen';
import { ChooseAssigneeButton } from './ChooseAssigneeButton';
import { getDutyBadge } from './duty-badges';
import { DutyColleagues } from './DutyColleagues';
import { DutyFacts } from './DutyFacts';
import { DutyMenu } from './DutyMenu';
import { DutyStatusButton } from './DutyStatusButton';
import { OwnDutyButtons } from './OwnDutyButtons';
import { TakeDutyButton } from './TakeDutyButton';
import { useStaffLookup } from './useStaffLookup';
import { useTeams } from './useTeams';

export function DutyDetailScreen({ route }: ScreenProps<'DutyDetail'>): ReactElement {
  const { dutyId } = route.params;
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { userId, isAdmin } = useSession();
  const now = useNow();
  const findStaff = useStaffLookup();
  const teams = useTeams().data ?? [];
  const query = useDocument('duties', dutyId);
  const storedDuty = useUpcomingDuties(userId).data?.find(({ id }) => id === dutyId);

  function renderFooter(duty: Duty): ReactNode {
    if (duty.userId === userId && isDutyPending(duty)) {
      return <OwnDutyButtons duty={duty} />;
    }
    if (duty.userId === userId && duty.status === 'done') {
      return (
        <DutyStatusButton
          variant="neutral"
          duty={duty}
          status="confirmed"
          label={t('volunteers.actions.markNotDone')}
        />
      );
    }
    if (isAdmin && (isDutyFillable(duty, now) || isDutyExpected(duty, now))) {
      return <ChooseAssigneeButton duty={duty} />;
    }
    const canTake = isDutyFillable(duty, now) && isInDutyTeam(duty, teams, userId);
    return canTake && <TakeDutyButton duty={duty} label={t('volunteers.take.long')} />;
  }

  return (
    <QueryScreen
      title={t('volunteers.duty.title')}
      query={query.data === undefined ? { ...query, data: storedDuty } : query}
    >
      {duty => (
        <Screen headerRight={isAdmin && <DutyMenu duty={duty} />} footer={renderFooter(duty)}>
          <OfflineBanner />
          <DetailHeading
            leading={
              <DateTile
                isLarge
                instant={duty.eventStartsAt}
                tone={duty.status === 'cancelled' ? 'neutral' : 'primary'}
              />
            }
            title={duty.title}
            subtitle={formatRelativeDay(duty.eventStartsAt)}
            badges={[getDutyBadge(t, duty)]}
          />
          {duty.decline && duty.status === 'open' && (
            <Banner
              tone="warning"
              icon={MessageSquare}
              title={t('volunteers.board.declinedBy', {
                name:
                  findStaff(duty.decline.userId)?.displayName ?? t('volunteers.formerVolunteer'),
              })}
              message={duty.decline.note ?? undefined}
            />
          )}
          <DutyFacts
            duty={duty}
            team={teams.find(({ id }) => id === duty.teamId)}
            findStaff={findStaff}
          />
          {duty.status !== 'cancelled' && <DutyColleagues duty={duty} findStaff={findStaff} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
