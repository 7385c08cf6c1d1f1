import { type MemberResponse, updateMember } from '../../api/generated';
import { updateMemberBody } from '../../api/generated/requestSchemas';
import { pickChangedFields } from '../../utils/changedFields';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { useActiveMembers } from '../Common/useMembers';
import { useWorkspace } from '../Common/useSession';

const rightsSchema = updateMemberBody.required();

export function useIsLastAdmin(): boolean {
  const adminCount = useActiveMembers().data?.filter(({ isAdmin }) => isAdmin).length;
  return useWorkspace().isAdmin && adminCount === 1;
}

export function useMemberRightsForm(
  { userId, isAdmin, dashboardRoles }: MemberResponse,
  onSaved: () => void,
): SchemaForm<typeof rightsSchema> {
  return useApiForm({
    schema: rightsSchema,
    defaultValues: { isAdmin, dashboardRoles },
    mutationFn: (values) =>
      updateMember(userId, pickChangedFields(values, { isAdmin, dashboardRoles })),
    changes: ['member.changed'],
    successMessage: 'Roles saved',
    onSaved,
  });
}
