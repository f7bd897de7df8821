import type { ChildIdentity, ChildVisit } from '@kinlatch/domain/entities/family';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { useFamily } from '../../hooks/useFamily';
import { useGroupNameFormatter } from '../../hooks/useGroups';
import { ChildAvatar } from './ChildAvatar';
import { useStatusBadge } from './useStatusBadge';

interface TicketChildRowProps {
  child: ChildIdentity;
  visit: Pick<ChildVisit, 'checkedOutAt'> | undefined;
}

export function TicketChildRow({ child, visit }: TicketChildRowProps): ReactElement {
  const groupIds = useFamily().data?.children.find(({ id }) => id === child.id)?.groupIds ?? [];
  const groupNames = useGroupNameFormatter()(groupIds);
  const badge = useStatusBadge()(visit);
  return (
    <ListRow
      leading={<ChildAvatar child={child} isPresent={visit?.checkedOutAt === null} />}
      title={child.firstName}
      subtitle={groupNames}
      badge={badge}
    />
  );
}
