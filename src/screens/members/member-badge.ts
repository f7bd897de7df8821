import {
  isInvitationLocked,
  type Membership,
  type MembershipStatus,
} from '@kinlatch/domain/entities/membership';
import Lock from 'lucide-react-native/icons/lock';
import type { BadgeProps } from '../../components/feedback/Badge';
import type { Translate } from '../../i18n/use-translation';

/** An active member has no badge. */
export function getMemberBadge(t: Translate, membership: Membership): BadgeProps | undefined {
  if (isInvitationLocked(membership)) {
    return { tone: 'warning', icon: Lock, label: t('members.statuses.locked') };
  }
  return getMemberStatusBadge(t, membership.status);
}

/** Undefined for an active member, and for a null `status`. */
export function getMemberStatusBadge(
  t: Translate,
  status: MembershipStatus | null,
): BadgeProps | undefined {
  if (status === null || status === 'active') {
    return undefined;
  }
  return {
    tone: status === 'invited' ? 'info' : 'warning',
    label: t(`members.statuses.${status}`),
  };
}
