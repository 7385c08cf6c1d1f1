import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeetingSummary } from '../../api/generated';
import { colors, layout, radius, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { formatTime } from '../../utils/dates';
import {
  formatCountdown,
  formatMeetingTime,
  hasMeetingEnded,
  listParticipantIds,
} from '../../utils/meetings';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import AvatarGroup from '../Common/AvatarGroup';
import PressableRow from '../Common/PressableRow';

interface MeetingRowProps {
  meeting: MeetingSummary;
  now: Date;
}

export default function MeetingRow({ meeting, now }: MeetingRowProps): ReactNode {
  const { title, agenda, isCancelled } = meeting;
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const isLargeText = useIsLargeText();
  const rsvp = meeting.invitees.find((invitee) => invitee.userId === userId)?.rsvp;
  const isAttending = !isCancelled && rsvp !== 'declined';
  const countdown = isAttending && formatCountdown(meeting, now);
  const needsReply = rsvp === 'pending' && !hasMeetingEnded(meeting, now);
  const absenceLabel = isCancelled ? 'Cancelled' : 'Declined';
  const stateLabel = isAttending ? countdown || (needsReply && 'Not answered') : absenceLabel;
  const details =
    agenda.length > 0 ? formatCount(agenda.length, 'agenda item') : meeting.location || 'No agenda';
  return (
    <PressableRow
      aria-label={joinDetails(title, formatMeetingTime(meeting), stateLabel)}
      onPress={() => navigation.navigate('MeetingDetail', { meetingId: meeting.id })}
      style={styles.row}
    >
      <View style={styles.times}>
        <AppText variant="bodyStrong" color={isAttending ? 'textPrimary' : 'textMuted'} isTabular>
          {formatTime(meeting.startsAt)}
        </AppText>
        <AppText variant="label" color="textMuted" isTabular>
          {formatTime(meeting.endsAt)}
        </AppText>
      </View>
      <View style={[styles.marker, Boolean(countdown) && styles.activeMarker]} />
      <View style={layout.fill}>
        <AppText
          variant="bodyStrong"
          color={isAttending ? 'textPrimary' : 'textMuted'}
          numberOfLines={1}
          style={isCancelled && styles.cancelled}
        >
          {title}
        </AppText>
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {stateLabel && (
            <>
              <AppText variant="label" color={countdown ? 'accentText' : 'textSecondary'}>
                {stateLabel}
              </AppText>
              {' · '}
            </>
          )}
          {details}
        </AppText>
      </View>
      {!isLargeText && (
        <AvatarGroup
          userIds={listParticipantIds(meeting).filter((id) => id !== userId)}
          fill="surface"
        />
      )}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  times: { minWidth: 44 },
  marker: {
    width: 3,
    alignSelf: 'stretch',
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  activeMarker: { backgroundColor: colors.accent },
  cancelled: { textDecorationLine: 'line-through' },
});
