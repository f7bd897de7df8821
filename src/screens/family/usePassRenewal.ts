import type { PickupPass } from '@kinlatch/domain/entities/family';
import { findRenewableAttendanceId } from '@kinlatch/domain/rules/passes';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useFamily } from '../../hooks/useFamily';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';

interface PassRenewal {
  /** Undefined when the user is the guardian of no child on the pass. */
  renewPass: (() => Promise<void>) | undefined;
  isRenewing: boolean;
}

export function usePassRenewal(pass: PickupPass): PassRenewal {
  const { t } = useTranslation();
  const reportResult = useResultFeedback();
  const children = useFamily().data?.children ?? [];
  const regeneration = useAction('regeneratePickupCodes');
  const [replacedToken, setReplacedToken] = useState<string | null>(null);
  const attendanceId = findRenewableAttendanceId(pass, children);
  if (attendanceId === undefined) {
    return { renewPass: undefined, isRenewing: false };
  }

  return {
    async renewPass() {
      const result = await regeneration.run({ attendanceId });
      if (result.isSuccess) {
        setReplacedToken(pass.qrToken);
      }
      reportResult(result, t('family.pass.renewed'));
    },
    // Stays busy until the new pass has loaded, since a second tap would use another of the hour's renewals.
    isRenewing: regeneration.isRunning || replacedToken === pass.qrToken,
  };
}
