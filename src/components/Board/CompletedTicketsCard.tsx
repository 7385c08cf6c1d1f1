import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AssigneeAvatar from './AssigneeAvatar';
import type { CycleProgress } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { formatCount, getFirstName } from '../../utils/text';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import ProgressBar from '../Common/ProgressBar';

interface CompletedTicketsCardProps {
  progress: CycleProgress;
}

export default function CompletedTicketsCard({ progress }: CompletedTicketsCardProps): ReactNode {
  const getMemberName = useGetMemberName();
  const rows = progress.completedByAssignee;
  const maxCount = rows[0]?.ticketCount ?? 0;
  return (
    <Card style={styles.card}>
      <View style={[layout.spreadRow, styles.heading]}>
        <AppText role="heading" variant="headline" style={layout.shrink}>
          Completed tickets
        </AppText>
        <AppText variant="label" color="textMuted">
          {progress.completedTicketCount} of {progress.ticketCount}
        </AppText>
      </View>
      {rows.length === 0 && (
        <AppText color="textMuted">Tickets appear here once they reach Done.</AppText>
      )}
      {rows.map(({ assigneeId, ticketCount }) => {
        const name = assigneeId ? getMemberName(assigneeId) : 'Unassigned';
        return (
          <View
            key={assigneeId}
            accessible
            aria-label={`${name}: ${formatCount(ticketCount, 'ticket')}`}
            style={layout.row}
          >
            <AssigneeAvatar assigneeId={assigneeId} size={28} />
            <AppText numberOfLines={1} style={styles.name}>
              {getFirstName(name)}
            </AppText>
            <View aria-hidden style={layout.fill}>
              <ProgressBar label={name} fraction={ticketCount / maxCount} />
            </View>
            <AppText variant="bodyStrong" align="right" isTabular style={styles.count}>
              {ticketCount}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { flexWrap: 'wrap' },
  name: { width: '27%' },
  count: { minWidth: 22 },
});
