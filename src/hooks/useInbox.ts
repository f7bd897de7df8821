import type { UserNotification } from '@kinlatch/domain/entities/notification';
import { isForInvitee } from '@kinlatch/domain/rules/notifications';
import { useMemo } from 'react';
import { type PagedQueryState, usePagedCollection } from './usePagedCollection';
import { useSession } from './useSession';

/** The user's notifications in the open organisation, newest first. Available offline. */
export function useInbox(): PagedQueryState<UserNotification> {
  const { userId } = useSession();
  const query = usePagedCollection(
    'notifications',
    { where: [['userId', '==', userId]], orderBy: [['sentAt', 'desc']] },
    { storageName: 'inbox' },
  );
  const data = useMemo(
    () => query.data?.filter(notification => !isForInvitee(notification)),
    [query.data],
  );
  return { ...query, data };
}
