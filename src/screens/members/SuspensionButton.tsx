import type { Membership } from '@kinlatch/domain/entities/membership';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useAction } from '../../hooks/useAction';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';

export function SuspensionButton({ membership }: { membership: Membership }): ReactElement {
  const { userId, displayName: name } = membership;
  const { t } = useTranslation();
  const reportResult = useResultFeedback();
  const requestConfirmation = useConfirmation();
  const updateMembership = useAction('updateMembership');

  async function reinstateMember(): Promise<void> {
    const result = await updateMembership.run({ userId, status: 'active' });
    reportResult(result, t('members.reinstate.done', { name }));
  }

  async function confirmSuspension(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.suspend.title', { name }),
      message: t('members.suspend.message'),
      confirmLabel: t('members.suspend.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const result = await updateMembership.run({ userId, status: 'suspended' });
      reportResult(result, t('members.suspend.done', { name }));
    }
  }

  return membership.status === 'suspended' ? (
    <Button
      icon={UserCheck}
      label={t('members.reinstate.action')}
      isBusy={updateMembership.isRunning}
      onPress={reinstateMember}
    />
  ) : (
    <Button
      variant="dangerTinted"
      icon={UserLock}
      label={t('members.suspend.action')}
      isBusy={updateMembership.isRunning}
      onPress={confirmSuspension}
    />
  );
}
