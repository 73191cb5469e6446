export type SettingsRoutes = {
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  DeleteAcademy: undefined;
};
