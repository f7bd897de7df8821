import { ADMIN_ROLES, ALL_ROLES } from '@kinlatch/domain/entities/membership';
import { AnnouncementScreen } from '../../screens/inbox/AnnouncementScreen';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { NewAnnouncementScreen } from '../../screens/inbox/NewAnnouncementScreen';
import type { RouteTable } from '../route-table';

export const inboxRoutes: RouteTable = {
  Inbox: { component: InboxScreen, access: ALL_ROLES },
  Announcement: { component: AnnouncementScreen, access: ALL_ROLES },
  NewAnnouncement: { component: NewAnnouncementScreen, access: ADMIN_ROLES },
};
