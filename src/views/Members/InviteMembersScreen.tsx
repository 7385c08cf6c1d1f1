import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';

import type { InviteResponse } from '../../api/generated';
import ActionBar from '../../components/Common/ActionBar';
import AppText from '../../components/Common/AppText';
import Button from '../../components/Common/Button';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import StackHeader from '../../components/Common/StackHeader';
import InviteCard from '../../components/Members/InviteCard';
import RoleChecklist from '../../components/Members/RoleChecklist';
import { inputPresets } from '../../config/inputs';
import { useInviteForm } from '../../hooks/Members/useInvites';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';

export default function InviteMembersScreen({
  navigation,
  route,
}: ScreenProps<'InviteMembers'>): ReactNode {
  const [sentInvites, setSentInvites] = useState<InviteResponse[] | null>(null);
  const form = useInviteForm(route.params, setSentInvites);
  if (sentInvites) {
    return (
      <Screen
        header={
          <StackHeader
            title={`${formatCount(sentInvites.length, 'invite')} sent`}
            backIcon="close"
          />
        }
        footer={
          <ActionBar>
            <Button label="Done" onPress={navigation.goBack} />
          </ActionBar>
        }
      >
        <ScrollContent>
          <AppText color="textSecondary">
            Each person gets their code by email, or you can pass it on yourself. A code works once
            and lasts 7 days.
          </AppText>
          {sentInvites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FormScreen title="Invite teammates" form={form} submitLabel="Send invites">
      <FormTextField
        control={form.control}
        name="emails"
        label="Email addresses"
        hint="Separate them with commas or new lines."
        multiline
        {...inputPresets.email}
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="dashboardRoles"
        render={({ field }) => <RoleChecklist roles={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
