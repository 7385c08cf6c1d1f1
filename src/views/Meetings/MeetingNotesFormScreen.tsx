import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { useMeetingNotesForm } from '../../hooks/Meetings/useMeetingForms';
import type { ScreenProps } from '../../types/routes';

export default function MeetingNotesFormScreen({
  route,
}: ScreenProps<'MeetingNotesForm'>): ReactNode {
  const { meeting } = route.params;
  const form = useMeetingNotesForm(meeting);
  return (
    <FormScreen title="Meeting notes" subtitle={meeting.title} form={form} submitLabel="Save notes">
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        hint="The invitees and workspace admins can read them."
        placeholder="What was decided?"
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
