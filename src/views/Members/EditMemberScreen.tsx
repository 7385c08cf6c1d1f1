import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import Button from '../../components/Common/Button';
import FormScreen from '../../components/Common/FormScreen';
import RowGroup from '../../components/Common/RowGroup';
import ToggleRow from '../../components/Common/ToggleRow';
import LastAdminNotice from '../../components/Members/LastAdminNotice';
import RoleChecklist from '../../components/Members/RoleChecklist';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { useIsLastAdmin, useMemberRightsForm } from '../../hooks/Members/useMemberRights';
import type { ScreenProps } from '../../types/routes';

export default function EditMemberScreen({
  navigation,
  route,
}: ScreenProps<'EditMember'>): ReactNode {
  const { member } = route.params;
  const isSelf = useCurrentUser().id === member.userId;
  const isLastAdmin = useIsLastAdmin() && isSelf;
  const form = useMemberRightsForm(member, navigation.goBack);
  return (
    <FormScreen
      title={member.displayName}
      subtitle={member.email ?? undefined}
      form={form}
      submitLabel="Save roles"
    >
      <RowGroup fill="background">
        <Controller
          control={form.control}
          name="isAdmin"
          render={({ field }) => (
            <ToggleRow
              control="switch"
              title="Admin"
              subtitle="Manages members, channels and settings, and can do all that the roles allow"
              isChecked={field.value}
              isDisabled={isLastAdmin}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <Controller
        control={form.control}
        name="dashboardRoles"
        render={({ field }) => <RoleChecklist roles={field.value} onChange={field.onChange} />}
      />
      {isLastAdmin && <LastAdminNotice />}
      {!isSelf && (
        <Button
          label="Remove from workspace"
          icon="account-remove-outline"
          variant="dangerText"
          onPress={() => navigation.replace('RemoveMember', { member })}
        />
      )}
    </FormScreen>
  );
}
