export type SettingsRoutes = {
  Settings: undefined;
  Branding: undefined;
  Profile: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};
