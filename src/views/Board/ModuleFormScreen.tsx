import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { useModuleForm } from '../../hooks/Board/useModules';
import type { ScreenProps } from '../../types/routes';

export default function ModuleFormScreen({ route }: ScreenProps<'ModuleForm'>): ReactNode {
  const isNew = route.params.module === undefined;
  const form = useModuleForm(route.params);
  return (
    <FormScreen
      title={isNew ? 'New module' : 'Rename module'}
      form={form}
      submitLabel={isNew ? 'Create module' : 'Save'}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Checkout"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
