import type { Membership } from '@kinlatch/domain/entities/membership';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';

export function PendingInvitationButtons({ membership }: { membership: Membership }): ReactElement {
  const { userId, displayName, email } = membership;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportResult = useResultFeedback();
  const requestConfirmation = useConfirmation();
  const resendInvitation = useAction('resendInvitation');
  const withdrawInvitation = useAction('withdrawInvitation');

  async function submitResend(): Promise<void> {
    reportResult(await resendInvitation.run({ userId }), t('members.invite.sent', { email }));
  }

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.withdraw.title', { name: displayName }),
      message: t('members.withdraw.message'),
      confirmLabel: t('members.withdraw.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await withdrawInvitation.run({ userId });
    reportResult(result, t('members.withdraw.done'));
    if (result.isSuccess && navigation.isFocused()) {
      navigation.goBack();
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
      <Button
        variant="dangerTinted"
        label={t('members.withdraw.action')}
        isBusy={withdrawInvitation.isRunning}
        onPress={confirmWithdrawal}
      />
    </>
  );
}
