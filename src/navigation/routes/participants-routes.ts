import { ADMIN_ROLES } from '@kinlatch/domain/entities/membership';
import { GroupsScreen } from '../../screens/groups/GroupsScreen';
import { GroupEditScreen } from '../../screens/groups/GroupEditScreen';
import type { RouteTable } from '../route-table';

export const participantsRoutes: RouteTable = {
  Groups: { component: GroupsScreen, access: ADMIN_ROLES },
  GroupEdit: { component: GroupEditScreen, access: ADMIN_ROLES },
};
