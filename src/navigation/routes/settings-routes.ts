import { ADMIN_ROLES, ALL_ROLES } from '@kinlatch/domain/entities/membership';
import { BrandingScreen } from '../../screens/settings/BrandingScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { NotificationSettingsScreen } from '../../screens/settings/NotificationSettingsScreen';
import { OrganisationSettingsScreen } from '../../screens/settings/OrganisationSettingsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { RouteTable } from '../route-table';

export const settingsRoutes: RouteTable = {
  Settings: { component: SettingsScreen, access: ALL_ROLES },
  Profile: { component: ProfileScreen, access: ALL_ROLES },
  NotificationSettings: { component: NotificationSettingsScreen, access: ALL_ROLES },
  Branding: { component: BrandingScreen, access: ADMIN_ROLES },
  OrganisationSettings: { component: OrganisationSettingsScreen, access: ADMIN_ROLES },
  Privacy: { component: PrivacyScreen, access: 'signed_in' },
  DeleteAccount: { component: DeleteAccountScreen, access: 'signed_in' },
};
