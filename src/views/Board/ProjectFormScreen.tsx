import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { getNextFieldProps } from '../../config/inputs';
import { useProjectForm } from '../../hooks/Board/useProjects';
import type { ScreenProps } from '../../types/routes';
import { suggestProjectKey } from '../../utils/tickets';

export default function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>): ReactNode {
  const project = route.params?.project;
  const form = useProjectForm(project);

  function handleNameChange(name: string): void {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    if (!project && form.getValues('key') === suggestProjectKey(form.getValues('name'))) {
      form.setValue('key', suggestProjectKey(name), options);
    }
    form.setValue('name', name, options);
  }

  return (
    <FormScreen
      title={project ? 'Edit project' : 'New project'}
      form={form}
      submitLabel={project ? 'Save' : 'Create project'}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Website relaunch"
        autoFocus
        onChangeText={handleNameChange}
        {...getNextFieldProps(() => form.setFocus('key'))}
      />
      <FormTextField
        control={form.control}
        name="key"
        label="Key"
        hint="Up to 5 letters or digits. Tickets are numbered with it, like WEB-12."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
