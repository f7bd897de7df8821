import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useTranslation } from '../../i18n/use-translation';
import { useGroupCounts } from './useGroupCounts';
import { useParticipantsLink } from './useParticipantsLink';

export function GroupMembersRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const openParticipants = useParticipantsLink();
  const count = useGroupCounts().get(groupId)?.memberCount ?? 0;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Users} />}
        title={t('participants.list.childCount', { count })}
        subtitle={t('groups.membersHint')}
        onPress={() => openParticipants(groupId)}
      />
    </ListGroup>
  );
}
