import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '../../config/theme';
import { useRefusedTicketEntries } from '../../hooks/Board/useTicket';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useOutboxActions } from '../../hooks/Common/useOutbox';
import { copyText } from '../../services/feedback';
import { formatCount } from '../../utils/text';
import { describeTicketEntry } from '../../utils/ticketChanges';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import BottomSheet from '../Common/BottomSheet';
import Button from '../Common/Button';
import Card from '../Common/Card';
import FieldError from '../Common/FieldError';

interface RefusedChangesBannerProps {
  /** Without it, the banner covers every ticket. */
  ticketId?: string;
}

export default function RefusedChangesBanner({ ticketId }: RefusedChangesBannerProps): ReactNode {
  const entries = useRefusedTicketEntries(ticketId);
  const { retryEntry, discardEntry } = useOutboxActions();
  const sheet = useDisclosure();
  if (entries.length === 0) {
    if (sheet.isOpen) {
      sheet.close();
    }
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={`${formatCount(entries.length, 'change wasn’t', 'changes weren’t')} saved`}
        message={entries[0]?.failureMessage ?? undefined}
        action={{
          label: 'Review',
          accessibilityLabel: 'Review unsaved changes',
          onPress: sheet.open,
        }}
      />
      <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title="Unsaved changes">
        <ScrollView contentContainerStyle={layout.screenContent}>
          {entries.map((entry) => {
            const { summary, typedText } = describeTicketEntry(entry);
            return (
              <Card key={entry.clientId} style={styles.card}>
                <AppText variant="bodyStrong">{summary}</AppText>
                {typedText !== '' && (
                  <AppText color="textSecondary" numberOfLines={8}>
                    {typedText}
                  </AppText>
                )}
                <FieldError message={entry.failureMessage ?? undefined} />
                <View style={styles.buttons}>
                  <Button
                    label="Retry"
                    variant="secondary"
                    isCompact
                    onPress={() => retryEntry(entry)}
                  />
                  {typedText !== '' && (
                    <Button
                      label="Copy text"
                      variant="text"
                      isCompact
                      onPress={() => copyText(typedText, 'Text copied')}
                    />
                  )}
                  <Button
                    label="Discard"
                    variant="dangerText"
                    isCompact
                    onPress={() => discardEntry(entry)}
                  />
                </View>
              </Card>
            );
          })}
        </ScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.background },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
