export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
};

export type PickerRoutes = {
  WorkspacePicker: undefined;
  CreateWorkspace: undefined;
};

/** Screens that work with and without an open workspace. */
export type AccountRoutes = {
  Profile: undefined;
};

export type SettingsRoutes = {
  Members: undefined;
  InviteMembers: undefined;
};
