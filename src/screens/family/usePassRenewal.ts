import type { PickupPass } from '@kinlatch/domain/entities/family';
import { findRenewableAttendanceId } from '@kinlatch/domain/rules/passes';
import { useState } from 'react';
import { useToast } from '../../components/feedback/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useFamily } from '../../hooks/useFamily';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';

interface PassRenewal {
  /** Undefined when the user is the guardian of no child on the pass. */
  renewPass: (() => Promise<void>) | undefined;
  isRenewing: boolean;
}

export function usePassRenewal(pass: PickupPass | undefined): PassRenewal {
  const { t } = useTranslation();
  const showSuccess = useSuccessFeedback();
  const showToast = useToast();
  const children = useFamily().data?.children ?? [];
  const regeneration = useAction('regeneratePickupCodes');
  const [replacedToken, setReplacedToken] = useState<string | null>(null);
  const attendanceId = pass && findRenewableAttendanceId(pass, children);
  if (!pass || attendanceId === undefined) {
    return { renewPass: undefined, isRenewing: false };
  }

  return {
    async renewPass() {
      const result = await regeneration.run({ attendanceId });
      if (result.isSuccess) {
        setReplacedToken(pass.qrToken);
        showSuccess(t('family.pass.renewed'));
      } else {
        showToast({ message: getErrorText(t, result.error), isError: true });
      }
    },
    // Stays busy until the new pass has loaded, since a second tap would use another of the hour's renewals.
    isRenewing: regeneration.isRunning || replacedToken === pass.qrToken,
  };
}
