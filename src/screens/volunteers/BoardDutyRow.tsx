import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { isDutyExpected, isDutyFillable } from '@kinlatch/domain/rules/duties';
import { getDutyDates, listAssignmentIssues } from '@kinlatch/domain/rules/duty-assignment';
import type { Staffing } from '@kinlatch/domain/rules/duty-suggestions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { AssigneeRow } from './AssigneeRow';
import { getDutyBadge, getIssueBadge } from './duty-badges';
import { FillDutyButton } from './FillDutyButton';
import { OpenDutyMark } from './OpenDutyMark';
import { getGivenName, useDutyText } from './useDutyText';
import type { StaffLookup } from './useStaffLookup';

interface BoardDutyRowProps {
  duty: Duty;
  staffing: Staffing;
  findStaff: StaffLookup;
}

export function BoardDutyRow({ duty, staffing, findStaff }: BoardDutyRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { describeIssues } = useDutyText();
  const now = useNow();
  const openDetail = (): void => navigate('DutyDetail', { dutyId: duty.id });

  if (duty.userId === null) {
    const decliner = duty.decline && findStaff(duty.decline.userId);
    const isFillable = isDutyFillable(duty, now);
    return (
      <ListRow
        leading={<OpenDutyMark />}
        title={duty.title}
        subtitle={
          decliner
            ? t('volunteers.board.declinedBy', { name: getGivenName(decliner) })
            : t('volunteers.board.unassigned')
        }
        badge={isFillable ? undefined : getDutyBadge(t, duty)}
        trailing={isFillable && <FillDutyButton duty={duty} staffing={staffing} />}
        hasChevron={false}
        onPress={openDetail}
      />
    );
  }

  // Unavailable dates and background checks can change after the assignment.
  const schedule = staffing.schedules.get(duty.userId);
  const issues =
    schedule && isDutyExpected(duty, now)
      ? listAssignmentIssues(schedule, duty, getDutyDates(duty, staffing.timezone))
      : [];
  const seriousIssue = issues.find(
    ({ kind }) => kind === 'check_expired' || kind === 'unavailable',
  );
  return (
    <AssigneeRow
      duty={duty}
      assignee={findStaff(duty.userId)}
      detail={describeIssues(issues)}
      badge={seriousIssue && getIssueBadge(t, seriousIssue.kind)}
      hasChevron={false}
      onPress={openDetail}
    />
  );
}
