import { ALL_ROLES, STAFF_ROLES } from '@kinlatch/domain/entities/membership';
import { DeskPassScreen } from '../../screens/family/DeskPassScreen';
import { MyChildrenScreen } from '../../screens/family/MyChildrenScreen';
import { PassScreen } from '../../screens/family/PassScreen';
import { PickupContactEditScreen } from '../../screens/family/PickupContactEditScreen';
import { PickupContactsScreen } from '../../screens/family/PickupContactsScreen';
import type { RouteTable } from '../route-table';

export const familyRoutes: RouteTable = {
  MyChildren: { component: MyChildrenScreen, access: ALL_ROLES },
  Pass: { component: PassScreen, access: ALL_ROLES, slidesUp: true },
  PickupContacts: { component: PickupContactsScreen, access: ALL_ROLES },
  PickupContactEdit: { component: PickupContactEditScreen, access: ALL_ROLES },
  DeskPass: { component: DeskPassScreen, access: STAFF_ROLES, slidesUp: true },
};
