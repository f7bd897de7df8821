import { getUnreadFilters } from '../services/notifications/read-marks';
import { useCollection } from './useFirestore';
import { useSession } from './useSession';

/** Each counted notification is a billed read, so counting stops here. */
export const MAX_UNREAD_COUNT = 50;

export function useUnreadCount(): number {
  const { userId } = useSession();
  const { data } = useCollection(
    'notifications',
    { where: getUnreadFilters(userId), limit: MAX_UNREAD_COUNT },
    { storageName: 'unreadNotifications' },
  );
  return data?.length ?? 0;
}
