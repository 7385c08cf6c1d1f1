import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TicketEditResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useCycles } from '../../hooks/Board/useCycles';
import { useModules } from '../../hooks/Board/useModules';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { formatDateTime } from '../../utils/dates';
import { formatFieldValue, TICKET_FIELD_LABELS, type TicketNames } from '../../utils/ticketChanges';
import AppText from '../Common/AppText';
import MemberAvatar from '../Common/MemberAvatar';

interface TicketEditRowProps {
  projectId: string;
  /** Without changes, the row stands for the ticket's creation. */
  edit: Omit<TicketEditResponse, 'id'>;
}

export default function TicketEditRow({ projectId, edit }: TicketEditRowProps): ReactNode {
  const cycles = useCycles(projectId).data;
  const modules = useModules(projectId).data;
  const names: TicketNames = {
    getMemberName: useGetMemberName(),
    getCycleName: (cycleId) => cycles?.find(({ id }) => id === cycleId)?.name,
    getModuleName: (moduleId) => modules?.find(({ id }) => id === moduleId)?.name,
  };
  return (
    <View accessible style={styles.row}>
      <MemberAvatar userId={edit.authorId} size={36} />
      <View style={styles.content}>
        <View style={layout.row}>
          <AppText variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
            {names.getMemberName(edit.authorId)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDateTime(edit.createdAt)}
          </AppText>
        </View>
        {edit.changes.length === 0 && <AppText color="textSecondary">Created the ticket</AppText>}
        {edit.changes.map(({ field, oldValue, newValue }) => (
          <View key={field}>
            <AppText selectable>
              <AppText color="textSecondary">{TICKET_FIELD_LABELS[field]}: </AppText>
              {formatFieldValue(field, newValue, names)}
            </AppText>
            <AppText selectable variant="label" color="textMuted">
              Was: {formatFieldValue(field, oldValue, names)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  content: { flex: 1, gap: spacing.xxs },
});
