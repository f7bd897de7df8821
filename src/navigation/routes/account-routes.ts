import { ALL_ROLES } from '@kinlatch/domain/entities/membership';
import { RoleTabs } from '../RoleTabs';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SignInCodeScreen } from '../../screens/account/SignInCodeScreen';
import { OrgPickerScreen } from '../../screens/account/OrgPickerScreen';
import type { RouteTable } from '../route-table';

export const accountRoutes: RouteTable = {
  Tabs: { component: RoleTabs, access: ALL_ROLES },
  SignIn: { component: SignInScreen, access: 'signed_out' },
  SignInCode: { component: SignInCodeScreen, access: 'signed_out' },
  OrgPicker: { component: OrgPickerScreen, access: 'signed_in' },
};
