import type { Membership } from '@kinlatch/domain/entities/membership';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { useTranslation } from '../../i18n/use-translation';
import { getMemberBadge } from './member-badge';
import { MemberAvatar } from './MemberAvatar';

interface MemberRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  membership: Membership;
}

/** The badge of an invited or suspended member replaces `badge`. */
export function MemberRow({ membership, badge, ...row }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      leading={<MemberAvatar membership={membership} />}
      title={membership.displayName}
      badge={getMemberBadge(t, membership) ?? badge}
    />
  );
}
