import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import type { Staffing } from '@kinlatch/domain/rules/duty-suggestions';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { PersonPickerSheet } from './PersonPickerSheet';

interface FillDutyButtonProps {
  duty: Duty;
  staffing: Staffing;
}

/** Opens the person picker for an open duty, and assigns the choice at once. */
export function FillDutyButton({ duty, staffing }: FillDutyButtonProps): ReactElement {
  const { t } = useTranslation();
  const reportResult = useResultFeedback();
  const assignDuties = useAction('assignDuties');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function assignMember({ userId, displayName }: Membership): Promise<void> {
    const result = await assignDuties.run({ assignments: [{ dutyId: duty.id, userId }] });
    reportResult(result, t('volunteers.board.assigned', { name: displayName }));
  }

  return (
    <>
      <Button
        isCompact
        variant="tinted"
        label={t('volunteers.board.fill')}
        accessibilityLabel={t('volunteers.board.fillLabel', { title: duty.title })}
        isBusy={assignDuties.isRunning}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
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
