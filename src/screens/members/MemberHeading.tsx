import type { Membership } from '@kinlatch/domain/entities/membership';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';
import { DetailHeading } from '../shared/DetailHeading';
import { getMemberBadge } from './member-badge';
import { MemberAvatar } from './MemberAvatar';

export function MemberHeading({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { displayName, role, status, invitedAt, acceptedAt } = membership;
  const date = formatInstant(acceptedAt ?? invitedAt, 'dateWithYear');
  return (
    <DetailHeading
      leading={<MemberAvatar membership={membership} size={88} />}
      title={displayName}
      subtitle={t(status === 'invited' ? 'members.detail.invited' : 'members.detail.joined', {
        date,
      })}
      badges={[
        { tone: 'primary', label: t(`common.roles.${role}`) },
        getMemberBadge(t, membership),
      ]}
    />
  );
}
