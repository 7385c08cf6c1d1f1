import type { InviteResponse, MemberResponse } from '../../api/generated';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export type PickerRoutes = {
  WorkspacePicker: undefined;
  CreateWorkspace: undefined;
};

/** Screens that work with and without an open workspace. */
export type AccountRoutes = {
  Profile: undefined;
  Account: undefined;
  ChangeEmail: undefined;
  VerifyEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type SettingsRoutes = {
  Members: undefined;
  /** With parameters, it sends a pending invite again with other roles. */
  InviteMembers: Pick<InviteResponse, 'email' | 'dashboardRoles'> | undefined;
  EditMember: { member: MemberResponse };
  RemoveMember: { member: MemberResponse };
  WorkspaceSettings: undefined;
  EditWorkspace: undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
};
