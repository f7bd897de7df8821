import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { isDutyPending } from '@kinlatch/domain/rules/duties';
import {
  getDutyDates,
  listAssignmentIssues,
  type VolunteerSchedule,
} from '@kinlatch/domain/rules/duty-assignment';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useFirestore';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useSession } from '../../hooks/useSession';
import { useUpcomingDuties } from '../../hooks/useUpcomingDuties';
import { useTranslation } from '../../i18n/use-translation';
import { useDutyText } from './useDutyText';

interface TakeDutyButtonProps extends Omit<ButtonProps, 'onPress'> {
  duty: Duty;
}

/** Asks first when the duty conflicts with the user's own duties or unavailable dates. */
export function TakeDutyButton({ duty, ...button }: TakeDutyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { describeIssues } = useDutyText();
  const { userId, membership, organisation } = useSession();
  const requestConfirmation = useConfirmation();
  const reportResult = useResultFeedback();
  const takeDuty = useAction('takeDuty');
  const schedule: VolunteerSchedule = {
    membership,
    duties: useUpcomingDuties(userId).data?.filter(isDutyPending) ?? [],
    unavailablePeriods: useDocument('availabilities', userId).data?.unavailablePeriods ?? [],
    // A volunteer cannot read their background check. The server applies it.
    checkExpiresOn: null,
  };

  async function confirmTake(): Promise<void> {
    const dates = getDutyDates(duty, organisation.timezone);
    const conflicts = listAssignmentIssues(schedule, duty, dates).filter(
      ({ kind }) => kind !== 'declined',
    );
    const isConfirmed =
      conflicts.length === 0 ||
      (await requestConfirmation({
        title: t('volunteers.take.confirmTitle'),
        message: describeIssues(conflicts),
        confirmLabel: t('volunteers.take.confirm'),
      }));
    if (isConfirmed) {
      const result = await takeDuty.run({ dutyId: duty.id });
      reportResult(result, t('volunteers.take.done', { title: duty.title }));
    }
  }

  return (
    <Button
      {...button}
      accessibilityLabel={`${button.label}, ${duty.title}`}
      isBusy={takeDuty.isRunning}
      onPress={confirmTake}
    />
  );
}
