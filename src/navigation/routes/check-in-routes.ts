import { STAFF_ROLES } from '@kinlatch/domain/entities/membership';
import { FirstVisitScreen } from '../../screens/check-in/FirstVisitScreen';
import { QueueScreen } from '../../screens/check-in/QueueScreen';
import { RollCallScreen } from '../../screens/check-in/RollCallScreen';
import { RoomListScreen } from '../../screens/check-in/RoomListScreen';
import { SyncConflictScreen } from '../../screens/check-in/SyncConflictScreen';
import type { RouteTable } from '../route-table';

export const checkInRoutes: RouteTable = {
  FirstVisit: { component: FirstVisitScreen, access: STAFF_ROLES },
  Queue: { component: QueueScreen, access: STAFF_ROLES },
  RoomList: { component: RoomListScreen, access: STAFF_ROLES },
  RollCall: { component: RollCallScreen, access: STAFF_ROLES },
  SyncConflict: { component: SyncConflictScreen, access: STAFF_ROLES },
};
