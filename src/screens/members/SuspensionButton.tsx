import type { Membership } from '@kinlatch/domain/entities/membership';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { useTranslation } from '../../i18n/use-translation';
import { DestructiveButton } from '../shared/DestructiveButton';
import { SubmitButton } from '../shared/SubmitButton';

export function SuspensionButton({ membership }: { membership: Membership }): ReactElement {
  const { userId, displayName: name } = membership;
  const { t } = useTranslation();
  const reportSuccess = useSuccessFeedback();
  const updateMembership = useAction('updateMembership');
  const isSuspended = membership.status === 'suspended';

  async function toggleSuspension(): Promise<void> {
    const status = isSuspended ? 'active' : 'suspended';
    if ((await updateMembership.run({ userId, status })).isSuccess) {
      reportSuccess(t(isSuspended ? 'members.reinstate.done' : 'members.suspend.done', { name }));
    }
  }

  return isSuspended ? (
    <SubmitButton
      label={t('members.reinstate.action')}
      request={updateMembership}
      onSubmit={toggleSuspension}
    />
  ) : (
    <DestructiveButton
      icon={UserLock}
      label={t('members.suspend.action')}
      confirmation={{
        title: t('members.suspend.title', { name }),
        message: t('members.suspend.message'),
        confirmLabel: t('members.suspend.confirm'),
      }}
      request={updateMembership}
      onConfirm={toggleSuspension}
    />
  );
}
