export type SettingsRoutes = {
  Settings: undefined;
  NotificationSettings: undefined;
  OrganisationSettings: undefined;
  Branding: undefined;
  Profile: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};
