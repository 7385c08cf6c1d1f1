import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import WorkspaceFields from '../../components/Workspaces/WorkspaceFields';
import { useWorkspace } from '../../hooks/Common/useSession';
import { useEditWorkspaceForm } from '../../hooks/Workspaces/useWorkspaceForms';
import type { ScreenProps } from '../../types/routes';

export default function EditWorkspaceScreen({
  navigation,
}: ScreenProps<'EditWorkspace'>): ReactNode {
  const { isCurrencyLocked } = useWorkspace();
  const form = useEditWorkspaceForm(navigation.goBack);
  return (
    <FormScreen title="Edit workspace" form={form} submitLabel="Save workspace">
      <WorkspaceFields form={form} isCurrencyLocked={isCurrencyLocked} />
    </FormScreen>
  );
}
