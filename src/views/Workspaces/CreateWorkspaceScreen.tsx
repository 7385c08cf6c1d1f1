import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import WorkspaceFields from '../../components/Workspaces/WorkspaceFields';
import { useCreateWorkspaceForm } from '../../hooks/Workspaces/useWorkspaceForms';

export default function CreateWorkspaceScreen(): ReactNode {
  const form = useCreateWorkspaceForm();
  return (
    <FormScreen title="New workspace" form={form} submitLabel="Create workspace">
      <WorkspaceFields form={form} />
    </FormScreen>
  );
}
