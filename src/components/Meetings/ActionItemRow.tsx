import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActionItemResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useMember } from '../../hooks/Common/useMembers';
import {
  useConvertActionItem,
  useDeleteActionItem,
  useSetActionItemDone,
} from '../../hooks/Meetings/useActionItems';
import { joinDetails } from '../../utils/text';
import { TICKET_STATUS_LABELS } from '../../utils/tickets';
import StatusIcon from '../Board/StatusIcon';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';
import Icon from '../Common/Icon';
import PressableRow, { type PressableRowProps } from '../Common/PressableRow';

interface ActionItemRowProps {
  meetingId: string;
  item: ActionItemResponse;
  canEdit: boolean;
  /** The project that would receive the ticket. */
  projectId: string | undefined;
}

export default function ActionItemRow({
  meetingId,
  item,
  canEdit,
  projectId,
}: ActionItemRowProps): ReactNode {
  const { title, ticket } = item;
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const assignee = useMember(item.assigneeId);
  const setDone = useSetActionItemDone(item.id);
  const deleteItem = useDeleteActionItem(item.id);
  const convertItem = useConvertActionItem(item.id);

  const details = ticket
    ? joinDetails(ticket.key, TICKET_STATUS_LABELS[ticket.status])
    : (assignee?.displayName ?? 'Unassigned');
  const isDone = ticket ? ticket.status === 'done' : item.isDone;
  const rowProps: PressableRowProps = ticket
    ? {
        onPress: () => navigation.push('TicketDetail', { ticketId: ticket.id }),
      }
    : {
        role: 'checkbox',
        'aria-checked': isDone,
        disabled: !canEdit || setDone.isPending,
        onPress: () => setDone.mutate(!isDone),
      };
  const convertButton = canEdit && projectId && !ticket && !isDone && (
    <Button
      label="Make ticket"
      accessibilityLabel={`Make ticket of ${title}`}
      variant="text"
      isCompact
      isLoading={convertItem.isPending}
      onPress={() => convertItem.mutate(projectId)}
    />
  );
  return (
    <>
      <View style={styles.container}>
        <PressableRow {...rowProps} aria-label={joinDetails(title, details)} style={styles.row}>
          {ticket ? (
            <StatusIcon status={ticket.status} size={22} />
          ) : (
            <Icon
              name={isDone ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isDone ? 'accent' : 'textMuted'}
            />
          )}
          <View style={layout.fill}>
            <AppText color={isDone ? 'textMuted' : 'textPrimary'}>{title}</AppText>
            <AppText variant="label" color="textMuted" numberOfLines={1}>
              {details}
            </AppText>
          </View>
        </PressableRow>
        {!isLargeText && convertButton}
        <ConfirmingMenuButton
          label={`Actions for ${title}`}
          title={title}
          actions={[
            canEdit &&
              !ticket && {
                label: 'Edit action item',
                icon: 'pencil-outline',
                onPress: () => navigation.navigate('ActionItemForm', { meetingId, item }),
              },
            canEdit &&
              createDeleteAction(
                'action item',
                deleteItem.mutate,
                ticket ? `${ticket.key} stays on the board.` : undefined,
              ),
          ]}
        />
      </View>
      {isLargeText && <View style={styles.buttonRow}>{convertButton}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  buttonRow: { alignItems: 'flex-start', paddingLeft: spacing.xxl + spacing.sm },
  row: { flex: 1, paddingRight: spacing.xs, paddingVertical: spacing.sm },
});
