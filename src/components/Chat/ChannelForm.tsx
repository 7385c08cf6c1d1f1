import type { ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';

import type { ChannelResponse } from '../../api/generated';
import { getNextFieldProps } from '../../config/inputs';
import { useChannelForm } from '../../hooks/Chat/useChannelForms';
import { useCurrentUser } from '../../hooks/Common/useSession';
import FormScreen from '../Common/FormScreen';
import FormTextField from '../Common/FormTextField';
import MemberChipsField from '../Common/MemberChipsField';
import RowGroup from '../Common/RowGroup';
import ToggleRow from '../Common/ToggleRow';

interface ChannelFormProps {
  channel?: ChannelResponse;
}

export default function ChannelForm({ channel }: ChannelFormProps): ReactNode {
  const ownUserId = useCurrentUser().id;
  const form = useChannelForm(channel);
  const { value: isPrivate = false, onChange: setIsPrivate } = useController({
    control: form.control,
    name: 'isPrivate',
  }).field;

  return (
    <FormScreen
      title={channel ? 'Edit channel' : 'New channel'}
      form={form}
      submitLabel={channel ? 'Save' : 'Create channel'}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="pound"
        placeholder="general"
        autoCapitalize="none"
        autoFocus={!channel}
        {...getNextFieldProps(() => form.setFocus('topic'))}
      />
      <FormTextField
        control={form.control}
        name="topic"
        label="Topic"
        detail="Optional"
        placeholder="What it’s for"
        returnKeyType="done"
      />
      {!channel && (
        <RowGroup fill="background">
          <ToggleRow
            control="switch"
            icon="lock-outline"
            title="Private channel"
            subtitle="Only the people you add can find and read it."
            isChecked={isPrivate}
            onChange={setIsPrivate}
          />
        </RowGroup>
      )}
      {isPrivate && (
        <Controller
          control={form.control}
          name="memberIds"
          render={({ field, fieldState }) => (
            <MemberChipsField
              label="Members"
              hint="You’re included. You can add more people later."
              userIds={field.value ?? []}
              error={fieldState.error?.message}
              isEligible={({ userId }) => userId !== ownUserId}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </FormScreen>
  );
}
