import type { Membership } from '@kinlatch/domain/entities/membership';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { DestructiveButton } from '../shared/DestructiveButton';

export function PendingInvitationButtons({ membership }: { membership: Membership }): ReactElement {
  const { userId, displayName, email } = membership;
  const { t } = useTranslation();
  const leaveScreen = useScreenExit();
  const reportResult = useResultFeedback();
  const reportSuccess = useSuccessFeedback();
  const resendInvitation = useAction('resendInvitation');
  const withdrawInvitation = useAction('withdrawInvitation');

  async function submitResend(): Promise<void> {
    reportResult(await resendInvitation.run({ userId }), t('members.invite.sent', { email }));
  }

  async function submitWithdrawal(): Promise<void> {
    if ((await withdrawInvitation.run({ userId })).isSuccess) {
      reportSuccess(t('members.withdraw.done'));
      leaveScreen();
    }
  }

  return (
    <>
      <Button
        icon={Send}
        label={t('members.resend.action')}
        isBusy={resendInvitation.isRunning}
        onPress={submitResend}
      />
      <DestructiveButton
        label={t('members.withdraw.action')}
        confirmation={{
          title: t('members.withdraw.title', { name: displayName }),
          message: t('members.withdraw.message'),
          confirmLabel: t('members.withdraw.confirm'),
        }}
        request={withdrawInvitation}
        onConfirm={submitWithdrawal}
      />
    </>
  );
}
