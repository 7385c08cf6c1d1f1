import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionItemList from './ActionItemList';
import AttendeeList from './AttendeeList';
import RsvpCard from './RsvpCard';
import type { MeetingResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { useCanEditMeeting } from '../../hooks/Meetings/useMeetings';
import type { IconName } from '../../types/icons';
import { formatCountdown, formatMeetingTime, hasMeetingEnded } from '../../utils/meetings';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';
import SectionHeader from '../Common/SectionHeader';

interface MeetingRecordProps {
  meeting: MeetingResponse;
  now: Date;
}

export default function MeetingRecord({ meeting, now }: MeetingRecordProps): ReactNode {
  const { agenda, notes, isCancelled } = meeting;
  const navigation = useAppNavigation();
  const canEdit = useCanEditMeeting(meeting);
  const userId = useCurrentUser().id;
  const channelLabel = useChannelLabel(meeting.channelId);
  const rsvp = meeting.invitees.find((invitee) => invitee.userId === userId)?.rsvp;
  const facts: [IconName, string | undefined][] = [
    [
      'clock-outline',
      joinDetails(formatMeetingTime(meeting), !isCancelled && formatCountdown(meeting, now)),
    ],
    ['map-marker-outline', meeting.location],
    ['headphones', channelLabel && `Huddle in ${channelLabel}`],
  ];
  return (
    <>
      {isCancelled && (
        <Banner tone="warning" icon="calendar-remove" title="This meeting was cancelled" />
      )}
      <View style={layout.screenContent}>
        <AppText role="heading" variant="title">
          {meeting.title}
        </AppText>
        <View style={layout.stack}>
          {facts
            .filter(([, text]) => text)
            .map(([icon, text]) => (
              <View key={icon} style={layout.row}>
                <Icon name={icon} size={20} color="textMuted" />
                <AppText color="textSecondary" selectable style={layout.fill}>
                  {text}
                </AppText>
              </View>
            ))}
        </View>
        {rsvp && !isCancelled && !hasMeetingEnded(meeting, now) && (
          <RsvpCard meetingId={meeting.id} rsvp={rsvp} />
        )}
      </View>
      {agenda.length > 0 && (
        <>
          <SectionHeader title="Agenda" detail={agenda.length} />
          <View style={styles.section}>
            {agenda.map((item, index) => (
              <View key={index} accessible style={layout.fieldRow}>
                <AppText color="textMuted" isTabular style={styles.number}>
                  {index + 1}
                </AppText>
                <AppText style={layout.fill}>{item}</AppText>
              </View>
            ))}
          </View>
        </>
      )}
      <AttendeeList meeting={meeting} />
      {(canEdit || notes !== '') && <SectionHeader title="Notes" />}
      {notes !== '' && (
        <AppText selectable style={[styles.section, canEdit && styles.editableNotes]}>
          {notes}
        </AppText>
      )}
      {canEdit && (
        <ListRow
          title={notes ? 'Edit notes' : 'Add notes'}
          icon={notes ? 'pencil-outline' : 'plus'}
          color="accentText"
          onPress={() => navigation.navigate('MeetingNotesForm', { meeting })}
        />
      )}
      <ActionItemList meeting={meeting} canEdit={canEdit} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, padding: spacing.lg },
  editableNotes: { paddingBottom: 0 },
  number: { minWidth: 20, textAlign: 'center' },
});
