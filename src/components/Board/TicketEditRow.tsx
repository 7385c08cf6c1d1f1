import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TicketEditResponse } from '../../api/generated';
import { useCycles } from '../../hooks/Board/useCycles';
import { useModules } from '../../hooks/Board/useModules';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { formatDateTime } from '../../utils/dates';
import { formatFieldValue, TICKET_FIELD_LABELS, type TicketNames } from '../../utils/ticketChanges';
import AppText from '../Common/AppText';
import AuthoredRow from '../Common/AuthoredRow';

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
    <AuthoredRow authorId={edit.authorId} status={formatDateTime(edit.createdAt)}>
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
    </AuthoredRow>
  );
}
