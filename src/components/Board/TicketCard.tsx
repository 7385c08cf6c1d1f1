import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import PendingLabel from './PendingLabel';
import PriorityIcon from './PriorityIcon';
import { layout } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import type { TicketCardData } from '../../types/board';
import { formatShortDate } from '../../utils/dates';
import { formatPoints, formatTicketKey, getDueDateColor } from '../../utils/tickets';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import MemberAvatar from '../Common/MemberAvatar';
import Tag from '../Common/Tag';

interface TicketCardProps {
  ticket: TicketCardData;
  projectKey: string;
  moduleName: string | undefined;
  today: string;
}

export default function TicketCard({
  ticket,
  projectKey,
  moduleName,
  today,
}: TicketCardProps): ReactNode {
  const { dueDate, points } = ticket;
  const isLargeText = useIsLargeText();
  const dueDateColor = getDueDateColor(ticket, today) ?? 'textMuted';
  return (
    <>
      <View style={styles.row}>
        <PriorityIcon priority={ticket.priority} />
        <AppText variant="caption" color="textMuted" style={layout.fill}>
          {formatTicketKey(projectKey, ticket.number)}
        </AppText>
        {ticket.isPending && <PendingLabel />}
        {ticket.assigneeId && <MemberAvatar userId={ticket.assigneeId} size={24} />}
      </View>
      <AppText variant="bodyMedium" numberOfLines={2} style={styles.title}>
        {ticket.title}
      </AppText>
      {Boolean(moduleName || points || dueDate) && (
        <View style={[styles.row, styles.footer, isLargeText && styles.wrappedFooter]}>
          {moduleName && <Tag label={moduleName} />}
          <AppText variant="caption" color="textMuted" style={styles.points}>
            {points > 0 && formatPoints(points)}
          </AppText>
          {dueDate && (
            <View style={styles.row}>
              <Icon
                name={dueDateColor === 'danger' ? 'calendar-alert' : 'calendar-blank-outline'}
                size={14}
                color={dueDateColor}
              />
              <AppText variant="caption" color={dueDateColor}>
                {dueDate === today ? 'Today' : formatShortDate(dueDate)}
              </AppText>
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 24 },
  title: { marginVertical: 3 },
  footer: { marginTop: 3 },
  wrappedFooter: { flexWrap: 'wrap' },
  points: { flexGrow: 1, flexShrink: 0 },
});
