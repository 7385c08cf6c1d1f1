import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import MessageQuote from './MessageQuote';
import type { MessageReportResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useDismissReport } from '../../hooks/Chat/useMessageReports';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { formatTimestamp } from '../../utils/dates';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import { messageStyles } from './styles/messageStyles';
import ButtonGroup from '../Common/ButtonGroup';

interface MessageReportCardProps {
  report: MessageReportResponse;
}

export default function MessageReportCard({ report }: MessageReportCardProps): ReactNode {
  const navigation = useAppNavigation();
  const getMemberName = useGetMemberName();
  const dismissReport = useDismissReport();
  const { message } = report;

  return (
    <Card style={styles.card}>
      <View>
        <View style={[layout.spreadRow, messageStyles.wrappingRow]}>
          <AppText
            variant="bodyStrong"
            style={layout.shrink}
          >{`Reported by ${getMemberName(report.reporterId)}`}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatTimestamp(report.createdAt)}
          </AppText>
        </View>
        <AppText color="textSecondary">{report.reason}</AppText>
      </View>
      {message ? (
        <MessageQuote message={message} />
      ) : (
        <AppText
          variant="label"
          color="textMuted"
        >{`${getMemberName(report.authorId)} wrote the message in a private conversation that you aren’t in.`}</AppText>
      )}
      <ButtonGroup>
        <Button
          label="Dismiss"
          variant="secondary"
          isLoading={dismissReport.isPending}
          onPress={() => dismissReport.mutate(report.id)}
        />
        {message && (
          <Button
            label="Open"
            variant="secondary"
            onPress={() =>
              navigation.navigate('Channel', {
                channelId: message.channelId,
                messageId: message.id,
              })
            }
          />
        )}
      </ButtonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
