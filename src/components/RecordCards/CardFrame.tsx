import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { isAccessError } from '../../api/errors';
import type { CardType, Permission } from '../../api/generated';
import { layout, motion, spacing } from '../../config/theme';
import { useOpenRecord } from '../../hooks/Common/useOpenRecord';
import { useWorkspace } from '../../hooks/Common/useSession';
import type { IconName } from '../../types/icons';
import { messageStyles } from '../Chat/styles/messageStyles';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

const CARD_KINDS: Record<CardType, { label: string; icon: IconName; permission?: Permission }> = {
  ticket: { label: 'Ticket', icon: 'view-column-outline' },
  meeting: { label: 'Meeting', icon: 'calendar-blank-outline' },
  deal: { label: 'Deal', icon: 'tag-outline', permission: 'read_sales' },
  quotation: { label: 'Quotation', icon: 'file-document-outline', permission: 'read_sales' },
  invoice: { label: 'Invoice', icon: 'receipt-text-outline', permission: 'read_invoices' },
};

export interface RecordCardProps {
  recordId: string;
  onLongPress: () => void;
}

interface CardContent {
  title: string;
  details?: string;
  icon?: ReactNode;
  status?: ReactNode;
}

interface CardFrameProps<Data> extends RecordCardProps {
  recordType: CardType;
  /** The record's own query, so the server applies the viewer's permissions. */
  query: { data: Data | undefined; error: Error | null };
  getContent: (data: Data) => CardContent;
}

export default function CardFrame<Data>({
  recordType,
  recordId,
  query,
  getContent,
  onLongPress,
}: CardFrameProps<Data>): ReactNode {
  const openRecord = useOpenRecord();
  const { permissions } = useWorkspace();
  const kind = CARD_KINDS[recordType];
  // Checked here as well, because a record cached before the role was taken away must not show.
  const lacksRole = kind.permission !== undefined && !permissions.includes(kind.permission);
  const isClosed = lacksRole || isAccessError(query.error);
  const content = query.data === undefined || isClosed ? undefined : getContent(query.data);

  return (
    <Pressable
      role={isClosed ? 'note' : 'button'}
      delayLongPress={motion.longPressDelay}
      onPress={isClosed ? undefined : () => openRecord({ recordType, recordId })}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        messageStyles.card,
        styles.card,
        pressed && !isClosed && layout.pressed,
      ]}
    >
      <View style={styles.details}>
        {content?.icon ?? (
          <Icon name={isClosed ? 'lock-outline' : kind.icon} size={16} color="textMuted" />
        )}
        <AppText variant="caption" color="textMuted" numberOfLines={2} style={layout.fill}>
          {content?.details ?? kind.label}
        </AppText>
        {content?.status}
      </View>
      {content ? (
        <AppText variant="bodyMedium" numberOfLines={2}>
          {content.title}
        </AppText>
      ) : (
        <AppText variant="label" color="textSecondary">
          {lacksRole ? 'Your role can’t view this.' : describeMissingRecord(query.error)}
        </AppText>
      )}
    </Pressable>
  );
}

function describeMissingRecord(error: Error | null): string {
  if (isAccessError(error)) {
    return 'It was deleted, or isn’t shared with you.';
  }
  return error ? 'This didn’t load. Tap to open it.' : 'Loading…';
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: spacing.xxs, paddingHorizontal: spacing.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
});
