import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { ErrorBanner } from '../shared/ErrorBanner';
import { PersonPickerSheet } from './PersonPickerSheet';
import { useStaffing } from './useStaffing';

/** Opens the person picker, and saves the choice at once, replacing any assignee. */
export function ChooseAssigneeButton({ duty }: { duty: Duty }): ReactElement {
  const { id, eventId, title, teamId } = duty;
  const { t } = useTranslation();
  const reportResult = useResultFeedback();
  const saveDuty = useAction('saveDuty');
  const { data: staffing, error, retry } = useStaffing(duty.eventStartsAt);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function assignMember({ userId, displayName }: Membership): Promise<void> {
    const result = await saveDuty.run({ id, eventId, title, teamId, userId });
    reportResult(result, t('volunteers.board.assigned', { name: displayName }));
  }

  if (error) {
    return <ErrorBanner error={error} onRetry={retry} />;
  }
  return (
    <>
      <Button
        variant={duty.userId === null ? 'primary' : 'tinted'}
        label={t(duty.userId === null ? 'volunteers.picker.title' : 'volunteers.duty.changePerson')}
        isBusy={saveDuty.isRunning || (isPickerOpen && !staffing)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && staffing && (
        <PersonPickerSheet
          duty={duty}
          staffing={staffing}
          onSelect={assignMember}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
