import { isInvitationLocked, type Membership } from '@kinlatch/domain/entities/membership';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { useTranslation } from '../../i18n/use-translation';

export function MemberStatusBanner({
  membership,
}: {
  membership: Membership;
}): ReactElement | null {
  const { t } = useTranslation();
  if (isInvitationLocked(membership)) {
    return (
      <Banner
        tone="warning"
        icon={Lock}
        title={t('members.detail.lockedTitle')}
        message={t('members.detail.lockedMessage')}
      />
    );
  }
  switch (membership.status) {
    case 'invited':
      return (
        <Banner
          tone="info"
          icon={Mail}
          title={t('members.detail.pendingTitle')}
          message={t('members.detail.pendingMessage', { email: membership.email })}
        />
      );
    case 'suspended':
      return (
        <Banner
          tone="warning"
          icon={UserLock}
          title={t('members.detail.suspendedTitle')}
          message={t('members.detail.suspendedMessage')}
        />
      );
    case 'active':
      return null;
  }
}
