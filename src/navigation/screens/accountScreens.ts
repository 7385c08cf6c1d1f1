import type {
  AccountRoutes,
  AuthRoutes,
  PickerRoutes,
  SettingsRoutes,
} from '../../types/routes/accounts';
import AccountScreen from '../../views/Account/AccountScreen';
import ChangeEmailScreen from '../../views/Account/ChangeEmailScreen';
import ChangePasswordScreen from '../../views/Account/ChangePasswordScreen';
import DeleteAccountScreen from '../../views/Account/DeleteAccountScreen';
import ProfileScreen from '../../views/Account/ProfileScreen';
import VerifyEmailScreen from '../../views/Account/VerifyEmailScreen';
import ForgotPasswordScreen from '../../views/Auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../../views/Auth/ResetPasswordScreen';
import SignInScreen from '../../views/Auth/SignInScreen';
import SignUpScreen from '../../views/Auth/SignUpScreen';
import EditMemberScreen from '../../views/Members/EditMemberScreen';
import InviteMembersScreen from '../../views/Members/InviteMembersScreen';
import MembersScreen from '../../views/Members/MembersScreen';
import RemoveMemberScreen from '../../views/Members/RemoveMemberScreen';
import InboxScreen from '../../views/Notifications/InboxScreen';
import NotificationSettingsScreen from '../../views/Notifications/NotificationSettingsScreen';
import CreateWorkspaceScreen from '../../views/Workspaces/CreateWorkspaceScreen';
import EditWorkspaceScreen from '../../views/Workspaces/EditWorkspaceScreen';
import WorkspacePickerScreen from '../../views/Workspaces/WorkspacePickerScreen';
import WorkspaceSettingsScreen from '../../views/Workspaces/WorkspaceSettingsScreen';
import type { ScreenMap } from '../ScreenStack';

export const authScreens: ScreenMap<AuthRoutes> = {
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
  ForgotPassword: { component: ForgotPasswordScreen },
  ResetPassword: { component: ResetPasswordScreen },
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  Profile: { component: ProfileScreen, isForm: true },
  Account: { component: AccountScreen },
  ChangeEmail: { component: ChangeEmailScreen, isForm: true },
  VerifyEmail: { component: VerifyEmailScreen, isForm: true },
  ChangePassword: { component: ChangePasswordScreen, isForm: true },
  DeleteAccount: { component: DeleteAccountScreen },
};

export const pickerScreens: ScreenMap<PickerRoutes & AccountRoutes> = {
  WorkspacePicker: { component: WorkspacePickerScreen },
  CreateWorkspace: { component: CreateWorkspaceScreen, isForm: true },
  ...accountScreens,
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  Members: { component: MembersScreen },
  InviteMembers: { component: InviteMembersScreen, isForm: true },
  EditMember: { component: EditMemberScreen, isForm: true },
  RemoveMember: { component: RemoveMemberScreen },
  WorkspaceSettings: { component: WorkspaceSettingsScreen },
  EditWorkspace: { component: EditWorkspaceScreen, isForm: true },
  Inbox: { component: InboxScreen },
  NotificationSettings: { component: NotificationSettingsScreen },
};
