import { ADMIN_ROLES, STAFF_ROLES } from '@kinlatch/domain/entities/membership';
import { OverrideReviewScreen } from '../../screens/pickup/OverrideReviewScreen';
import { OverrideScreen } from '../../screens/pickup/OverrideScreen';
import { PickupAlertScreen } from '../../screens/pickup/PickupAlertScreen';
import { PickupCompleteScreen } from '../../screens/pickup/PickupCompleteScreen';
import { PickupRefusedScreen } from '../../screens/pickup/PickupRefusedScreen';
import { PickupSearchScreen } from '../../screens/pickup/PickupSearchScreen';
import { PickupVerifyScreen } from '../../screens/pickup/PickupVerifyScreen';
import { PinEntryScreen } from '../../screens/pickup/PinEntryScreen';
import { RestrictionEditScreen } from '../../screens/pickup/RestrictionEditScreen';
import { ScannerScreen } from '../../screens/pickup/ScannerScreen';
import type { RouteTable } from '../route-table';

export const pickupRoutes: RouteTable = {
  Scanner: { component: ScannerScreen, access: STAFF_ROLES, slidesUp: true },
  PickupSearch: { component: PickupSearchScreen, access: STAFF_ROLES },
  PinEntry: { component: PinEntryScreen, access: STAFF_ROLES },
  PickupRefused: { component: PickupRefusedScreen, access: STAFF_ROLES, slidesUp: true },
  PickupComplete: { component: PickupCompleteScreen, access: STAFF_ROLES, slidesUp: true },
  PickupAlert: { component: PickupAlertScreen, access: STAFF_ROLES },
  RestrictionEdit: { component: RestrictionEditScreen, access: ADMIN_ROLES },
  // `slidesUp` also turns off the back gesture of iOS, which would compete with the slider.
  PickupVerify: { component: PickupVerifyScreen, access: STAFF_ROLES, slidesUp: true },
  Override: { component: OverrideScreen, access: STAFF_ROLES, slidesUp: true },
  OverrideReview: { component: OverrideReviewScreen, access: STAFF_ROLES, slidesUp: true },
};
