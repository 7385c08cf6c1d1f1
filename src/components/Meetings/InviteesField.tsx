import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { MeetingResponse } from '../../api/generated';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { type MeetingForm, useBookedParticipantIds } from '../../hooks/Meetings/useMeetingForms';
import { formatList, getFirstName } from '../../utils/text';
import Banner from '../Common/Banner';
import MemberChipsField from '../Common/MemberChipsField';

interface InviteesFieldProps {
  form: MeetingForm;
  meeting: MeetingResponse | undefined;
}

export default function InviteesField({ form, meeting }: InviteesFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'inviteeIds' });
  const userId = useCurrentUser().id;
  const getMemberName = useGetMemberName();
  const bookedIds = useBookedParticipantIds(form, meeting);
  const bookedNames = bookedIds.map((id) =>
    id === userId ? 'You' : getFirstName(getMemberName(id)),
  );
  const verb = bookedIds.length === 1 && bookedIds[0] !== userId ? 'is' : 'are';
  return (
    <>
      <MemberChipsField
        label="Invitees"
        detail={field.value.length > 0 ? `${field.value.length} invited` : undefined}
        error={fieldState.error?.message}
        userIds={field.value}
        onChange={field.onChange}
      />
      {bookedIds.length > 0 && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={`${formatList(bookedNames)} ${verb} already booked`}
          message="Another meeting overlaps this time."
          isInset
        />
      )}
    </>
  );
}
