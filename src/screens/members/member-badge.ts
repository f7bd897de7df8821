import { isInvitationLocked, type Membership } from '@kinlatch/domain/entities/membership';
import Lock from 'lucide-react-native/icons/lock';
import type { BadgeProps } from '../../components/feedback/Badge';
import type { Translate } from '../../i18n/use-translation';

/** An active member has no badge. */
export function getMemberBadge(t: Translate, membership: Membership): BadgeProps | undefined {
  if (isInvitationLocked(membership)) {
    return { tone: 'warning', icon: Lock, label: t('members.statuses.locked') };
  }
  const { status } = membership;
  if (status === 'active') {
    return undefined;
  }
  return {
    tone: status === 'invited' ? 'info' : 'warning',
    label: t(`members.statuses.${status}`),
  };
}
