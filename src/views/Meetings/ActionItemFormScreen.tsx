import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import AssigneeAvatar from '../../components/Board/AssigneeAvatar';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import MemberPickerSheet from '../../components/Common/MemberPickerSheet';
import PickerField from '../../components/Common/PickerField';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useMember } from '../../hooks/Common/useMembers';
import { useActionItemForm } from '../../hooks/Meetings/useActionItems';
import type { ScreenProps } from '../../types/routes';

export default function ActionItemFormScreen({ route }: ScreenProps<'ActionItemForm'>): ReactNode {
  const form = useActionItemForm(route.params);
  const { field } = useController({ control: form.control, name: 'assigneeId' });
  const assigneeId = field.value ?? null;
  const assignee = useMember(assigneeId);
  const sheet = useDisclosure();
  return (
    <FormScreen
      title={route.params.item ? 'Edit action item' : 'New action item'}
      form={form}
      submitLabel="Save action item"
    >
      <FormTextField
        control={form.control}
        name="title"
        label="What needs doing"
        autoFocus
        returnKeyType="done"
      />
      <PickerField
        label="Assignee"
        placeholder="Unassigned"
        valueLabel={assignee?.displayName}
        leading={<AssigneeAvatar assigneeId={assigneeId} size={24} />}
        error={form.formState.errors.assigneeId?.message}
        onPress={sheet.open}
      />
      <MemberPickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Assignee"
        emptyLabel="Unassigned"
        userId={assigneeId}
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
