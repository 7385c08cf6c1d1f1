import type {
  AccountRoutes,
  AuthRoutes,
  PickerRoutes,
  SettingsRoutes,
} from '../../types/routes/accounts';
import SignInScreen from '../../views/Auth/SignInScreen';
import SignUpScreen from '../../views/Auth/SignUpScreen';
import MembersScreen from '../../views/Members/MembersScreen';
import CreateWorkspaceScreen from '../../views/Workspaces/CreateWorkspaceScreen';
import WorkspacePickerScreen from '../../views/Workspaces/WorkspacePickerScreen';
import type { ScreenMap } from '../ScreenStack';

export const authScreens: ScreenMap<AuthRoutes> = {
  SignIn: { component: SignInScreen },
  SignUp: { component: SignUpScreen },
};

export const accountScreens: ScreenMap<AccountRoutes> = {};

export const pickerScreens: ScreenMap<PickerRoutes & AccountRoutes> = {
  WorkspacePicker: { component: WorkspacePickerScreen },
  CreateWorkspace: { component: CreateWorkspaceScreen, isForm: true },
  ...accountScreens,
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  Members: { component: MembersScreen },
};
