import type { ActionInput } from '@kinlatch/domain/actions';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';

interface DutyStatusButtonProps extends Omit<ButtonProps, 'onPress'> {
  duty: Duty;
  /** The status that pressing sets. */
  status: ActionInput<'updateDutyStatus'>['status'];
}

export function DutyStatusButton({ duty, status, ...button }: DutyStatusButtonProps): ReactElement {
  const { t } = useTranslation();
  const reportResult = useResultFeedback();
  const updateDutyStatus = useAction('updateDutyStatus');

  async function submitStatus(): Promise<void> {
    const result = await updateDutyStatus.run({ dutyId: duty.id, status });
    reportResult(result, t(`volunteers.statusChanged.${status}`, { title: duty.title }));
  }

  return (
    <Button
      {...button}
      accessibilityLabel={`${button.label}, ${duty.title}`}
      isBusy={updateDutyStatus.isRunning}
      onPress={submitStatus}
    />
  );
}
