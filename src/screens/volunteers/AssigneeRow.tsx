import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Duty } from '@kinlatch/domain/entities/volunteers';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useTranslation } from '../../i18n/use-translation';
import { MemberAvatar } from '../members/MemberAvatar';
import { getDutyBadge } from './duty-badges';

interface AssigneeRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  duty: Duty;
  /** Undefined when the assignee has left the staff. */
  assignee: Membership | undefined;
  /** Further lines under the assignee's name. */
  detail?: string;
}

/** A duty that has an assignee, with its status unless `badge` replaces it. */
export function AssigneeRow({
  duty,
  assignee,
  detail,
  badge,
  ...row
}: AssigneeRowProps): ReactElement {
  const { t } = useTranslation();
  const name = assignee?.displayName ?? t('volunteers.formerVolunteer');
  return (
    <ListRow
      {...row}
      leading={
        assignee ? (
          <MemberAvatar membership={assignee} />
        ) : (
          <IconTile icon={UserRound} tone="neutral" />
        )
      }
      title={duty.title}
      subtitle={detail ? `${name}\n${detail}` : name}
      badge={badge ?? getDutyBadge(t, duty)}
    />
  );
}
