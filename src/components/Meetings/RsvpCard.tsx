import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rsvp } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useSetRsvp } from '../../hooks/Meetings/useMeetings';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';

const STATE_LABELS: Record<Rsvp, string> = {
  pending: 'Are you going?',
  accepted: 'You’re going',
  declined: 'You’re not going',
};

interface RsvpCardProps {
  meetingId: string;
  rsvp: Rsvp;
}

export default function RsvpCard({ meetingId, rsvp }: RsvpCardProps): ReactNode {
  const setRsvp = useSetRsvp(meetingId);
  return (
    <Card style={styles.card}>
      <AppText variant="bodyMedium" style={styles.label}>
        {STATE_LABELS[rsvp]}
      </AppText>
      <View style={layout.row}>
        {rsvp !== 'declined' && (
          <Button
            label="Decline"
            variant="secondary"
            isCompact
            isDisabled={setRsvp.isPending}
            onPress={() => setRsvp.mutate('declined')}
          />
        )}
        {rsvp !== 'accepted' && (
          <Button
            label="Accept"
            isCompact
            isDisabled={setRsvp.isPending}
            onPress={() => setRsvp.mutate('accepted')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
});
