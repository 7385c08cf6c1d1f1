import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { POINT_OPTIONS, PRIORITY_OPTIONS, STATUS_OPTIONS } from './ticketOptions';
import { spacing } from '../../config/theme';
import type { TicketProperties } from '../../types/board';
import { joinDetails } from '../../utils/text';
import { formatPoints, TICKET_PRIORITY_LABELS, TICKET_STATUS_LABELS } from '../../utils/tickets';
import AppText from '../Common/AppText';
import SelectChip from '../Common/SelectChip';

interface TicketChipsProps {
  properties: TicketProperties;
  onChange?: (changes: Partial<TicketProperties>) => void;
}

/** Status, priority and estimate. Without `onChange` they are read-only. */
export default function TicketChips({
  properties: { status, priority, points },
  onChange,
}: TicketChipsProps): ReactNode {
  if (!onChange) {
    return (
      <AppText variant="label" color="textSecondary">
        {joinDetails(
          TICKET_STATUS_LABELS[status],
          TICKET_PRIORITY_LABELS[priority],
          formatPoints(points),
        )}
      </AppText>
    );
  }
  return (
    <View style={styles.chips}>
      <SelectChip
        title="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(value) => onChange({ status: value })}
      />
      <SelectChip
        title="Priority"
        options={PRIORITY_OPTIONS}
        value={priority}
        onChange={(value) => onChange({ priority: value })}
      />
      <SelectChip
        title="Estimate"
        options={POINT_OPTIONS}
        value={points}
        onChange={(value) => onChange({ points: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
