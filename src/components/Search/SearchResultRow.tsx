import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import HighlightedText from './HighlightedText';
import type { RecordType, SearchResult, TicketStatus } from '../../api/generated';
import { colors, layout, radius, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useOpenRecord } from '../../hooks/Common/useOpenRecord';
import { useResultText } from '../../hooks/Search/useSearch';
import type { IconName } from '../../types/icons';
import { hasMatch } from '../../utils/highlight';
import { getResultBadge } from '../../utils/searchResults';
import { joinDetails } from '../../utils/text';
import StatusIcon from '../Board/StatusIcon';
import FileIcon from '../Common/FileIcon';
import IconTile from '../Common/IconTile';
import MemberAvatar from '../Common/MemberAvatar';
import PressableRow from '../Common/PressableRow';
import StatusBadge from '../Common/StatusBadge';

const ICONS: Record<Exclude<RecordType, 'document' | 'ticket'>, IconName> = {
  message: 'message-text-outline',
  meeting: 'calendar-blank-outline',
  customer: 'domain',
  lead: 'account-outline',
  deal: 'tag-outline',
  quotation: 'file-document-outline',
  invoice: 'receipt-text-outline',
  inventory_item: 'package-variant-closed',
};

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
}

function SearchResultRow({ result, query }: SearchResultRowProps): ReactNode {
  const { recordType, id, channelId, excerpt } = result;
  const openRecord = useOpenRecord();
  const { title, subtitle } = useResultText(result);
  const isLargeText = useIsLargeText();
  const badge = getResultBadge(result);
  return (
    <PressableRow
      aria-label={joinDetails(title, subtitle, badge?.label)}
      onPress={() => openRecord({ recordType, recordId: id, parentId: channelId })}
    >
      {renderIcon(result)}
      <View style={styles.lines}>
        <HighlightedText text={title} query={query} variant="bodyMedium" numberOfLines={2} />
        <HighlightedText text={subtitle} query={query} variant="label" color="textMuted" />
        {!hasMatch(`${title} ${subtitle}`, query) && (
          <HighlightedText text={excerpt} query={query} variant="label" color="textSecondary" />
        )}
        {badge && isLargeText && (
          <View style={layout.row}>
            <StatusBadge {...badge} />
          </View>
        )}
      </View>
      {badge && !isLargeText && <StatusBadge {...badge} />}
    </PressableRow>
  );
}

export default memo(SearchResultRow);

function renderIcon({ recordType, title, status, userId }: SearchResult): ReactNode {
  if (recordType === 'ticket') {
    return (
      <View style={[layout.center, styles.statusTile]}>
        <StatusIcon status={status as TicketStatus} size={20} />
      </View>
    );
  }
  if (recordType === 'document') {
    return <FileIcon fileName={title} />;
  }
  return recordType === 'message' && userId ? (
    <MemberAvatar userId={userId} size={40} />
  ) : (
    <IconTile icon={ICONS[recordType]} color="textSecondary" />
  );
}

const styles = StyleSheet.create({
  statusTile: { width: 40, height: 40, borderRadius: radius.lg, backgroundColor: colors.surface },
  lines: { flex: 1, gap: 1, paddingVertical: spacing.sm },
});
