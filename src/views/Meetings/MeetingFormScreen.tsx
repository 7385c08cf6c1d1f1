import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import ChannelPickerSheet from '../../components/Chat/ChannelPickerSheet';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import PickerField from '../../components/Common/PickerField';
import AgendaField from '../../components/Meetings/AgendaField';
import InviteesField from '../../components/Meetings/InviteesField';
import MeetingTimeFields from '../../components/Meetings/MeetingTimeFields';
import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useMeetingForm } from '../../hooks/Meetings/useMeetingForms';
import type { ScreenProps } from '../../types/routes';

export default function MeetingFormScreen({ route }: ScreenProps<'MeetingForm'>): ReactNode {
  const { meeting } = route.params;
  const form = useMeetingForm(route.params);
  const { field: channelField } = useController({ control: form.control, name: 'channelId' });
  const channelId = channelField.value ?? null;
  const channelLabel = useChannelLabel(channelId);
  const channelSheet = useDisclosure();
  return (
    <FormScreen
      title={meeting ? 'Edit meeting' : 'New meeting'}
      form={form}
      submitLabel={meeting ? 'Save changes' : 'Schedule meeting'}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        autoFocus={!meeting}
        returnKeyType="done"
      />
      <MeetingTimeFields form={form} />
      <AgendaField form={form} />
      <InviteesField form={form} meeting={meeting} />
      <FormTextField
        control={form.control}
        name="location"
        label="Location"
        detail="Optional"
        icon="map-marker-outline"
        returnKeyType="done"
      />
      <PickerField
        label="Huddle channel"
        detail="Optional"
        placeholder={channelId ? 'A private channel' : 'None'}
        valueLabel={channelLabel}
        onPress={channelSheet.open}
      />
      <ChannelPickerSheet
        isOpen={channelSheet.isOpen}
        onClose={channelSheet.close}
        title="Huddle channel"
        emptyLabel="None"
        channelId={channelId}
        onChange={channelField.onChange}
      />
    </FormScreen>
  );
}
